import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../dev/fakes/createFakeDeviceServices';
import { apiMock, buildProblem } from './support/apiMock';
import { buildMerchant } from './support/fixtures';
import { confirmPayment, PIX_PAYMENT, renderPixReview } from './support/outgoingPayment';
import { renderApp, renderScreen, restartApp } from './support/renderApp';

async function renderAppUntilCached() {
  const { device } = await renderApp();
  await waitFor(() => expect(device.storage.items.get('queryCache')).toContain('availableCents'));
  return device;
}

it('draws Home from the cache while no request has answered', async () => {
  const device = await renderAppUntilCached();
  apiMock.reset();
  apiMock.onAny().reply(() => new Promise(() => {}));

  await restartApp(device);

  expect(await screen.findByText('R$1,000.00')).toBeOnTheScreen();
});

it('returns to Sign in on a 401', async () => {
  const device = await renderAppUntilCached();
  apiMock.onGet('/me').reply(...buildProblem(401, 'unauthorized'));

  await restartApp(device);

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

it.each([
  [{ status: 'pending_review' }, 'Under review'],
  [{ status: 'blocked' }, 'Account blocked'],
  [{ hasPin: false }, 'Create your PIN'],
])('opens a merchant with %j on "%s"', async (overrides, expectedHeading) => {
  apiMock.onGet('/me').reply(200, buildMerchant(overrides));

  await renderApp();

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('opens Status when the merchant is blocked during a session', async () => {
  await renderPixReview();
  apiMock.onGet('/me').reply(200, buildMerchant({ status: 'blocked' }));
  apiMock.onPost('/pix').reply(...buildProblem(403, 'merchant_not_active'));

  await confirmPayment();

  expect(await screen.findByRole('heading', { name: 'Account blocked' })).toBeOnTheScreen();
});

it('uses Portuguese on a Portuguese phone', async () => {
  await renderApp({ device: createFakeDeviceServices({ locale: 'pt-BR' }) });

  expect(await screen.findByText('R$ 1.000,00')).toBeOnTheScreen();
});

it('shows the crash screen when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await renderScreen('OutgoingReview', { payment: { ...PIX_PAYMENT, amountCents: 0.5 } });

  expect(await screen.findByText(/Your money is safe/)).toBeOnTheScreen();
  consoleError.mockRestore();
});
