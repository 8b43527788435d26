import { randomUUID } from 'node:crypto';
import { getResource } from './requests';
import { database, requestAs, runControl } from './server';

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

/** Creates an unpaid Pix sale of R$80.00. */
export async function createPixSale(merchant) {
  const response = await requestAs(merchant).post('/charges').send({
    idempotencyKey: randomUUID(),
    method: 'pix',
    grossCents: 8_000,
    installments: 1,
    feePassThrough: false,
    expectedBuyerTotalCents: 8_000,
  });
  return response.body;
}

export function getMovement(merchant, { id }) {
  return getResource(merchant, `/movements/${id}`);
}

export async function setMerchantStatus(merchant, status) {
  await database.updateTable('merchants').set({ status }).where('id', '=', merchant.id).execute();
}

/** Leaves the Pix keys, as a deletion that has yet to commit does. */
export async function closeAccount(merchant) {
  await setMerchantStatus(merchant, 'deleted');
  await database
    .updateTable('accounts')
    .set({ closedAt: new Date() })
    .where('id', '=', merchant.accountId)
    .execute();
}
