import { enterChargeAmount, getChargeButton, selectInstallments } from '../flows/charge';
import { pressButton, waitForHeading } from '../flows/controls';
import {
  createPairingCode,
  openCardReader,
  openPaymentSettings,
  pairMachine,
  presentCard,
  waitForMachineSale,
} from '../flows/inPerson';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { overrideSale } from './overrideSale';

const CARD_FAILURES = [
  ['Transit pass', 'unsupportedCard', 'tap-unsupported-card'],
  ['Locked wallet', 'walletLocked', 'tap-wallet-locked'],
  ['Chip only', 'contactlessRefused', 'tap-contactless-refused'],
  ['Damaged card', 'readerFailed', 'tap-reader-failed'],
] as const;

test('Tap On Phone', async ({ signedInPage: page, t, device, captureScreen }) => {
  await enterChargeAmount(page, t, 'tap', 90_000);
  await selectInstallments(page, t, 12);
  await page.getByRole('switch').click();
  await device.updateSettings({ isNfcEnabled: false });
  await getChargeButton(page, t).click();
  await waitForHeading(page, t('tap.notices.consentRequired.title'));
  await captureScreen('tap-consent');
  await pressButton(page, t('tap.allowNfc'));
  await waitForHeading(page, t('tap.notices.nfcDisabled.title'));
  await captureScreen('tap-nfc-off');
  await device.updateSettings({ isNfcEnabled: true });
  await waitForHeading(page, t('tap.prompts.waiting.title'));
  await captureScreen('tap-hold-card');
  await presentCard(page, 'Removed too soon');
  await captureScreen('tap-card-removed');

  for (const [cardName, notice, imageName] of CARD_FAILURES) {
    await presentCard(page, cardName);
    await waitForHeading(page, t(`tap.notices.${notice}.title`));
    await captureScreen(imageName);
    await pressButton(page, t('common.retry'));
  }

  await page.evaluate(() => window.fakeDevice.nfc.presentCard(() => new Promise(() => {})));
  await captureScreen('tap-reading');
  await device.setOffline(true);
  await waitForHeading(page, t('tap.notices.offline.title'));
  await captureScreen('tap-offline');
  await device.updateSettings({ isNfcSupported: false });
  await waitForHeading(page, t('tap.notices.nfcUnsupported.title'));
  await captureScreen('tap-no-nfc');
});

test('Tap On Phone results', async ({ page, t, api, device, merchant, captureScreen }) => {
  await page.clock.install();
  await device.launchSignedIn(merchant);
  await openCardReader(page, t, 5_000_000);
  await presentCard(page, 'Declined card');
  await waitForHeading(page, t('sales.detail.event.declined'));
  await captureScreen('tap-declined');

  await pressButton(page, t('charge.receipt.tryAnotherCard'));
  await api.put('/settings', { ...(await api.get<object>('/settings')), tapOnPhone: false });
  await page.route(`${API_URL}/charges`, async route => {
    await captureScreen('tap-authorizing');
    await route.continue();
  });
  await presentCard(page, 'Elo');
  await waitForHeading(page, t('tap.notices.refused.title'));
  await captureScreen('tap-refused');

  await pressButton(page, t('common.retry'));
  await page.getByTestId('card-picker').waitFor();
  await page.clock.fastForward(60_000);
  await waitForHeading(page, t('tap.notices.timeout.title'));
  await captureScreen('tap-timeout');
});

test('a credit card in a debit sale', async ({ signedInPage: page, t, captureScreen }) => {
  await enterChargeAmount(page, t, 'tap', 4_500);
  await captureScreen('tap-amount');
  await page.getByRole('radio', { name: t('charge.amount.fundings.debit') }).click();
  await captureScreen('tap-amount-debit');
  await getChargeButton(page, t).click();
  await pressButton(page, t('tap.allowNfc'));
  await presentCard(page, 'Visa credit');
  await waitForHeading(page, t('tap.notices.debitUnavailable.title'));
  await captureScreen('tap-wrong-funding');
});

