import { pressButton } from '../flows/controls';
import { confirmPayment } from '../flows/outgoing';
import { openPixAction } from '../flows/pix';
import { openTransfer, searchP2pRecipient } from '../flows/transfers';
import { test } from '../support/fixtures';

const LARGEST_AMOUNT_CENTS = 999_999_999;
const LONG_NAMES = {
  legalName: 'Maria Aparecida de Albuquerque Cavalcanti Figueiredo Moreira',
  tradeName: 'Cooperativa das Rendeiras e Bordadeiras da Lagoa Conceição',
};

test.use({ merchantOptions: { ...LONG_NAMES, balanceCents: LARGEST_AMOUNT_CENTS } });

test('a transfer', async ({
  signedInPage: page,
  t,
  merchant,
  simulator,
  keypad,
  captureScreen,
}) => {
  const recipient = await simulator.createMerchant(LONG_NAMES);
  await openTransfer(page, t, 'p2p');
  await searchP2pRecipient(page, t, recipient.phone);
  await keypad.enterAmount(LARGEST_AMOUNT_CENTS);
  await captureScreen('long-transfer-amount');
  await pressButton(page, t('common.continue'));
  await captureScreen('long-transfer-review');
  await confirmPayment(page, t, merchant.pin);
  await page.getByRole('button', { name: t('common.backToHome') }).waitFor();
  await captureScreen('long-transfer-receipt');
});

test('Profile and a Pix code', async ({ signedInPage: page, t, device, keypad, captureScreen }) => {
  await page.getByRole('button', { name: t('profile.title') }).click();
  await captureScreen('long-profile');
  await page.getByRole('button', { name: t('profile.details.title') }).click();
  await captureScreen('long-profile-details');

  await device.restartApp();
  await openPixAction(page, t('pix.receive'));
  await keypad.enterAmount(LARGEST_AMOUNT_CENTS);
  await pressButton(page, t('pixReceive.createCode'));
  await page.getByText(t('pixReceive.waiting')).waitFor();
  await captureScreen('long-pix-code');
});
