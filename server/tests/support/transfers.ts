import { randomUUID } from 'node:crypto';
import { getResource } from './requests';
import { requestAs, runControl } from './server';

export const SATURDAY = '2027-01-09T10:00:00-03:00';
export const MONDAY_OPENING = '2027-01-11T06:30:00-03:00';

export const TED_RECIPIENT = {
  bankCode: '001',
  branch: '3174',
  accountNumber: '20815-X',
  accountType: 'checking',
  holderName: 'Carla Tavares',
  holderTaxId: '111.777.888-61',
};

/** Posts `body` with the merchant's PIN and a new idempotency key. */
export function postPayment(merchant, path, body) {
  return requestAs(merchant)
    .post(path)
    .send({ idempotencyKey: randomUUID(), pin: merchant.pin, ...body });
}

/** Sends R$80.00 unless `overrides` say otherwise. */
export function sendTed(merchant, overrides = {}) {
  return postPayment(merchant, '/ted', {
    amountCents: 8_000,
    ...TED_RECIPIENT,
    ...overrides,
  });
}

/** Sends R$80.00 unless `overrides` say otherwise. */
export function sendP2p(sender, recipient, overrides = {}) {
  const body = { amountCents: 8_000, recipientAccountId: recipient.accountId, ...overrides };
  return postPayment(sender, '/p2p', body);
}

/** Sends R$50.00 from another bank, and returns the data of the event. */
export function sendIncomingPix(pixKeyOrCode, overrides = {}) {
  return runControl('/incoming-pix', { pixKeyOrCode, amountCents: 5_000, ...overrides });
}

export function getMovement(merchant, { id }) {
  return getResource(merchant, `/movements/${id}`);
}
