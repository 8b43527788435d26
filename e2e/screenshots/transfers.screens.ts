import { addDays } from '../../domain/isoDate';
import { pressButton } from '../flows/controls';
import { confirmPayment, submitAmount } from '../flows/outgoing';
import {
  fillTedForm,
  getBusinessNoon,
  getFutureBusinessMonday,
  openTransfer,
  searchP2pRecipient,
} from '../flows/transfers';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

test.use({ merchantOptions: { balanceCents: 248_035 } });

test('P2P', async ({ signedInPage: page, t, simulator, captureScreen }) => {
  const recipient = await simulator.createMerchant({ legalName: 'Otávio Prado' });
  await page.getByRole('button', { name: t('outgoing.transfer.title'), exact: true }).click();
  await captureScreen('transfer-method');
  await page.getByRole('button', { name: t('p2p.title') }).click();
  await captureScreen('p2p-search');
  await searchP2pRecipient(page, t, '(11) 91234-0000');
  await page.getByRole('alert').waitFor();
  await captureScreen('p2p-not-found');
  await searchP2pRecipient(page, t, recipient.phone);
  await submitAmount(page, t, 12_000);
  await captureScreen('p2p-review');
});

test('P2P to a phone with several accounts', async ({
  signedInPage: page,
  t,
  simulator,
  captureScreen,
}) => {
  const { phone } = await simulator.createMerchant({ legalName: 'Otávio Prado', tradeName: null });
  await simulator.createMerchant({ phone, legalName: 'Lívia Prado', tradeName: 'Café do Porto' });
  await openTransfer(page, t, 'p2p');
  await searchP2pRecipient(page, t, phone);
  await page.getByRole('dialog').waitFor();
  await captureScreen('p2p-choose-account');
});

test('TED without a connection', async ({ signedInPage: page, t, device, captureScreen }) => {
  await page.route(`${API_URL}/banks`, route => route.abort());
  await openTransfer(page, t, 'ted');
  await captureScreen('ted-loading', { isLoading: true });
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen('ted-error');
  await pressButton(page, t('common.back'));
  await device.setOffline(true);
  await captureScreen('transfer-method-offline');
});

test('TED', async ({ signedInPage: page, t, device, merchant, captureScreen }) => {
  const continueButton = page.getByRole('button', { name: t('common.continue'), exact: true });
  const searchField = page.getByRole('textbox', { name: t('ted.searchBank') });
  await device.setTime(getBusinessNoon(addDays(getFutureBusinessMonday(), -2)));
  await openTransfer(page, t, 'ted');
  await searchField.waitFor();
  await captureScreen('ted-form');
  await searchField.fill('xyz');
  await continueButton.click();
  await captureScreen('ted-form-errors');

  await fillTedForm(page, t);
  await captureScreen('ted-form-holder');
  await searchField.click();
  await captureScreen('ted-form-filled');
  await pressButton(page, t('common.back'));
  await captureScreen('ted-discard');
  await page.getByText(t('ted.discard.cancel')).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await continueButton.click();
  await submitAmount(page, t, 150_000);
  await captureScreen('ted-review-scheduled');
  await confirmPayment(page, t, merchant.pin);
  await page.getByRole('button', { name: t('common.backToHome') }).waitFor();
  await captureScreen('ted-receipt-scheduled');
});
