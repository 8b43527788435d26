import { screen, waitFor } from '@testing-library/react-native';
import { apiMock, buildProblem } from '../../support/apiMock';
import { buildMerchant } from '../../support/fixtures';
import { confirmPayment, PIX_PAYMENT, renderPixReview } from '../../support/outgoingPayment';
import { pressButton, renderScreen } from '../../support/renderApp';

const LOCKED_UNTIL = '2027-01-08T18:00:00.000Z';

it('shows the remaining attempts after a wrong PIN', async () => {
  apiMock.onPost('/pix').reply(...buildProblem(403, 'wrong_pin', { remainingAttempts: 1 }));
  await renderPixReview();

  await confirmPayment();

  expect(screen.getByText('Wrong PIN. 1 attempt left.')).toBeOnTheScreen();
});

it('shows the lock after a restart, before the server answers', async () => {
  apiMock.onPost('/pix').reply(...buildProblem(423, 'pin_locked', { lockedUntil: LOCKED_UNTIL }));
  const { device } = await renderPixReview();
  await confirmPayment();
  await waitFor(() => expect(device.storage.items.get('queryCache')).toContain('legalName'));
  apiMock.onGet('/me').reply(() => new Promise(() => {}));

  screen.unmount();
  await renderScreen('OutgoingReview', { payment: PIX_PAYMENT }, device);
  await pressButton('Confirm');

  expect(screen.getByRole('heading', { name: 'PIN locked' })).toBeOnTheScreen();
});

it('shows a lock that was set from another phone', async () => {
  apiMock.onGet('/me').reply(200, buildMerchant({ pinLockedUntil: LOCKED_UNTIL }));
  await renderPixReview();

  await pressButton('Confirm');

  expect(screen.getByRole('heading', { name: 'PIN locked' })).toBeOnTheScreen();
});

it('returns to the keypad, without an error, when the lock ends', async () => {
  apiMock.onPost('/pix').reply(...buildProblem(423, 'pin_locked', { lockedUntil: LOCKED_UNTIL }));
  await renderPixReview();
  await confirmPayment();
  await screen.findByRole('heading', { name: 'PIN locked' });

  jest.setSystemTime(Date.parse(LOCKED_UNTIL));

  expect(await screen.findByRole('heading', { name: 'Enter your 6-digit PIN' })).toBeOnTheScreen();
  expect(screen.queryByText(/locked/)).toBeNull();
});
