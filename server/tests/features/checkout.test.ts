import { describe, expect, it } from 'vitest';
import { createPublicCharge, getBuyerPage, submitCard } from '../support/buyer';
import { cancelCharge, postRefund, reloadSale } from '../support/charges';
import { setMerchantStatus } from '../support/merchants';
import {
  advanceMinutes,
  database,
  logLines,
  queueFault,
  runInParallel,
  runJobs,
} from '../support/server';

const DECLINED_CARD = { number: '4000000000009995' };

async function listAuthorizationStatuses(sale) {
  const rows = await database
    .selectFrom('cardAuthorizations')
    .select('status')
    .where('saleId', '=', sale.id)
    .orderBy('id')
    .execute();
  return rows.map(row => row.status);
}

async function exhaustAttempts(path) {
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await submitCard(path, DECLINED_CARD).expect(303);
  }
}

describe('checkout page', () => {
  it('states the total, the surcharge and the installments', async () => {
    const { path } = await createPublicCharge({
      grossCents: 90_000,
      installments: 12,
      feePassThrough: true,
      expectedBuyerTotalCents: 100_000,
    });

    const { text } = await getBuyerPage(path);

    expect(text).toContain('Pay R$1,000.00');
    expect(text).toContain('+ R$100.00');
    expect(text).toContain('12 × R$83.33 · last one R$83.37');
  });

  it("masks the merchant's CPF", async () => {
    const { path } = await createPublicCharge({}, { taxId: '52998224725' });

    expect((await getBuyerPage(path)).text).toContain('***.982.247-**');
  });

  it("does not show the merchant's net", async () => {
    const { path } = await createPublicCharge();

    expect((await getBuyerPage(path).expect(200)).text).not.toContain('96.51');
  });

  it('shows a description of <script> as text', async () => {
    const { path } = await createPublicCharge({ description: '<script>alert(1)</script>' });

    const { text } = await getBuyerPage(path);

    expect(text).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
    expect(text).not.toContain('<script>');
  });

  it.each([
    ['has expired', () => advanceMinutes(7 * 24 * 60)],
    ['was canceled', ({ merchant, sale }) => cancelCharge(merchant, sale)],
    ['is unavailable', ({ merchant }) => setMerchantStatus(merchant, 'blocked')],
  ])('charges nothing once the link %s', async (expectedText, closeLink) => {
    const link = await createPublicCharge();
    await closeLink(link);

    const { text } = await submitCard(link.path).redirects(1);

    expect(text).toContain(`This link ${expectedText}`);
    expect(await listAuthorizationStatuses(link.sale)).toEqual([]);
  });

  it('shows a refund', async () => {
    const { merchant, sale, path } = await createPublicCharge();
    await submitCard(path);

    await postRefund(merchant, sale);

    expect((await getBuyerPage(path)).text).toContain('Payment refunded');
  });

  it('answers an unknown token with a page', async () => {
    const response = await getBuyerPage(`/pay/${'0'.repeat(32)}`);

    expect(response.status).toBe(404);
    expect(response.text).toContain('Page not found');
  });
});

describe('paying a link', () => {
  it('pays the sale and redirects to a receipt', async () => {
    const { merchant, sale, path } = await createPublicCharge();

    const { text } = await submitCard(path, {
      number: '5555 5555 5555 4444',
      expiry: '1230',
    }).redirects(1);

    expect(text).toContain('Payment approved');
    expect(text).toContain('Mastercard •••• 4444');
    expect((await reloadSale(merchant, sale)).status).toBe('paid');
  });

  it('charges once when the form is sent again', async () => {
    const { sale, path } = await createPublicCharge();
    await submitCard(path).expect(303);

    const { text } = await submitCard(path).redirects(1);

    expect(text).toContain('No new charge was made');
    expect(await listAuthorizationStatuses(sale)).toEqual(['approved']);
  });

  it('charges once on a double tap', async () => {
    const { sale, path } = await createPublicCharge();

    await runInParallel(2, () => submitCard(path).expect(303));

    expect(await listAuthorizationStatuses(sale)).toEqual(['approved']);
  });

  it('approves only one of two simultaneous buyers', async () => {
    const { sale, path } = await createPublicCharge();

    const pages = await Promise.all([
      submitCard(path).redirects(1),
      submitCard(path, { number: '4111111111111111' }).redirects(1),
    ]);

    expect(pages.filter(page => page.text.includes('Payment approved'))).toHaveLength(1);
    expect(await listAuthorizationStatuses(sale)).toEqual(['approved']);
  });

  it('tells the reason for a decline only to the buyer who was declined', async () => {
    const { path } = await createPublicCharge();

    const { text } = await submitCard(path, DECLINED_CARD).redirects(1);

    expect(text).toContain('limit is not enough');
    expect((await getBuyerPage(path)).text).not.toContain('limit is not enough');
  });

  it('refreshes the page until an unknown outcome is resolved', async () => {
    const { path } = await createPublicCharge();
    queueFault('error_after', '/authorizations');
    const { location } = (await submitCard(path)).headers;

    const processingPage = await getBuyerPage(location);
    advanceMinutes(1);
    await runJobs();

    expect(processingPage.headers.refresh).toBe('3');
    expect((await getBuyerPage(location)).text).toContain('Payment approved');
  });

  it.each([
    [{ number: '5555555555554445' }, 'id="number-error">Check the card number.'],
    [{ expiry: '12/26' }, 'id="expiry-error">This card has expired.'],
    [{ expiry: '13/30' }, 'id="expiry-error">Use month and year'],
    [{ cvv: '12' }, 'id="cvv-error">Enter the 3 or 4 digits.'],
    [{ holderName: ' ' }, 'id="holderName-error">Enter the name'],
  ])('reports %o beside its field', async (card, expectedHtml) => {
    const { path } = await createPublicCharge();

    const response = await submitCard(path, card);

    expect(response.status).toBe(422);
    expect(response.text).toContain(expectedHtml);
  });

  it.each([
    ['a decline', DECLINED_CARD],
    ['a field error', { ...DECLINED_CARD, cvv: '1' }],
    [
      'a number in the wrong fields',
      { expiry: DECLINED_CARD.number, holderName: DECLINED_CARD.number },
    ],
  ])('keeps the card number out of the page, the URL and the log after %s', async (_name, card) => {
    const { path } = await createPublicCharge();

    const { text, redirects } = await submitCard(path, card).redirects(1);

    expect([text, ...redirects, ...logLines].join()).not.toContain('4000000000009995');
  });
});

describe('attempt limits', () => {
  it('refuses a sixth attempt on one link', async () => {
    const { sale, path } = await createPublicCharge();
    await exhaustAttempts(path);

    const response = await submitCard(path);

    expect(response.status).toBe(429);
    expect(response.text).toContain('Try again in 60 min');
    expect(await listAuthorizationStatuses(sale)).toHaveLength(5);
  });

  it('refuses an address after 30 declines on other links', async () => {
    await runInParallel(6, async () => exhaustAttempts((await createPublicCharge()).path));
    const { path } = await createPublicCharge();

    expect((await submitCard(path)).status).toBe(429);
  });
});
