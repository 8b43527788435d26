import { APPROVED_CARD, createCharge } from './requests';
import { createMerchant, requestAs } from './server';

/** Returns a new merchant's link of R$100.00, unless `overrides` say otherwise, and its path. */
export async function createPublicCharge(overrides = {}, merchantOptions = {}) {
  const merchant = await createMerchant(merchantOptions);
  const { body: sale } = await createCharge(merchant, {
    method: 'link',
    card: undefined,
    ...overrides,
  }).expect(201);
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
