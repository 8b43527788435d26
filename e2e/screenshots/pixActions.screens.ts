import { postPix } from '../flows/account';
import { getStatementRow, openStatement } from '../flows/outgoing';
import { createExternalPixCode, deleteAllPixKeys, openPixAction } from '../flows/pix';
import { EXTERNAL_PIX_KEY } from '../flows/pixSend';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

const RECENT_PIX_KEYS = ['7d9f0335-8dcc-4054-9bf9-0dbd61d36906', '11987654374', EXTERNAL_PIX_KEY];

test.use({ merchantOptions: { balanceCents: 248_035 } });

test('Pix recent recipients and scanner', async ({
  signedInPage: page,
  t,
  api,
  device,
  merchant,
  simulator,
  captureScreen,
}) => {
  for (const pixKeyOrCode of RECENT_PIX_KEYS) {
    await postPix(api, merchant, 1_000, pixKeyOrCode);
  }
  await page.getByRole('button', { name: 'Pix', exact: true }).click();
  await page.getByText(t('pix.recents')).waitFor();
  await captureScreen('pix-recents');

  await page.getByRole('button', { name: t('pix.scan.title') }).click();
  await page.getByText(t('pix.scan.hint')).waitFor();
  await captureScreen('pix-scanner');
  await device.scanCode(await createExternalPixCode(simulator, 'expired'));
  await page.getByRole('alert').waitFor();
  await captureScreen('pix-scanner-refused');
  await device.scanCode(await createExternalPixCode(simulator, 'dynamic'));
  await page.getByText(t('pix.reviewTitle')).waitFor();
  await captureScreen('pix-code-review');
});

test('Pix receive', async ({
  signedInPage: page,
  t,
  api,
  device,
  keypad,
  simulator,
  captureScreen,
}) => {
  const copyButton = page.getByRole('button', { name: t('pixReceive.copy') });
  await deleteAllPixKeys(api);
  await openPixAction(page, t('pix.receive'));
  await page.getByText(t('pixReceive.missingKey.title')).waitFor();
  await captureScreen('pix-receive-no-key');
  await page.getByRole('button', { name: t('pixReceive.missingKey.createRandom') }).click();
  await page.getByRole('button', { name: t('pixReceive.createOpenCode') }).click();
  await copyButton.waitFor();
  await captureScreen('pix-receive-open-code');

  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await keypad.enterAmount(28_990);
  await captureScreen('pix-receive-amount');
  await page.getByRole('button', { name: t('pixReceive.createCode') }).click();
  await copyButton.waitFor();
  await captureScreen('pix-receive-code');
  await copyButton.click();
  await simulator.runControl('/incoming-pix', {
    pixKeyOrCode: await device.getClipboardText(),
    payerName: 'Renata Lopes',
  });
  await page.getByRole('heading', { name: t('receipt.completedTitles.pix_in') }).waitFor();
  await page.getByText(t('pixReceive.copied')).waitFor({ state: 'hidden' });
  await captureScreen('pix-receive-paid');

  await openStatement(page, t);
  await getStatementRow(page, 'Renata Lopes').click();
  await page.getByRole('button', { name: t('receipt.returnPix') }).click();
  await captureScreen('pix-return-review');
});

test('Pix receive with several keys', async ({ signedInPage: page, t, api, captureScreen }) => {
  await api.post('/pix/keys', { type: 'taxId' });
  await api.post('/pix/keys', { type: 'random' });
  await openPixAction(page, t('pix.receive'));
  const keyTypes = (['cpf', 'email', 'random'] as const).map(type => t(`pix.keyTypes.${type}`));
  await page.getByRole('button', { name: new RegExp(keyTypes.join('|')) }).click();
  await captureScreen('pix-receive-choose-key');
});

test('Pix keys', async ({ signedInPage: page, t, api, captureScreen }) => {
  const backButton = page.getByRole('button', { name: t('common.back'), exact: true });
  await deleteAllPixKeys(api);
  await page.route(`${API_URL}/pix/keys`, route => route.abort());
  await openPixAction(page, t('pixKeys.title'));
  await captureScreen('pix-keys-loading', { isLoading: true });
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen('pix-keys-error');
  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await page.getByText(t('pixKeys.emptyTitle')).waitFor();
  await captureScreen('pix-keys-empty');

  await api.post('/pix/keys', { type: 'taxId' });
  await page.getByRole('button', { name: t('pix.keyTypes.random') }).click();
  await captureScreen('pix-keys-create');
  await page.getByRole('button', { name: t('pixKeys.create') }).click();
  await page.getByRole('button', { name: t('pix.keyTypes.phone') }).click();
  await page.getByText(t('pixKeys.created')).waitFor({ state: 'hidden' });
  await captureScreen('pix-keys-phone');
  await page.getByRole('button', { name: t('pixKeys.sendCode') }).click();
  await page.getByLabel(t('pixKeys.confirmation.code')).fill('000000');
  await page.getByText(t('errors.wrong_confirmation_code')).waitFor();
  await captureScreen('pix-keys-wrong-code');

  await backButton.click();
  await backButton.click();
  await captureScreen('pix-keys-list');
  await page.getByRole('button', { name: t('pixKeys.delete.label', { value: '(' }) }).click();
  await captureScreen('pix-keys-delete');
});
