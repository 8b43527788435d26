import { openAccountTab, postPayment, postPix } from '../flows/account';
import { getStatementRow } from '../flows/outgoing';
import { getFutureBusinessMonday } from '../flows/transfers';
import { test } from '../support/fixtures';

const LONG_NAME = 'Maria Aparecida de Albuquerque Cavalcanti Figueiredo Moreira';
const RENT = {
  amountCents: 220_000,
  description: 'Aluguel',
  bankCode: '001',
  branch: '3174',
  accountNumber: '20815-X',
  accountType: 'checking',
  holderName: 'Imobiliária Sol',
  holderTaxId: '99887766000105',
};

test.use({ merchantOptions: { balanceCents: 1_248_035 } });

/** Returns a client whose requests reach the server at `localTime` on a future business day. */
function createClientAt(localTime, api) {
  return api.cloneWithTime(new Date(`${getFutureBusinessMonday()}T${localTime}:00-03:00`));
}

async function captureReceipt({ page, t, captureScreen }, rowText, name) {
  await getStatementRow(page, rowText).first().click();
  await page.getByRole('button', { name: t('receipt.share') }).waitFor();
  await captureScreen(`receipt-${name}`);
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
}

test('TED receipts', async ({ page, t, api, device, merchant, simulator, captureScreen }) => {
  const screen = { page, t, captureScreen };
  const morningApi = createClientAt('10:00', api);
  const returnedTed = await postPayment(morningApi, merchant, '/ted', RENT);
  await simulator.runControl('/payouts', { reference: returnedTed.id, status: 'reversed' });
  await postPayment(morningApi, merchant, '/ted', { ...RENT, accountNumber: '99999-9' });
  await postPayment(morningApi, merchant, '/ted', { ...RENT, holderName: 'Condomínio Lagoa' });
  await postPayment(createClientAt('18:00', api), merchant, '/ted', RENT);
  await device.launchSignedIn(merchant);
  await openAccountTab(page, t);
  await captureScreen('account-statuses');

  await captureReceipt(screen, 'Condomínio Lagoa', 'ted');
  await captureReceipt(screen, t('movements.status.failed'), 'ted-failed');
  await captureReceipt(screen, t('movements.reversal'), 'ted-reversed');
  await getStatementRow(page, t('movements.status.scheduled')).click();
  const cancelButton = { name: t('receipt.cancelTed.action') };
  await captureScreen('receipt-ted-scheduled');
  await page.getByRole('button', cancelButton).click();
  await captureScreen('receipt-ted-cancel');
  await page.getByRole('dialog').getByRole('button', cancelButton).click();
  await page.getByText(t('receipt.titles.canceled')).waitFor();
  await captureScreen('receipt-ted-canceled');
});

test('Pix receipts', async ({ page, t, api, device, merchant, simulator, captureScreen }) => {
  const screen = { page, t, captureScreen };
  const { items } = await api.get('/movements');
  const pixOrder = { pixKeyOrCode: merchant.email, payerName: LONG_NAME, amountCents: 999_999_999 };
  await simulator.runControl('/incoming-pix', pixOrder);
  await postPayment(api, merchant, '/pix/returns', {
    source: { type: 'movement', id: items[0].id },
  });
  await postPix(api, merchant, 48_000);
  await device.launchSignedIn(merchant);
  await openAccountTab(page, t);
  await captureScreen('account-long-values');

  await captureReceipt(screen, LONG_NAME, 'pix-received');
  await captureReceipt(screen, t('movements.type.refund'), 'pix-return');
  await captureReceipt(screen, t('movements.returned'), 'pix-returned');
  await device.setOffline(true);
  await captureReceipt(screen, 'Carla Tavares', 'offline');
});

test('bill and P2P receipts', async ({
  page,
  t,
  api,
  device,
  merchant,
  simulator,
  captureScreen,
}) => {
  const { barcode } = await simulator.runControl('/bills', { kind: 'late' });
  await postPayment(
    api,
    merchant,
    '/bills/pay',
    await api.post('/bills/lookup', { billCode: barcode }),
  );
  const { accountId } = await simulator.createMerchant({ legalName: 'Lívia Monteiro' });
  await postPayment(api, merchant, '/p2p', { amountCents: 24_000, recipientAccountId: accountId });
  await device.launchSignedIn(merchant);
  await openAccountTab(page, t);

  await captureReceipt({ page, t, captureScreen }, 'Lívia Monteiro', 'p2p');
  await getStatementRow(page, t('movements.type.bill')).click();
  await captureScreen('receipt-bill');
  await page.getByText(t('receipt.reference')).scrollIntoViewIfNeeded();
  await captureScreen('receipt-bill-end');
});