test('expired machine charge', async ({ signedInPage: page, t, api, simulator, captureScreen }) => {
  await pairMachine(api, simulator, 'Balcão');
  await overrideSale(page, () => ({ status: 'expired' }));
  await enterChargeAmount(page, t, 'machine', 500);
  await getChargeButton(page, t).click();
  await waitForHeading(page, t('sales.detail.event.expired'));
  await captureScreen('machine-expired');
});

test('card machine charge', async ({
  signedInPage: page,
  t,
  api,
  simulator,
  keypad,
  captureScreen,
}) => {
  await enterChargeAmount(page, t, 'machine', 18_990);
  await getChargeButton(page, t).click();
  await waitForHeading(page, t('cardMachine.empty.title'));
  await captureScreen('machine-none');
  await pressButton(page, t('cardMachine.pair.title'));
  await captureScreen('machine-pair');
  const codeField = page.getByRole('textbox', { name: t('cardMachine.pair.code') });
  await codeField.fill('000 001');
  await pressButton(page, t('cardMachine.pair.submit'));
  await page.getByText(t('errors.invalid_pairing_code')).waitFor();
  await captureScreen('machine-pair-error');

  await page.route(
    `${API_URL}/charges`,
    async route => {
      await page.getByText(t('cardMachine.pair.done')).waitFor({ state: 'hidden' });
      await captureScreen('machine-sending');
      await route.continue();
    },
    { times: 1 },
  );
  await codeField.fill(await createPairingCode(simulator));
  await pressButton(page, t('cardMachine.pair.submit'));
  await waitForMachineSale(page, t, api);
  await captureScreen('machine-waiting');
  await pressButton(page, t('common.close'));
  await waitForHeading(page, t('cardMachine.cancel.question'));
  await captureScreen('machine-cancel');
  const secondMachine = await pairMachine(api, simulator, 'Entregas');
  await pressButton(page, t('cardMachine.cancel.action'));
  await waitForHeading(page, t('sales.detail.event.canceled'));
  await captureScreen('machine-canceled');

  await pressButton(page, t('charge.receipt.newSale'));
  await keypad.enterAmount(4_500);
  await getChargeButton(page, t).click();
  await waitForHeading(page, t('cardMachine.chooseQuestion'));
  await captureScreen('machine-choose');
  await api.sendRequest('DELETE', `/card-machines/${secondMachine.id}`);
  await page.getByRole('button', { name: 'Entregas' }).click();
  await page.getByText(t('errors.card_machine_not_found')).waitFor();
  await captureScreen('machine-refused');
});

test('payment settings', async ({
  signedInPage: page,
  t,
  api,
  device,
  simulator,
  captureScreen,
}) => {
  await pairMachine(api, simulator, 'Balcão');
  await openPaymentSettings(page, t);
  await captureScreen('settings-methods');
  await page.getByRole('button', { name: t('paymentSettings.maxInstallments') }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen('settings-installments');
  await page.getByRole('radio', { name: '3x', exact: true }).click();
  await page.getByRole('button', { name: t('paymentSettings.fees.title') }).click();
  await captureScreen('settings-fees');
  await pressButton(page, t('common.back'));

  await page.route(`${API_URL}/settings`, route => route.abort(), { times: 1 });
  await page.getByRole('switch', { name: t('charge.amount.passThrough') }).click();
  await page.getByText(t('paymentSettings.saveFailed')).waitFor();
  await captureScreen('settings-save-failed');

  await page.getByRole('button', { name: t('cardMachine.title') }).click();
  await captureScreen('machine-list');
  await page.getByRole('button', { name: 'Smart POS' }).click();
  await captureScreen('machine-detail');
  await page.getByRole('textbox', { name: t('cardMachine.name.label') }).fill('Entregas');
  await pressButton(page, t('common.back'));
  await page.getByRole('dialog').waitFor();
  await captureScreen('machine-discard');
  await pressButton(page, t('charge.card.discard.cancel'));
  await pressButton(page, t('cardMachine.remove.action'));
  await page.getByRole('dialog').waitFor();
  await captureScreen('machine-remove');

  await device.restartApp();
  await device.updateSettings({ isNfcSupported: false });
  await openPaymentSettings(page, t);
  await device.setOffline(true);
  await captureScreen('settings-offline-no-nfc');
});
