import { screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../../dev/fakes/createFakeDeviceServices';
import { apiMock, buildProblem } from '../../../support/apiMock';
import { buildMerchant } from '../../../support/fixtures';
import { pressButton, renderApp } from '../../../support/renderApp';

async function takeSelfie() {
  await renderApp();
  await pressButton(/^Selfie/);
  await pressButton('Take photo');
}

beforeEach(() => {
  apiMock.onGet('/me').reply(200, buildMerchant({ status: 'draft', hasPin: false }));
  apiMock.onGet('/documents').reply(200, { items: [] });
});

it('returns to the camera without sending a discarded photo', async () => {
  await takeSelfie();

  await pressButton('Take another');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

it('shows the progress of an upload', async () => {
  apiMock
    .onPost('/documents')
    .reply(request => new Promise(() => request.onUploadProgress({ progress: 0.4 })));
  await takeSelfie();

  await pressButton('Use this photo');

  expect(await screen.findByText('Sending… 40%')).toBeOnTheScreen();
});

it('offers another photo when the server cannot read one', async () => {
  apiMock.onPost('/documents').reply(...buildProblem(415, 'unsupported_photo'));
  await takeSelfie();

  await pressButton('Use this photo');

  expect(await screen.findByText(/Send a JPEG, PNG or WebP photo/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take another' })).toBeOnTheScreen();
});

it('opens the settings when camera access is denied', async () => {
  const { device } = await renderApp({
    device: createFakeDeviceServices({ cameraPermission: 'denied' }),
  });
  await pressButton(/^Selfie/);

  await pressButton('Open settings');

  expect(device.appSettings.openCount).toBe(1);
});
