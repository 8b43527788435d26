import type { Page } from '@playwright/test';
import { TOKEN_KEY } from '../dev/fakes/keychain';
import { APPROVED_CARD_NUMBER, openCardForm, submitCard } from './flows/charge';
import { openCardReader, presentCard } from './flows/inPerson';
import { openPixPinSheet } from './flows/pixSend';
import { submitSignIn } from './flows/signIn';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { dropResponses, STATUS_LOOKUP_URL } from './support/network';

interface PaymentBody {
  idempotencyKey: string;
  card: { cvv: string; emvData: string };
}

test.use({ merchantOptions: { balanceCents: 5_000 } });

/** Returns everything that the app has stored outside the keychain, once it contains `marker`. */
async function readStorage(page: Page, marker: string): Promise<string> {
  const readItems = () =>
    page.evaluate(
      tokenKey =>
        Object.entries(localStorage)
          .filter(([key]) => key !== tokenKey)
          .join('\n'),
      TOKEN_KEY,
    );
  await expect.poll(readItems).toContain(marker);
  return readItems();
}

/** Leaves the payment unresolved, which is when the app has stored the most about it. */
async function submitWithDroppedResponse(
  page: Page,
  path: string,
  submitPayment: () => Promise<void>,
): Promise<PaymentBody> {
  await page.route(STATUS_LOOKUP_URL, route => route.abort());
  await dropResponses(page, API_URL + path);
  const [request] = await Promise.all([page.waitForRequest(API_URL + path), submitPayment()]);
  await page.getByText('Checking status…').waitFor();
  return request.postDataJSON();
}

test('a sign-in stores no password, and the token only in the keychain', async ({
  page,
  t,
  merchant,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: t('welcome.signIn') }).click();
  await submitSignIn(page, t, merchant);

  const storage = await readStorage(page, merchant.id);

  const token = await page.evaluate(key => localStorage.getItem(key), TOKEN_KEY);
  expect(token).toHaveLength(43);
  expect(storage).not.toContain(token);
  expect(storage).not.toContain(merchant.password);
});

test('a typed sale stores no card number or CVV', async ({ signedInPage: page, t }) => {
  await openCardForm(page, t, 10_000);
  const { idempotencyKey, card } = await submitWithDroppedResponse(page, '/charges', () =>
    submitCard(page, t, APPROVED_CARD_NUMBER),
  );

  const storage = await readStorage(page, idempotencyKey);

  expect(storage).not.toMatch(/5555 ?5555 ?5555/);
  expect(storage).not.toMatch(new RegExp(`cvv|"${card.cvv}\\\\*"`));
});

test('a tap sale stores no card number or track data', async ({ signedInPage: page, t }) => {
  await openCardReader(page, t, 10_000);
  const { idempotencyKey, card } = await submitWithDroppedResponse(page, '/charges', () =>
    presentCard(page, 'Visa credit'),
  );

  const storage = await readStorage(page, idempotencyKey);

  expect(card.emvData).toContain('4111111111111111');
  expect(storage).not.toMatch(/emvData|4111111111111111/);
});

test('a Pix stores no PIN', async ({ signedInPage: page, t, keypad, merchant }) => {
  await openPixPinSheet(page, t, 1_000);
  const { idempotencyKey } = await submitWithDroppedResponse(page, '/pix', () =>
    keypad.enterPin(merchant.pin),
  );

  const storage = await readStorage(page, idempotencyKey);

  expect(storage).not.toMatch(new RegExp(`\\b${merchant.pin}\\b`));
});
