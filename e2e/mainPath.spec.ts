import {
  APPROVED_CARD_NUMBER,
  enterChargeAmount,
  getChargeButton,
  selectInstallments,
  submitCard,
} from './flows/charge';
import { openPixPinSheet } from './flows/pixSend';
import { submitSignIn } from './flows/signIn';
import { expect, test } from './support/fixtures';

test('a merchant sells, gets settled, sends a Pix and finds both in the statement', async ({
  page,
  t,
  keypad,
  merchant,
  simulator,
}) => {
  await test.step('sign in', async () => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Sign in' }).click();
    await submitSignIn(page, t, merchant);
  });

  await test.step('charge a typed card R$900 in 12 installments with pass-through', async () => {
    await enterChargeAmount(page, t, 'typed', 90_000);
    await selectInstallments(page, t, 12);
    await page.getByRole('switch', { name: 'Pass the fee on' }).click();
    await getChargeButton(page, t).click();
    await submitCard(page, t, APPROVED_CARD_NUMBER);
    await expect(page.getByRole('heading', { name: 'Sale approved' })).toBeVisible();
    await page.getByRole('button', { name: 'Back to Home' }).click();
  });

  await test.step('see the sale', async () => {
    await page.getByRole('tab', { name: 'Sales' }).click();
    await page.getByRole('button', { name: /Credit 12x.*R\$900\.00.*Approved/ }).click();
    await expect(page.getByText(/^Customer total\s*R\$1,000\.00$/)).toBeVisible();
    await expect(page.getByText(/^You receive\s*R\$900\.00$/)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('settle, then send a Pix with the PIN', async () => {
    await simulator.settleSales(merchant.id);
    await page.getByRole('tab', { name: 'Home' }).click();
    await openPixPinSheet(page, t, 48_000);
    await keypad.enterPin(merchant.pin!);
    await expect(page.getByRole('heading', { name: 'Pix sent' })).toBeVisible();
    await page.getByRole('button', { name: 'Back to Home' }).click();
  });

  await test.step('find both in the statement', async () => {
    await page.getByRole('tab', { name: 'Account' }).click();
    await expect(page.getByRole('button', { name: 'Sales deposit' })).toContainText('+ R$1,000.00');
    await expect(page.getByRole('button', { name: 'Sales fees' })).toContainText('− R$100.00');
    await expect(page.getByRole('button', { name: 'Carla Tavares' })).toContainText('− R$480.00');
    await expect(page.getByText('R$420.00').last()).toBeVisible();
  });
});
