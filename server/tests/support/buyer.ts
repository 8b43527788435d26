import { createOpenCharge } from './charges';
import { APPROVED_CARD } from './requests';
import { createMerchant, requestAs } from './server';

/** Returns a new merchant's charge, by default a link of R$100.00, and the path of its page. */
export async function createPublicCharge(
  { method = 'link', ...overrides } = {},
  merchantOptions = {},
) {
  const merchant = await createMerchant(merchantOptions);
  const sale = await createOpenCharge(merchant, method, overrides);
  return { merchant, sale, path: new URL(sale.charge.url).pathname };
}

export function getBuyerPage(path) {
  return requestAs().get(path).set('Accept-Language', 'en');
}

export function submitCard(path, overrides = {}) {
  return requestAs()
    .post(path)
    .set('Accept-Language', 'en')
    .type('form')
    .send({ ...APPROVED_CARD, ...overrides });
}
