import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { requestAs } from './server';

export const APPROVED_CARD = {
  number: '5555555555554444',
  expiry: '12/30',
  cvv: '737',
  holderName: 'Paulo Nogueira',
};
export const EXTERNAL_PIX_KEY = 'carla.tavares@example.com';

/** Charges a typed card R$100.00 in one installment, unless `overrides` say otherwise. */
export function createCharge(merchant, overrides = {}) {
  return requestAs(merchant)
    .post('/charges')
    .send({
      idempotencyKey: randomUUID(),
      method: 'typed',
      grossCents: 10_000,
      installments: 1,
      feePassThrough: false,
      expectedBuyerTotalCents: overrides.grossCents ?? 10_000,
      card: APPROVED_CARD,
      ...overrides,
    });
}

export function lookUpPix(merchant, pixKeyOrCode) {
  return requestAs(merchant).post('/pix/lookup').send({ pixKeyOrCode });
}

/** Looks the recipient up and returns the body of a Pix of R$80.00 to them. */
export async function preparePix(merchant, { pixKeyOrCode = EXTERNAL_PIX_KEY, ...overrides } = {}) {
  const { body } = await lookUpPix(merchant, pixKeyOrCode).expect(200);
  return {
    idempotencyKey: randomUUID(),
    pin: merchant.pin,
    amountCents: 8_000,
    lookupId: body.items[0].lookupId,
    ...overrides,
  };
}

export function postPix(merchant, pixRequest) {
  return requestAs(merchant).post('/pix').send(pixRequest);
}

export async function sendPix(merchant, overrides = {}) {
  return postPix(merchant, await preparePix(merchant, overrides));
}

export async function getResource(merchant, path, query = {}) {
  return (await requestAs(merchant).get(path).query(query).expect(200)).body;
}

export function getAccount(merchant) {
  return getResource(merchant, '/account');
}

export async function listMovements(merchant, query = {}) {
  return (await getResource(merchant, '/movements', query)).items;
}

export async function listSales(merchant, query = {}) {
  return (await getResource(merchant, '/sales', query)).items;
}

export async function postResource(merchant, path, body) {
  const response = await requestAs(merchant).post(path).send(body);
  expect(response.ok, `POST ${path}: ${response.text}`).toBe(true);
  return response.body;
}
