import { screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../../dev/fakes/createFakeDeviceServices';
import { apiMock, buildProblem } from '../../../support/apiMock';
import { buildMerchant } from '../../../support/fixtures';
import { pressButton, renderScreen } from '../../../support/renderApp';

const PENDING_RECOVERY = { id: 'recovery-1', status: 'pending', expiresAt: '2027-01-10T17:00:00Z' };

async function createDeviceWithSecret() {
  const device = createFakeDeviceServices();
  await device.keychain.setRecoverySecret('recovery-secret');
  return device;
}

async function sendSelfie() {
  const { device } = await renderScreen('ForgotCredentials');
  await pressButton('Take the selfie');
  await pressButton('Take photo');
  await pressButton('Use this photo');
  return device;
}

beforeEach(() => {
  apiMock.onGet('/me').reply(200, buildMerchant({ taxId: '52998224725' }));
  apiMock.onPost('/recovery/status').reply(200, PENDING_RECOVERY);
});

it('stores the secret of a new request in the keychain', async () => {
  apiMock.onPost('/recovery').reply(201, { secret: 'recovery-secret' });

  const device = await sendSelfie();
  await screen.findByRole('heading', { name: 'Recovery under review' });

  expect(await device.keychain.getRecoverySecret()).toBe('recovery-secret');
});

it('keeps the selfie when its upload fails', async () => {
  apiMock.onPost('/recovery').reply(...buildProblem(413, 'photo_too_large'));

  await sendSelfie();

  expect(await screen.findByText(/This photo is too large/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
});

it('starts over after a request has expired', async () => {
  apiMock.onPost('/recovery/status').reply(200, { status: 'expired' });
  apiMock.onPost('/recovery/withdraw').reply(204);
  await renderScreen('ForgotCredentials', undefined, await createDeviceWithSecret());

  await pressButton('Send a new request');

  expect(await screen.findByRole('button', { name: 'Take the selfie' })).toBeOnTheScreen();
});

it("raises no alert for this phone's own request", async () => {
  const items = [{ id: 'recovery-1', deviceName: 'Moto G54', createdAt: '2027-01-08T17:00:00Z' }];
  apiMock.onGet('/recovery-requests').reply(200, { items });

  await renderScreen('RecoveryAlert', undefined, await createDeviceWithSecret());

  expect(await screen.findByText('No open requests')).toBeOnTheScreen();
});
