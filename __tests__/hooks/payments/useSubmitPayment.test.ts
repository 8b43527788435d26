import { act, screen } from '@testing-library/react-native';
import { apiMock, buildProblem, getPostedBodies } from '../../support/apiMock';
import { buildMovement } from '../../support/fixtures';
import {
  confirmPayment,
  getSentKeys,
  getStoredAttempts,
  PIN,
  PIX_PAYMENT,
  renderPixReview,
} from '../../support/outgoingPayment';
import { pressButton, pressDigits } from '../../support/renderApp';

function getRouteNames(navigation) {
  return navigation.getRootState().routes.map(route => route.name);
}

describe('a final result', () => {
  beforeEach(() => {
    apiMock.onPost('/pix').reply(201, buildMovement());
  });

  it('follows a request with the confirmed amount, recipient and PIN', async () => {
    await renderPixReview();

    await confirmPayment();

    expect(await screen.findByRole('heading', { name: 'Pix sent' })).toBeOnTheScreen();
    expect(getPostedBodies('/pix')).toEqual([
      {
        idempotencyKey: expect.any(String),
        pin: '246810',
        amountCents: 8_000,
        lookupId: 'lookup-1',
      },
    ]);
  });

  it('leaves no screen of the payment under the receipt', async () => {
    const { navigation } = await renderPixReview();

    await confirmPayment();

    expect(getRouteNames(navigation)).toEqual(['Tabs', 'MovementReceipt']);
  });

  it('removes the stored attempt', async () => {
    const { device } = await renderPixReview();

    await confirmPayment();

    expect(await getStoredAttempts(device)).toEqual([]);
  });

  it('gives the next payment a new key', async () => {
    const { navigation } = await renderPixReview();
    await confirmPayment();

    await act(async () => navigation.navigate('OutgoingReview', { payment: PIX_PAYMENT }));
    await confirmPayment();

    expect(new Set(getSentKeys()).size).toBe(2);
  });
});

describe('a request in flight', () => {
  beforeEach(() => {
    apiMock.onPost('/pix').reply(() => new Promise(() => {}));
  });

  it('is stored with its key and without the PIN', async () => {
    const { device } = await renderPixReview();

    await confirmPayment();

    expect(await getStoredAttempts(device)).toEqual([
      {
        attempt: { idempotencyKey: getSentKeys()[0], request: PIX_PAYMENT },
        statusRouteName: 'OutgoingStatus',
      },
    ]);
  });

  it('ignores the back button', async () => {
    const { navigation } = await renderPixReview();
    await confirmPayment();

    await act(async () => navigation.goBack());

    expect(getRouteNames(navigation)).toEqual(['Tabs', 'OutgoingReview']);
  });
});

describe('a refusal', () => {
  it('keeps the key after a wrong PIN', async () => {
    apiMock.onPost('/pix').reply(...buildProblem(403, 'wrong_pin', { remainingAttempts: 2 }));
    await renderPixReview();
    await confirmPayment();

    await pressDigits(PIN);

    const [firstKey] = getSentKeys();
    expect(getSentKeys()).toEqual([firstKey, firstKey]);
  });

  it('is shown on the review screen', async () => {
    apiMock.onPost('/pix').reply(...buildProblem(422, 'insufficient_balance'));
    await renderPixReview();

    await confirmPayment();

    expect(screen.getByText('Insufficient balance')).toBeOnTheScreen();
  });

  it('leaves no attempt to resume', async () => {
    apiMock.onPost('/pix').reply(...buildProblem(422, 'insufficient_balance'));
    const { device } = await renderPixReview();

    await confirmPayment();

    expect(await getStoredAttempts(device)).toEqual([]);
  });
});

it.each([
  ['a timeout', handler => handler.timeout()],
  ['a network error', handler => handler.networkError()],
  ['a server error', handler => handler.reply(...buildProblem(500, 'internal_error'))],
  ["a proxy's error page", handler => handler.reply(502, '<html>Bad Gateway</html>')],
  ["a proxy's page with status 200", handler => handler.reply(200, '<html>Maintenance</html>')],
  ["a proxy's 408", handler => handler.reply(408, '<html>Request Timeout</html>')],
  ["a proxy's 408 in JSON", handler => handler.reply(408, { code: 'UPSTREAM_TIMEOUT' })],
  ['a pending result', handler => handler.reply(201, buildMovement({ status: 'pending' }))],
])('shows "Checking status…" after %s', async (_name, stubResponse) => {
  stubResponse(apiMock.onPost('/pix'));
  await renderPixReview();

  await confirmPayment();

  expect(await screen.findByText('Checking status…')).toBeOnTheScreen();
});

it('sends nothing when the attempt cannot be stored', async () => {
  const { device } = await renderPixReview();
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await confirmPayment();

  expect(getSentKeys()).toEqual([]);
});

it('sends nothing while offline or on reconnect', async () => {
  const { device } = await renderPixReview();
  await pressButton('Confirm');
  await act(async () => device.network.setOnline(false));

  await pressDigits(PIN);
  await act(async () => device.network.setOnline(true));

  expect(getSentKeys()).toEqual([]);
});
