import { openAccountTab, postPix } from './flows/account';
import { pressButton, selectFilter, shareFile } from './flows/controls';
import { confirmPayment, getStatementRow } from './flows/outgoing';
import { listOutgoingMovements } from './flows/pixSend';
import { expect, test } from './support/fixtures';

test.use({ merchantOptions: { balanceCents: 100_000 } });

async function exportCsvRows(page, t, delimiter = ',') {
  const { text } = await shareFile(page, t('account.export'));
  const [, ...lines] = text.trimEnd().split('\n');
  return lines.map(line => line.split(delimiter));
}

test.describe('with one Pix received and one sent', () => {
  test.beforeEach(async ({ page, t, api, merchant, device }) => {
    await postPix(api, merchant, 1_250);
    await device.launchSignedIn(merchant);
    await openAccountTab(page, t);
  });

  test('the direction filter hides money in', async ({ page }) => {
    await selectFilter(page, 'In or out', 'Money out');

    await expect(getStatementRow(page, 'Carla Tavares')).toBeVisible();
    await expect(getStatementRow(page, 'Paulo Nogueira')).toBeHidden();
  });

  test('a filter without a match offers to clear the filters', async ({ page }) => {
    await selectFilter(page, 'Type', 'Bills');
    await expect(page.getByText('Nothing matches')).toBeVisible();

    await pressButton(page, 'Clear filters');

    await expect(getStatementRow(page, 'Carla Tavares')).toBeVisible();
  });

  test('the export follows the filter', async ({ page, t }) => {
    await selectFilter(page, 'In or out', 'Money out');

    expect(await exportCsvRows(page, t)).toEqual([
      expect.arrayContaining(['-12.50', 'Carla Tavares']),
    ]);
  });

  test('the transfer history sends a transfer again', async ({ page, t, api, merchant }) => {
    await page.getByRole('radio', { name: 'Transfers' }).click();
    await expect(getStatementRow(page, 'Carla Tavares')).toContainText('Completed');

    await page.getByRole('button', { name: 'Send again' }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
    await confirmPayment(page, t, merchant.pin);

    await expect(page.getByRole('heading', { name: 'Pix sent' })).toBeVisible();
    expect(await listOutgoingMovements(api)).toMatchObject([
      { amountCents: -1_250 },
      { amountCents: -1_250 },
    ]);
  });

  test('hiding the balance on Home hides every amount on Account', async ({ page, t }) => {
    await page.getByRole('tab', { name: 'Home' }).click();
    await page.getByRole('button', { name: 'Hide balance' }).click();

    await openAccountTab(page, t);

    await expect(getStatementRow(page, 'Carla Tavares')).toContainText('R$ ••••');
    await expect(page.getByText(/R\$\d/)).toHaveCount(0);
  });
});

test.describe('with months of history', () => {
  test.beforeEach(async ({ page, t, device, seededMerchant }) => {
    await device.launchSignedIn(seededMerchant);
    await openAccountTab(page, t);
  });

  test('the export holds more rows than the two pages that are loaded', async ({ page, t }) => {
    const rows = await exportCsvRows(page, t);

    expect(rows.length).toBeGreaterThan(60);
  });

  test("a fee's row opens its settlement", async ({ page, t }) => {
    await selectFilter(page, 'Type', 'Fees');

    await getStatementRow(page, 'Sales fees').first().click();

    await expect(page.getByRole('heading', { name: t('receivables.settlement') })).toBeVisible();
  });
});

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('the export keeps =1+1 as text and -12,50 as a number', async ({
    page,
    t,
    api,
    device,
    merchant,
    simulator,
  }) => {
    await postPix(api, merchant, 1_250);
    await simulator.runControl('/incoming-pix', {
      pixKeyOrCode: merchant.email,
      payerName: '=1+1',
    });
    await device.launchSignedIn(merchant);
    await openAccountTab(page, t);

    const [receivedRow, sentRow] = await exportCsvRows(page, t, ';');

    expect(receivedRow).toContain("'=1+1");
    expect(sentRow).toContain('-12,50');
  });
});
