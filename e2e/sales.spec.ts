import type { Page } from '@playwright/test';
import { addDays, addMonths, getBusinessDate, getEndOfMonth } from '../domain/isoDate';
import {
  APPROVED_CARD_NUMBER,
  DECLINED_CARD_NUMBER,
  openCardForm,
  submitCard,
} from './flows/charge';
import { getScreenText, selectFilter, shareFile } from './flows/controls';
import {
  createPastSale,
  createSale,
  getSaleRows,
  openMonthlyReport,
  searchSales,
} from './flows/sales';
import { expect, test } from './support/fixtures';

// The settlement job keeps the real time, so it never reaches a sale on this date.
const END_OF_NEXT_MONTH = getEndOfMonth(addMonths(getBusinessDate(new Date()), 1));

function getFigure(page: Page, label: string, value: string) {
  return getScreenText(page, `${label}${value}`);
}

test('acceptance check 3: empty app', async ({ signedInPage: page }) => {
  for (const name of ['Sales', 'Performance']) {
    await page.getByRole('tab', { name }).click();

    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'No sales yet' })).toBeVisible();
    await expect(getFigure(page, 'Gross', 'R$0.00')).toBeVisible();
    await expect(getFigure(page, 'Net', 'R$0.00')).toBeVisible();
  }
});

test.describe('with an approved, a declined, a pending and an older sale', () => {
  test.beforeEach(async ({ page, api, device, merchant }) => {
    await createPastSale(page, merchant, { daysAgo: 20, grossCents: 7_000 });
    await createSale(api, { grossCents: 28_990, description: 'Conjunto de crochê' });
    await createSale(api, { grossCents: 15_800, cardNumber: DECLINED_CARD_NUMBER });
    await createSale(api, { grossCents: 4_500, method: 'link' });
    await device.launchSignedIn(merchant);
    await page.getByRole('tab', { name: 'Sales' }).click();
    await page.getByRole('heading', { name: 'Sales', exact: true }).waitFor();
  });

  test('a longer period adds its sales to the list and the totals', async ({ page }) => {
    await expect(getFigure(page, 'Gross · 1 sale', 'R$289.90')).toBeVisible();

    await selectFilter(page, '7 days', '30 days');

    await expect(getFigure(page, 'Gross · 2 sales', 'R$359.90')).toBeVisible();
    await expect(getSaleRows(page)).toHaveCount(4);
  });

  test('a custom range selects the sales between its dates', async ({ page, api }) => {
    const { firstSaleDate } = await api.get<{ firstSaleDate: string }>('/sales/totals');
    await selectFilter(page, '7 days', 'Choose dates');

    await page.getByRole('button', { name: 'Last day' }).click();
    await page.getByRole('textbox', { name: 'Simulated date' }).fill(firstSaleDate);
    await page.getByRole('button', { name: 'OK' }).click();
    await page.getByRole('button', { name: 'Apply' }).click();

    await expect(getSaleRows(page)).toHaveText([/R\$70\.00/]);
  });

  test('the method filter leaves the sales of that method', async ({ page }) => {
    await selectFilter(page, 'Method', 'Link');

    await expect(getSaleRows(page)).toHaveText([/R\$45\.00Pending/]);
  });

  test('the status filter totals declined sales without a net amount', async ({ page }) => {
    await selectFilter(page, 'Status', 'Declined');

    await expect(getFigure(page, 'Declined · 1 sale', 'R$158.00')).toBeVisible();
    await expect(getFigure(page, 'Net', 'R$0.00')).toBeVisible();
  });

  test('search ignores case and accents', async ({ page, t }) => {
    await searchSales(page, t, 'CROCHE');

    await expect(getSaleRows(page)).toHaveText([/Conjunto de crochê/]);
  });

  test('search finds an amount from before the default period', async ({ page, t }) => {
    await searchSales(page, t, 'R$ 70,00');

    await expect(getSaleRows(page)).toHaveText([/R\$70\.00/]);
  });

  test('a search without a match offers all sales', async ({ page, t }) => {
    await searchSales(page, t, 'sapato');
    await expect(page.getByRole('heading', { name: 'Nothing matches' })).toBeVisible();

    await page.getByRole('button', { name: 'Show all sales' }).click();

    await expect(getSaleRows(page)).toHaveCount(4);
  });

  test('the export holds the sales of the filter', async ({ page }) => {
    await selectFilter(page, 'Status', 'Approved');

    const { text } = await shareFile(page, 'Export sales');

    expect(text.trimEnd().split('\n')).toEqual([
      expect.stringMatching(/^\ufeffDate,Time,Method/),
      expect.stringContaining('289.90,3.49,289.90,10.12,279.78,0.00'),
    ]);
  });
});

test('a sale leads to its deposit, and the statement leads back to the sale', async ({
  page,
  api,
  device,
  merchant,
  simulator,
}) => {
  await createSale(api, { grossCents: 10_000, description: 'Vestido' });
  await createSale(api, { grossCents: 5_000, description: 'Bolsa' });
  await simulator.settleSales(merchant.id);
  await device.launchSignedIn(merchant);

  await test.step('from the sale to the movement', async () => {
    await page.getByRole('button', { name: 'Vestido' }).click();
    await page.getByRole('button', { name: 'Deposited in your account' }).click();
    await expect(getSaleRows(page)).toHaveText([/Bolsa.*R\$48\.25/, /Vestido.*R\$96\.51/]);
    await page.getByRole('button', { name: /^Sales \+\sR\$150\.00/ }).click();
    await expect(page.getByRole('heading', { name: 'Sales deposit' })).toBeVisible();
  });

  await test.step('from the statement to the sale', async () => {
    await device.restartApp();
    await page.getByRole('tab', { name: 'Account' }).click();
    await page.getByRole('button', { name: /\+\sR\$150\.00/ }).click();
    await page.getByRole('button', { name: /Vestido.*R\$96\.51/ }).click();
    await expect(getFigure(page, 'You received', 'R$96.51')).toBeVisible();
  });
});

