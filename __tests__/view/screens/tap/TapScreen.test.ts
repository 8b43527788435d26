import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { FAKE_CARDS } from '../../../../dev/fakes/cards';
import { createFakeDeviceServices } from '../../../../dev/fakes/createFakeDeviceServices';
import { quoteCharge } from '../../../../src/hooks/charge/chargeQuote';
import { apiMock, buildProblem, getPostedBodies } from '../../../support/apiMock';
import { buildDraft, mockPricing } from '../../../support/charge';
import { buildInPersonPricing } from '../../../support/inPerson';
import { findHeading, pressButton, renderScreen } from '../../../support/renderApp';

const QUOTE = quoteCharge(
  buildDraft({ method: 'tap', feePassThrough: true }),
  buildInPersonPricing(),
);

async function renderReader() {
  const app = await renderScreen('Tap', { quote: QUOTE });
  await pressButton('Allow NFC');
  await waitFor(() => expect(app.device.nfc.getReaderState()).toBe('waiting'));
  return app;
}

async function presentCard(device, card = FAKE_CARDS['Visa credit']()) {
  await act(async () => device.nfc.presentCard(card));
}

beforeEach(() => {
  mockPricing(buildInPersonPricing());
  apiMock.onPost('/charges').timeout();
});

afterEach(() => {
  act(() => focusManager.setFocused(undefined));
});

it('keeps the reader off until NFC is allowed', async () => {
  const { device } = await renderScreen('Tap', { quote: QUOTE });

  await findHeading('Use NFC to read cards?');

  expect(device.nfc.getReaderState()).toBe('released');
});

it('says that a phone without NFC cannot accept cards', async () => {
  await renderScreen('Tap', { quote: QUOTE }, createFakeDeviceServices({ isNfcSupported: false }));

  expect(await findHeading("This phone can't accept contactless cards")).toBeOnTheScreen();
});

it("has the card sign the buyer's total, with the fee that was passed on", async () => {
  const { device } = await renderReader();

  await presentCard(device);

  await findHeading('Checking status…');
  expect(getPostedBodies('/charges')).toMatchObject([
    {
      method: 'tap',
      cardFunding: 'credit',
      grossCents: 90_000,
      card: { emvData: expect.stringContaining('9F0206000000100000') },
    },
  ]);
});

it('keeps the card number out of storage and navigation state', async () => {
  const { device, navigation } = await renderReader();
  const setItem = jest.spyOn(device.storage, 'setItem');

  await presentCard(device);

  await findHeading('Checking status…');
  expect(JSON.stringify([setItem.mock.calls, navigation.getRootState()])).not.toContain('41111111');
});

it('resends under the same key after reading the card again', async () => {
  const { device } = await renderReader();
  await presentCard(device);

  await pressButton('Send again');
  await presentCard(device);

  await waitFor(() => expect(getPostedBodies('/charges')).toHaveLength(2));
  const [first, second] = getPostedBodies('/charges');
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
  expect(second.card.emvData).not.toBe(first.card.emvData);
});

it('shows a changed total and waits for the merchant before reading again', async () => {
  const { device } = await renderReader();
  mockPricing(buildInPersonPricing(2_500));
  apiMock.onPost('/charges').reply(...buildProblem(409, 'buyer_total_changed'));

  await presentCard(device);

  expect(await screen.findByText('Customer pays R$1,200.00')).toBeOnTheScreen();
  expect(device.nfc.getReaderState()).toBe('released');
});

it.each([
  ['Transit pass', "This card isn't accepted"],
  ['Locked wallet', 'Unlock the digital wallet'],
  ['Chip only', 'This card must be inserted'],
  ['Damaged card', "We couldn't read the card"],
])('charges nothing for "%s" and says why', async (cardName, expectedTitle) => {
  const { device } = await renderReader();

  await presentCard(device, FAKE_CARDS[cardName]());

  expect(await findHeading(expectedTitle)).toBeOnTheScreen();
  expect(getPostedBodies('/charges')).toEqual([]);
});

it('stops waiting for a card 60 seconds after "Try again"', async () => {
  const { device } = await renderReader();
  await presentCard(device, FAKE_CARDS['Transit pass']());
  await pressButton('Try again');

  await act(async () => jest.advanceTimersByTime(60_000));

  expect(screen.getByRole('heading', { name: 'No card detected' })).toBeOnTheScreen();
  expect(device.nfc.getReaderState()).toBe('released');
});

it.each([
  ['the screen closes', ({ navigation }) => navigation.goBack()],
  ['another screen opens', ({ navigation }) => navigation.navigate('FeeTable')],
  ['the app leaves the foreground', () => focusManager.setFocused(false)],
  ['the phone goes offline', ({ device }) => device.network.setOnline(false)],
  ['NFC is switched off', ({ device }) => Object.assign(device.settings, { isNfcEnabled: false })],
])('releases the reader when %s', async (_, interruptReader) => {
  const app = await renderReader();

  await act(async () => interruptReader(app));

  await waitFor(() => expect(app.device.nfc.getReaderState()).toBe('released'));
});

it('waits for the card again on return to the foreground', async () => {
  const { device } = await renderReader();
  await act(async () => focusManager.setFocused(false));

  await act(async () => focusManager.setFocused(true));

  expect(device.nfc.getReaderState()).toBe('waiting');
});

it('reads no second card on return to the foreground during an authorization', async () => {
  const { device } = await renderReader();
  apiMock.onPost('/charges').reply(() => new Promise(() => {}));
  await presentCard(device);
  await findHeading('Authorizing…');
  await act(async () => focusManager.setFocused(false));

  await act(async () => focusManager.setFocused(true));

  expect(device.nfc.getReaderState()).toBe('released');
});

it('charges nothing when the last response of the card arrives after Cancel', async () => {
  const { device } = await renderReader();
  const card = FAKE_CARDS.Mastercard();
  const generateAcInstruction = 0xae;
  let sendCryptogram;
  await presentCard(device, command =>
    command[1] === generateAcInstruction
      ? new Promise(resolve => (sendCryptogram = () => resolve(card(command))))
      : card(command),
  );
  await findHeading('Reading the card…');

  await pressButton('Cancel');
  await act(async () => sendCryptogram());

  expect(getPostedBodies('/charges')).toEqual([]);
});
