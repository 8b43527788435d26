import { openAccountTab } from '../flows/account';
import { createLink } from '../flows/checkout';
import { selectFilter } from '../flows/controls';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

test('Account with history', async ({ page, t, device, seededMerchant, captureScreen }) => {
  await device.launchSignedIn(seededMerchant);
  await openAccountTab(page, t);
  await page.getByText(t('movements.type.fee')).first().waitFor();
  await captureScreen('account');
  await page.getByRole('radio', { name: t('account.views.transfers') }).click();
  await page.getByText(t('movements.sendAgain')).nth(2).scrollIntoViewIfNeeded();
  await captureScreen('account-transfers');
  await page.getByRole('radio', { name: t('account.views.statement') }).click();

  await page.getByRole('button', { name: t('account.category'), exact: true }).click();
  await captureScreen('account-type-filter');
  await page.getByRole('radio', { name: t('account.categories.bill'), exact: true }).click();
  await captureScreen('account-filtered');
  await selectFilter(page, t('account.direction'), t('account.directions.in'));
  const clearButton = page.getByRole('button', { name: t('account.noMatch.action') });
  await clearButton.click({ trial: true });
  await captureScreen('account-no-match');
  await clearButton.click();
  await page.getByText(t('account.blocked')).scrollIntoViewIfNeeded();

  await device.setOffline(true);
  await captureScreen('account-offline');
  await device.setOffline(false);
  await page.getByRole('tab', { name: t('tabs.home') }).click();
  await page.getByRole('button', { name: t('home.hideBalance') }).click();
  await openAccountTab(page, t);
  await captureScreen('account-masked');
});

test('Account loading, failed and empty', async ({ page, t, device, merchant, captureScreen }) => {
  let releaseResponses;
  const release = new Promise(resolve => {
    releaseResponses = resolve;
  });
  await page.route(`${API_URL}/movements*`, async route => {
    await release;
    await route.fulfill({ status: 500, json: { code: 'internal_error' } });
  });
  await device.launchSignedIn(merchant);
  await openAccountTab(page, t);
  await captureScreen('account-loading', { isLoading: true });

  releaseResponses();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen('account-error');

  await page.unrouteAll();
  await page
    .getByRole('button', { name: t('common.retry') })
    .last()
    .click();
  await page.getByText(t('account.empty.statement.title')).waitFor();
  await captureScreen('account-empty');
});

test('Account without transfers', async ({
  page,
  t,
  api,
  device,
  merchant,
  simulator,
  captureScreen,
}) => {
  await simulator.runControl('/charges/pay', { reference: (await createLink(api)).id });
  await simulator.settleSales(merchant.id);
  await device.launchSignedIn(merchant);
  await openAccountTab(page, t);
  await page.getByRole('radio', { name: t('account.views.transfers') }).click();
  await page
    .getByRole('button', { name: t('account.empty.transfers.action') })
    .click({ trial: true });
  await captureScreen('account-transfers-empty');
});
