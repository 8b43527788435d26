import { act, screen } from '@testing-library/react-native';
import { quoteCharge } from '../../../../../src/hooks/charge/chargeQuote';
import { apiMock, buildProblem, getPostedBodies } from '../../../../support/apiMock';
import { buildDraft, buildFeeRate, buildPricing, mockPricing } from '../../../../support/charge';
import { buildSale } from '../../../../support/fixtures';
import { fillFields, pressButton, renderScreen } from '../../../../support/renderApp';

const EXPIRY = '12/2029';
const CARD_FIELDS = {
  'Card number': '5555-5555-5555-4444',
  Expiry: EXPIRY,
  CVV: '737',
  'Name on card': 'ANA SOUZA',
};
const RAISED_RATES = [buildFeeRate({ installments: 12, rateBasisPoints: 2_500 })];

function renderCardForm(serverPricing = buildPricing()) {
  mockPricing(serverPricing);
  const draft = buildDraft({ installments: 12, feePassThrough: true, description: ' Dress ' });
  return renderScreen('TypedCard', { quote: quoteCharge(draft, buildPricing()) });
}

function mockChargeResult(sale) {
  apiMock.onPost('/charges').reply(201, sale);
  apiMock.onGet(`/sales/${sale.id}`).reply(200, sale);
}

async function submitCard() {
  await fillFields(CARD_FIELDS);
  await pressButton('Submit');
}

async function waitForReceipt() {
  await screen.findByRole('button', { name: /New sale|Try another card/, disabled: false });
}

it('flags a complete number that fails the Luhn check before the field is left', async () => {
  await renderCardForm();

  await fillFields({ 'Card number': '4111111111111112' });

  expect(await screen.findByText('Check the card number.')).toBeOnTheScreen();
});

it('names the first invalid field while Submit is disabled', async () => {
  await renderCardForm();

  await fillFields({ ...CARD_FIELDS, CVV: '7' });

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  expect(screen.getByText('Enter the security code to continue.')).toBeOnTheScreen();
});

it('sends the card with the previewed terms', async () => {
  mockChargeResult(buildSale());
  await renderCardForm();

  await submitCard();
  await waitForReceipt();

  expect(getPostedBodies('/charges')).toEqual([
    {
      idempotencyKey: expect.any(String),
      method: 'typed',
      grossCents: 90_000,
      installments: 12,
      feePassThrough: true,
      expectedBuyerTotalCents: 100_000,
      description: 'Dress',
      card: { number: '5555555555554444', expiry: EXPIRY, cvv: '737', holderName: 'ANA SOUZA' },
    },
  ]);
});

it('leaves no payment screen under the receipt', async () => {
  mockChargeResult(buildSale());
  const { navigation } = await renderCardForm();

  await submitCard();
  await waitForReceipt();

  const routeNames = navigation.getRootState().routes.map(route => route.name);
  expect(routeNames).toEqual(['Tabs', 'SaleReceipt']);
});

it('keeps the card out of storage and navigation while the outcome is unknown', async () => {
  apiMock.onPost('/charges').timeout();
  const { device, navigation } = await renderCardForm();

  await submitCard();
  await screen.findByText('Checking status…');

  const retainedData = JSON.stringify([[...device.storage.items], navigation.getRootState()]);
  expect(retainedData).toContain('paymentAttempts');
  expect(retainedData).not.toMatch(/5555.?5555|cvv|ANA SOUZA/);
});

it('charges the new total that it showed after buyer_total_changed', async () => {
  apiMock.onPost('/charges').reply(...buildProblem(409, 'buyer_total_changed'));
  await renderCardForm({ ...buildPricing(), rates: RAISED_RATES });
  await submitCard();
  await screen.findByText('Customer pays R$1,200.00 · 12 × R$100.00');
  mockChargeResult(buildSale());

  await pressButton('Submit');
  await waitForReceipt();

  const totals = getPostedBodies('/charges').map(body => body.expectedBuyerTotalCents);
  expect(totals).toEqual([100_000, 120_000]);
});

it('tries another card under a new idempotency key', async () => {
  mockChargeResult(buildSale({ status: 'declined', declineReason: 'card_blocked' }));
  await renderCardForm();
  await submitCard();
  await waitForReceipt();

  await pressButton('Try another card');
  await submitCard();
  await waitForReceipt();

  const [first, second] = getPostedBodies('/charges');
  expect(second.idempotencyKey).not.toBe(first.idempotencyKey);
});

it('resends a lost request under the same idempotency key', async () => {
  apiMock.onPost('/charges').reply(502);
  await renderCardForm();
  await submitCard();

  await pressButton('Send again');
  await submitCard();

  const [first, second] = getPostedBodies('/charges');
  expect(second).toEqual(first);
});

it('leaves a filled form only after confirmation', async () => {
  const { navigation } = await renderCardForm();
  await fillFields({ 'Card number': '5555' });

  await act(async () => navigation.goBack());
  expect(navigation.getCurrentRoute().name).toBe('TypedCard');

  await pressButton('Discard');
  expect(navigation.getCurrentRoute().name).toBe('Home');
});