test('Home leads to the sales of the next deposit', async ({ page, api, device, merchant }) => {
  await createSale(api, { grossCents: 10_000, description: 'Vestido' });
  await device.launchSignedIn(merchant);

  await page.getByRole('button', { name: 'R$96.51 to receive' }).click();
  await page.getByRole('button', { name: 'Expected' }).click();

  await expect(getSaleRows(page)).toHaveText([/Vestido.*R\$96\.51of R\$100\.00/]);
});

test.describe('with a sale today and one a week ago', () => {
  test.beforeEach(async ({ page, api, device, merchant }) => {
    await createPastSale(page, merchant, { daysAgo: 8, grossCents: 8_000 });
    await createSale(api, { grossCents: 10_000 });
    await device.launchSignedIn(merchant);
    await page.getByRole('tab', { name: 'Performance' }).click();
  });

  test('Performance shows the change against the previous period', async ({ page }) => {
    await expect(getFigure(page, '+25%', 'vs. previous 7 days')).toBeVisible();
  });

  test('a touched bar of the previous period shows its values', async ({ page }) => {
    await page.getByRole('button', { name: 'Previous period' }).click();

    await page.getByRole('radio', { name: 'gross R$80.00' }).tap();

    await expect(page.getByText('Net R$77.21', { exact: true })).toBeVisible();
  });
});

test('the monthly report is shared as a PDF, and its sales as CSV', async ({
  page,
  t,
  api,
  device,
  merchant,
}) => {
  const saleTime = new Date(`${END_OF_NEXT_MONTH}T12:00:00-03:00`);
  await createSale(api.cloneWithTime(saleTime), { grossCents: 10_000, description: 'Vestido' });
  await device.setTime(new Date(`${END_OF_NEXT_MONTH}T13:00:00-03:00`));
  await device.launchSignedIn(merchant);
  await openMonthlyReport(page, t);

  const pdf = await shareFile(page, 'Share report (PDF)');
  const csv = await shareFile(page, "Share the month's sales (CSV)");

  expect(pdf.fileName).toBe(`tilim-report_${END_OF_NEXT_MONTH.slice(0, 7)}.pdf`);
  expect(pdf.text).toMatch(/^%PDF-/);
  expect(csv.text).toContain('Vestido');
});

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a sale at 21:30 on the last day of a month in São Paulo counts in that month', async ({
    page,
    device,
    merchant,
    t,
  }) => {
    const saleTime = new Date(`${END_OF_NEXT_MONTH}T21:30:00-03:00`);
    const expectedMonth = saleTime.toLocaleDateString('en-US', {
      month: 'long',
      year: 'numeric',
      timeZone: 'America/Sao_Paulo',
    });
    await device.setTime(saleTime);
    await device.launchSignedIn(merchant);
    await openCardForm(page, t, 10_000);
    await submitCard(page, t, APPROVED_CARD_NUMBER);
    await page.getByRole('button', { name: 'Back to Home' }).click();
    await expect(getFigure(page, 'Sales today', 'R$100.00')).toBeVisible();

    await device.setTime(new Date(`${addDays(END_OF_NEXT_MONTH, 1)}T00:30:00-03:00`));
    await openMonthlyReport(page, t);
    await expect(getFigure(page, 'Opening receivables', 'R$96.51')).toBeVisible();
    await expect(getFigure(page, 'Paid by customers', 'R$0.00')).toBeVisible();
    await page.getByRole('button', { name: 'Previous period' }).click();

    await expect(page.getByText(expectedMonth)).toBeVisible();
    await expect(getFigure(page, 'Gross', 'R$100.00')).toBeVisible();
  });
});

test('a list of 10,000 sales mounts only the rows near the screen', async ({
  page,
  api,
  device,
  merchant,
}) => {
  const sale = await createSale(api, { grossCents: 10_000 });
  const items = Array.from({ length: 10_000 }, (_, index) => ({
    ...sale,
    id: `sale-${index}`,
    description: `Item ${index}`,
  }));
  const mountedRows = page.getByText(/^Item \d+$/);
  await page.route(/\/sales\?period=/, route =>
    route.fulfill({ json: { items, nextCursor: null, dayTotals: [] } }),
  );
  await device.launchSignedIn(merchant);

  await page.getByRole('tab', { name: 'Sales' }).click();

  await expect(page.getByText('Item 0', { exact: true })).toBeVisible();
  expect(await mountedRows.count()).toBeLessThan(40);

  await page.getByText('Item 0', { exact: true }).hover();
  // The list estimates its height from the rows measured so far, so one scroll can fall short.
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(page.getByText('Item 9999')).toBeVisible({ timeout: 1_000 });
  }).toPass();
  expect(await mountedRows.count()).toBeLessThan(40);
});
