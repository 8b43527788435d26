import { enterChargeAmount, getChargeButton, selectInstallments } from '../flows/charge';
import { pressButton, waitForHeading } from '../flows/controls';
import { presentCard } from '../flows/inPerson';
import { getSaleRows } from '../flows/sales';
import { test } from '../support/fixtures';

const LONG_NAME = 'Maria Aparecida de Albuquerque Cavalcanti Figueiredo Moreira';

test('Home', async ({ page, device, seededMerchant, t, captureScreen }) => {
  await device.launchSignedIn(seededMerchant);
  await getSaleRows(page).first().waitFor();
  await captureScreen('home');
  await pressButton(page, t('home.hideBalance'));
  await getSaleRows(page).last().scrollIntoViewIfNeeded();
  await captureScreen('home-masked');
  await pressButton(page, t('home.showBalance'));
  await device.setOffline(true);
  await page.getByRole('status').waitFor();
  await captureScreen('home-offline');
});

test.describe('the longest name and the largest amounts', () => {
  test.use({
    merchantOptions: { legalName: LONG_NAME, tradeName: null, balanceCents: 999_999_999 },
  });

  test('from the charge to Home', async ({ signedInPage: page, t, captureScreen }) => {
    await enterChargeAmount(page, t, 'tap', 999_999_999);
    await captureScreen('extreme-amount-over-limit');
    await pressButton(page, t('common.back'));
    await pressButton(page, t('common.back'));

    await enterChargeAmount(page, t, 'tap', 5_000_000);
    await selectInstallments(page, t, 24);
    await page.getByRole('switch').click();
    await pressButton(page, t('charge.amount.description'));
    await page.getByRole('textbox').fill(LONG_NAME);
    await page.getByRole('textbox').press('Enter');
    await captureScreen('extreme-amount');
    await getChargeButton(page, t).click();
    await pressButton(page, t('tap.allowNfc'));
    await waitForHeading(page, t('tap.prompts.waiting.title'));
    await captureScreen('extreme-hold-card');
    await presentCard(page, 'Mastercard');
    await waitForHeading(page, t('sales.detail.event.approved'));
    await captureScreen('extreme-receipt');

    await pressButton(page, t('common.backToHome'));
    await getSaleRows(page).waitFor();
    await captureScreen('extreme-home');
    await page.getByRole('tab', { name: t('tabs.sales') }).click();
    await captureScreen('extreme-sales');
    await getSaleRows(page).click();
    await page.getByText(t('sales.detail.timeline')).waitFor();
    await captureScreen('extreme-sale-detail');
  });
});
