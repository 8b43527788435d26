import { selectFilter } from '../flows/controls';
import {
  createPastSale,
  createSale,
  getSaleRows,
  openMonthlyReport,
  searchSales,
} from '../flows/sales';
import { expect, test } from '../support/fixtures';

const HISTORY_ROUTES = /:\d+\/(sales|receivables|settlements|reports)\b/;

test('sales list', async ({ page, device, seededMerchant, t, captureScreen }) => {
  await device.launchSignedIn(seededMerchant);
  await page.getByRole('tab', { name: t('tabs.sales') }).click();
  await expect(page.getByRole('button', { name: t('sales.export') })).toBeEnabled();
  await captureScreen('sales');

  await page.getByRole('button', { name: t('period.last7Days') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('sales-period');
  await page.getByRole('radio', { name: t('period.custom') }).click();
  await expect(page.getByRole('dialog', { name: t('period.custom') })).toBeVisible();
  await captureScreen('sales-custom-range');
  await page.getByRole('button', { name: t('period.apply') }).click();
  await selectFilter(page, t('sales.filter.method'), t('sales.shortMethod.tap'));
  await selectFilter(page, t('sales.filter.status'), t('sales.status.approved'));
  await captureScreen('sales-filtered');

  await device.restartApp();
  await page.getByRole('tab', { name: t('tabs.sales') }).click();
  await searchSales(page, t, 'croche');
  await expect(getSaleRows(page).filter({ hasNotText: 'crochê' })).toHaveCount(0);
  await captureScreen('sales-search');
  await page.getByRole('textbox').fill('sapato');
  await expect(page.getByText(t('sales.noMatch.title'))).toBeVisible();
  await captureScreen('sales-no-match');
  await page.getByRole('button', { name: t('sales.search.clear') }).click();
  await captureScreen('sales-search-open');
});

test('a search with too many matches to total', async ({
  page,
  device,
  seededMerchant,
  t,
  captureScreen,
}) => {
  // The server answers this only to a shop with over 10,000 sales.
  await page.route(/\/sales\/totals\?.*search=/, route =>
    route.fulfill({
      json: { saleCount: 100, grossCents: null, netCents: null, firstSaleDate: '2025-01-10' },
    }),
  );
  await device.launchSignedIn(seededMerchant);
  await page.getByRole('tab', { name: t('tabs.sales') }).click();
  await searchSales(page, t, 'vestido');
  await expect(page.getByText(t('sales.tooManyMatches.message'))).toBeVisible();
  await captureScreen('sales-too-many-matches');
});

test('receivables and deposits', async ({ page, device, seededMerchant, t, captureScreen }) => {
  await device.launchSignedIn(seededMerchant);
  await expect(getSaleRows(page).first()).toBeVisible();
  await page.getByRole('button', { name: /a receber|to receive/ }).click();
  await expect(page.getByRole('heading', { name: t('receivables.past') })).toBeVisible();
  await captureScreen('receivables');

  await page
    .getByRole('button', { name: /\+\sR\$/ })
    .first()
    .click();
  await expect(page.getByText(t('receivables.inStatement'))).toBeVisible();
  await captureScreen('settlement');

  await getSaleRows(page).first().click();
  await expect(page.getByText(t('sales.detail.timeline'))).toBeVisible();
  await captureScreen('sale-detail-settled');
});

test('performance and report', async ({ page, device, seededMerchant, t, captureScreen }) => {
  await device.launchSignedIn(seededMerchant);
  await page.getByRole('tab', { name: t('tabs.performance') }).click();
  await expect(page.getByText(t('performance.comparison.day'))).toBeVisible();
  await captureScreen('performance');
  await page.getByRole('radio', { name: t('performance.interval.week') }).click();
  await captureScreen('performance-weeks');
  await page.getByRole('button', { name: t('report.title') }).scrollIntoViewIfNeeded();
  await captureScreen('performance-methods');

  await openMonthlyReport(page, t);
  await expect(page.getByText(t('report.inProgress'))).toBeVisible();
  await page.getByRole('button', { name: t('period.previous') }).click();
  await captureScreen('report');
  await page.getByText(t('report.closingBalance')).scrollIntoViewIfNeeded();
  await device.setOffline(true);
  await expect(page.getByText(t('common.offlineReason'))).toBeVisible();
  await captureScreen('report-offline');
});

test('one sale', async ({ page, api, device, merchant, t, captureScreen }) => {
  await createSale(api, { grossCents: 28_990, description: 'Vestido de linho' });
  await device.launchSignedIn(merchant);
  await getSaleRows(page).click();
  await expect(page.getByText(t('sales.detail.timeline'))).toBeVisible();
  await captureScreen('sale-detail');
  await page.getByRole('button', { name: t('sales.detail.deposit') }).click();
  await expect(page.getByText(t('receivables.upcomingSettlement'))).toBeVisible();
  await captureScreen('settlement-upcoming');

  await device.restartApp();
  await page.getByRole('tab', { name: t('tabs.performance') }).click();
  await expect(page.getByText(t('performance.grossSales'))).toBeVisible();
  await captureScreen('performance-one-sale');
});

test('one day 100 times the others', async ({ page, device, merchant, t, captureScreen }) => {
  for (const [daysAgo, grossCents] of [42_000, 31_000, 4_000_000, 48_000, 900, 36_000].entries()) {
    await createPastSale(page, merchant, { daysAgo, grossCents });
  }
  await device.launchSignedIn(merchant);
  await page.getByRole('tab', { name: t('tabs.performance') }).click();
  await page.getByRole('radio', { name: /: 1 .*40.000/ }).click();
  await captureScreen('performance-outlier');
});

test('a year of sales', async ({ page, device, merchant, t, captureScreen }) => {
  for (let daysAgo = 0; daysAgo < 365; daysAgo += 11) {
    await createPastSale(page, merchant, { daysAgo, grossCents: 4_000_000 - daysAgo * 8_000 });
  }
  await device.launchSignedIn(merchant);
  await page.getByRole('tab', { name: t('tabs.performance') }).click();
  await page.getByRole('radio', { name: t('performance.interval.month') }).click();
  await captureScreen('performance-year');
  await page.getByRole('button', { name: t('performance.showList') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('performance-list');
});

test('no sales', async ({ signedInPage: page, t, captureScreen }) => {
  for (const tab of ['sales', 'performance', 'home'] as const) {
    await page.getByRole('tab', { name: t(`tabs.${tab}`) }).click();
    await expect(page.getByRole('heading', { name: t('sales.empty.title') })).toBeVisible();
    await captureScreen(`${tab}-empty`);
  }
  await page.getByRole('button', { name: t('receivables.none') }).click();
  await expect(page.getByText(t('receivables.empty.title'))).toBeVisible();
  await captureScreen('receivables-empty');
});

test('loading', async ({ page, device, merchant, t, captureScreen }) => {
  await page.route(HISTORY_ROUTES, () => undefined);
  await device.launchSignedIn(merchant);
  for (const tab of ['home', 'sales', 'performance'] as const) {
    await page.getByRole('tab', { name: t(`tabs.${tab}`) }).click();
    await captureScreen(`${tab}-loading`, { isLoading: true });
  }
});

test('server error', async ({ page, device, merchant, t, captureScreen }) => {
  await page.route(HISTORY_ROUTES, route =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await device.launchSignedIn(merchant);
  for (const tab of ['home', 'sales', 'performance'] as const) {
    await page.getByRole('tab', { name: t(`tabs.${tab}`) }).click();
    await expect(page.getByRole('heading', { name: t('common.loadFailed') })).toBeVisible();
    await captureScreen(`${tab}-error`);
  }
});
