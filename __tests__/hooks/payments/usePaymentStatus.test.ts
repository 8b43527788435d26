import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { apiMock, buildProblem } from '../../support/apiMock';
import { buildMerchant, buildMovement } from '../../support/fixtures';
import {
  confirmPayment,
  getSentKeys,
  getStoredAttempts,
  PIN,
  renderPixReview,
  stubMovementLookup,
} from '../../support/outgoingPayment';
import { pressButton, pressDigits, restartApp, submitSignIn } from '../../support/renderApp';

const CANCEL_URL = /^\/idempotency-keys\/.+\/cancel$/;

async function sendPixWithoutResponse() {
  apiMock.onPost('/pix').networkError();
  const app = await renderPixReview();
  await confirmPayment();
  await screen.findByText('Checking status…');
  return app;
}

function findReceipt() {
  return screen.findByRole('heading', { name: 'Pix sent' });
}

it('finds the result by key without sending again', async () => {
  stubMovementLookup(buildMovement());
  apiMock.onPost('/pix').timeout();
  await renderPixReview();

  await confirmPayment();

  expect(await findReceipt()).toBeOnTheScreen();
  expect(getSentKeys()).toHaveLength(1);
});

it('polls a pending result by ID until it is final', async () => {
  stubMovementLookup(buildMovement({ status: 'pending' }));
  await sendPixWithoutResponse();

  apiMock.onGet('/movements/movement-1').reply(200, buildMovement({ status: 'failed' }));

  expect(await screen.findByRole('heading', { name: 'Payment failed' })).toBeOnTheScreen();
});

it('stops tracking a pending result that the user leaves', async () => {
  stubMovementLookup(buildMovement({ status: 'pending' }));
  const { device } = await sendPixWithoutResponse();

  await pressButton('Back to Home');

  expect(await getStoredAttempts(device)).toEqual([]);
});

describe('an empty lookup', () => {
  it('offers a resend under the same key', async () => {
    await sendPixWithoutResponse();
    apiMock.onPost('/pix').reply(201, buildMovement());

    await pressButton('Send again');
    await pressDigits(PIN);

    await findReceipt();
    const [firstKey] = getSentKeys();
    expect(getSentKeys()).toEqual([firstKey, firstKey]);
  });

  it('keeps the attempt when the resend is refused', async () => {
    const { device } = await sendPixWithoutResponse();
    apiMock.onPost('/pix').reply(...buildProblem(422, 'insufficient_balance'));

    await pressButton('Send again');
    await pressDigits(PIN);

    await screen.findByText('Insufficient balance');
    expect(await getStoredAttempts(device)).toHaveLength(1);
  });

  it('ends the attempt when the server cancels its key', async () => {
    apiMock.onPost(CANCEL_URL).reply(200, { canceled: true, saleId: null, movementId: null });
    const { device } = await sendPixWithoutResponse();

    await pressButton('Cancel this attempt');

    expect(await screen.findByText('Payment canceled')).toBeOnTheScreen();
    expect(await getStoredAttempts(device)).toEqual([]);
  });

  it('shows the receipt when the payment arrived before the cancellation', async () => {
    apiMock.onPost(CANCEL_URL).reply(() => {
      stubMovementLookup(buildMovement());
      return [200, { canceled: false, saleId: null, movementId: 'movement-1' }];
    });
    await sendPixWithoutResponse();

    await pressButton('Cancel this attempt');

    expect(await findReceipt()).toBeOnTheScreen();
  });

  it('ignores the back button', async () => {
    const { navigation } = await sendPixWithoutResponse();
    await screen.findByRole('button', { name: 'Send again' });

    await act(async () => navigation.goBack());

    expect(navigation.getCurrentRoute().name).toBe('OutgoingStatus');
  });
});

describe('an attempt that the user leaves while its lookup fails', () => {
  async function leaveUnreachableAttempt() {
    apiMock.onGet('/movements').reply(...buildProblem(500, 'internal_error'));
    const app = await sendPixWithoutResponse();
    await pressButton('Back to Home');
    return app;
  }

  it('does not reopen at once', async () => {
    const { navigation } = await leaveUnreachableAttempt();

    expect(navigation.getCurrentRoute().name).toBe('Home');
  });

  it('resumes on return to the foreground', async () => {
    await leaveUnreachableAttempt();
    await act(async () => focusManager.setFocused(false));
    stubMovementLookup(buildMovement());

    await act(async () => focusManager.setFocused(true));

    expect(await findReceipt()).toBeOnTheScreen();
  });
});

describe('an unresolved attempt', () => {
  async function expireSessionAndSignIn(merchant) {
    apiMock.onGet('/movements').reply(...buildProblem(401, 'unauthorized'));
    await screen.findByLabelText('Password');
    apiMock.onGet('/me').reply(200, merchant);
    stubMovementLookup(buildMovement());
    await submitSignIn();
  }

  it('resumes after a restart', async () => {
    const { device } = await sendPixWithoutResponse();

    await restartApp(device);
    stubMovementLookup(buildMovement());

    expect(await findReceipt()).toBeOnTheScreen();
  });

  it('resumes on reconnect after the user left it offline', async () => {
    const { device } = await sendPixWithoutResponse();
    await act(async () => device.network.setOnline(false));
    await pressButton('Back to Home');

    stubMovementLookup(buildMovement());
    await act(async () => device.network.setOnline(true));

    expect(await findReceipt()).toBeOnTheScreen();
  });

  it('resumes after a new sign-in by the same merchant', async () => {
    await sendPixWithoutResponse();

    await expireSessionAndSignIn(buildMerchant());

    expect(await findReceipt()).toBeOnTheScreen();
  });

  it('is not shown to another merchant', async () => {
    const { navigation } = await sendPixWithoutResponse();

    await expireSessionAndSignIn(buildMerchant({ id: 'merchant-2' }));

    await screen.findByText('R$1,000.00');
    expect(navigation.getCurrentRoute().name).toBe('Home');
  });
});
