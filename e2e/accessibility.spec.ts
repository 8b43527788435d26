import type { Page } from '@playwright/test';
import { openAccountTab } from './flows/account';
import { APPROVED_CARD_NUMBER, getChargeButton, submitCard } from './flows/charge';
import { getScreenText, pressButton } from './flows/controls';
import { openSalesTab } from './flows/openCharge';
import { submitAmount } from './flows/outgoing';
import { EXTERNAL_PIX_KEY, submitPixKey } from './flows/pixSend';
import { fillIdentity, openRegistration } from './flows/registration';
import { getSaleRows } from './flows/sales';
import { listAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

const BROWSER_ONLY_RULES = [
  // A phone has neither landmarks nor heading levels.
  'landmark-one-main',
  'region',
  'page-has-heading-one',
  // These two concern only the browser's Tab key.
  'aria-hidden-focus',
  'scrollable-region-focusable',
];

/** Scans the screen in both themes, once it shows `loadedText`. */
async function expectAccessibleScreen(page: Page, loadedText: string | RegExp) {
  await getScreenText(page, loadedText).first().waitFor();
  const violations = await listAccessibilityViolations(page, BROWSER_ONLY_RULES);
  expect.soft(violations, `the screen with "${loadedText}"`).toEqual([]);
}

// A color that is still fading in has less contrast.
test.use({
  contextOptions: { reducedMotion: 'reduce' },
  merchantOptions: { balanceCents: 50_000 },
});

test.describe('axe finds no violation on', () => {
  test('Welcome, Sign in and Register', async ({ page, t }) => {
    await page.goto('/');
    await expectAccessibleScreen(page, t('welcome.register'));

    await pressButton(page, t('welcome.signIn'));
    await expectAccessibleScreen(page, t('signIn.heading'));

    await openRegistration(page, t);
    await fillIdentity(page, t, '12345678900');
    await expectAccessibleScreen(page, t('register.identity.CPF.invalidTaxId'));
  });

  test('the four tabs', async ({ page, t, device, seededMerchant }) => {
    await device.launchSignedIn(seededMerchant);
    await expectAccessibleScreen(page, t('home.seeAll'));

    await openSalesTab(page, t);
    await expectAccessibleScreen(page, /^Gross · /);

    await page.getByRole('tab', { name: t('tabs.performance') }).click();
    await expectAccessibleScreen(page, t('performance.averageTicket'));

    await openAccountTab(page, t);
    await expectAccessibleScreen(page, /^Balance R\$/);
  });

  test('a card sale, from the method to its detail', async ({ signedInPage: page, t, keypad }) => {
    await pressButton(page, t('home.actions.charge'));
    await expectAccessibleScreen(page, t('sales.method.typed'));

    await page.getByRole('button', { name: t('sales.method.typed') }).click();
    await keypad.enterAmount(900);
    await expectAccessibleScreen(page, t('charge.amount.buyerTotal'));

    await getChargeButton(page, t).click();
    await expectAccessibleScreen(page, t('charge.card.number'));

    await submitCard(page, t, APPROVED_CARD_NUMBER);
    await expectAccessibleScreen(page, t('charge.receipt.newSale'));

    await pressButton(page, t('common.backToHome'));
    await getSaleRows(page).click();
    await expectAccessibleScreen(page, t('sales.detail.timeline'));
  });

  test('a Pix, from the key to the PIN', async ({ signedInPage: page, t }) => {
    await pressButton(page, 'Pix');
    await expectAccessibleScreen(page, t('pix.keyHint'));

    await submitPixKey(page, t, EXTERNAL_PIX_KEY);
    await submitAmount(page, t, 900);
    await expectAccessibleScreen(page, t('outgoing.reviewAmount'));

    await pressButton(page, t('outgoing.confirm'));
    await expectAccessibleScreen(page, t('pin.enterTitle'));
  });

  test('Profile and the payment methods', async ({ signedInPage: page, t }) => {
    await page.getByRole('button', { name: t('profile.title') }).click();
    await expectAccessibleScreen(page, t('profile.language'));

    await page.getByRole('button', { name: t('paymentSettings.title') }).click();
    await expectAccessibleScreen(page, t('paymentSettings.maxInstallments'));
  });
});
