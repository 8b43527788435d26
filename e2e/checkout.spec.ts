import { APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER } from './flows/charge';
import { createLink, createSlip, submitCheckout } from './flows/checkout';
import { listAccessibilityViolations } from './support/accessibility';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { openWithoutRefresh, recordRequestOrigins } from './support/webPages';

test.describe('payment link', () => {
  test.beforeEach(async ({ page, api }) => {
    await page.goto((await createLink(api)).charge.url);
  });

  test('a buyer pays and gets a receipt', async ({ page, api }) => {
    await submitCheckout(page, APPROVED_CARD_NUMBER);

    await expect(page.getByRole('heading')).toHaveText('Payment approved');
    expect(await api.get('/sales')).toMatchObject({ items: [{ status: 'paid', last4: '4444' }] });
  });

  test('a declined buyer retries with another card', async ({ page }) => {
    await submitCheckout(page, DECLINED_CARD_NUMBER);
    await expect(page.getByRole('alert')).toContainText("The card's limit is not enough");

    await submitCheckout(page, APPROVED_CARD_NUMBER);

    await expect(page.getByRole('heading')).toHaveText('Payment approved');
  });

  test('a delayed approval appears by itself', async ({ page, simulator, merchant }) => {
    await simulator.queueFault(merchant.id, 'error_after', '/authorizations');

    await submitCheckout(page, APPROVED_CARD_NUMBER);

    await expect(page.getByRole('heading')).toHaveText('Payment approved');
  });

  test('typing a card number groups it and shows its brand', async ({ page }) => {
    await page.getByLabel('Card number').pressSequentially('378282246310005');

    await expect(page.getByLabel('Card number')).toHaveValue('3782 822463 10005');
    await expect(page.getByRole('img', { name: 'American Express', exact: true })).toBeVisible();
  });

  test('a correction in the middle of the number keeps the caret there', async ({ page }) => {
    const field = page.getByLabel('Card number');
    await field.pressSequentially('555544');
    await field.press('ArrowLeft');
    await field.press('ArrowLeft');

    await page.keyboard.type('12345');

    await expect(field).toHaveValue('5555 1234 544');
  });

  for (const typedText of ['0339', '3/39', '03/2039']) {
    test(`an expiry typed as ${typedText} becomes 03/39`, async ({ page }) => {
      await page.getByLabel('Expiry').pressSequentially(typedText);

      await expect(page.getByLabel('Expiry')).toHaveValue('03/39');
    });
  }

  test('a mistyped number is reported inline and the form keeps its values', async ({ page }) => {
    await submitCheckout(page, '5555555555554445');

    await expect(page.getByLabel('Card number')).toHaveAccessibleDescription(
      'Check the card number.',
    );
    await expect(page.getByLabel('Security code')).toHaveValue('737');
  });

  test('the chosen language lasts through the payment', async ({ page }) => {
    await page.getByRole('link', { name: 'Português' }).click();
    await page.waitForURL(/lang=pt/);

    await submitCheckout(page, APPROVED_CARD_NUMBER);

    await expect(page.getByRole('heading')).toHaveText('Pagamento aprovado');
  });

  test.describe('without JavaScript', () => {
    test.use({ javaScriptEnabled: false });

    test('a buyer pays', async ({ page }) => {
      await submitCheckout(page, APPROVED_CARD_NUMBER);

      await expect(page.getByRole('heading')).toHaveText('Payment approved');
    });
  });
});

test('no request of a payment leaves our origin', async ({ page, api }) => {
  const origins = recordRequestOrigins(page);

  await page.goto((await createLink(api)).charge.url);
  await submitCheckout(page, APPROVED_CARD_NUMBER);
  await page.waitForURL(/attempt=/);

  expect([...origins]).toEqual([API_URL]);
});

test("a payer copies a slip's digitable line", async ({ page, api }) => {
  const { charge } = await createSlip(api);
  await page.goto(charge.url);

  await page.getByRole('button', { name: 'Copy the code' }).click();

  await expect(page.getByRole('status')).toContainText('Code copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(charge.digitableLine);
});

test.describe('axe finds no violation on', () => {
  test('the card form', async ({ page, api }) => {
    await page.goto((await createLink(api)).charge.url);

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  test('the card form with a decline and field errors', async ({ page, api }) => {
    await page.goto((await createLink(api)).charge.url);
    await submitCheckout(page, DECLINED_CARD_NUMBER);
    await page.waitForURL(/attempt=/);
    await page.getByRole('button').click();
    await expect(page.getByLabel('Card number')).toHaveAttribute('aria-invalid', 'true');

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  test('the processing page', async ({ page, context, api, simulator, merchant }) => {
    const { charge } = await createLink(api);
    await page.goto(charge.url);
    await simulator.queueFault(merchant.id, 'error_before', '/authorizations');
    await submitCheckout(page, APPROVED_CARD_NUMBER);
    await expect(page.getByRole('heading')).toHaveText('Confirming the payment');
    // A new tab, because the refresh that `page` has scheduled would interrupt a navigation.
    const staticPage = await context.newPage();
    await openWithoutRefresh(staticPage, charge.url);

    expect(await listAccessibilityViolations(staticPage)).toEqual([]);
  });

  test('the receipt', async ({ page, api, simulator }) => {
    const { id, charge } = await createLink(api);
    await simulator.runControl('/charges/pay', { reference: id });
    await page.goto(charge.url);

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  test('a closed link', async ({ page, api }) => {
    const { id, charge } = await createLink(api);
    await api.post(`/sales/${id}/cancel`);
    await page.goto(charge.url);

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  test('a slip', async ({ page, api }) => {
    await page.goto((await createSlip(api)).charge.url);

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  test('an error page', async ({ page }) => {
    await page.goto(`${API_URL}/pay/unknown`);

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
});
