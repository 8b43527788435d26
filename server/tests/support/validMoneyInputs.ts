import { randomUUID } from 'node:crypto';
import { createOpenCharge, payCharge, settleSales, SLIP_TERMS } from './charges';
import {
  APPROVED_CARD,
  createCharge,
  getResource,
  listMovements,
  postResource,
  preparePix,
  sendPix,
} from './requests';
import { createMerchant, runControl, setTime } from './server';
import { SATURDAY, sendIncomingPix, sendTed, TED_RECIPIENT } from './transfers';

/** No number in a table or a log has four digits with a leading zero, so this CVV can be searched. */
export const SEARCHABLE_CARD = { ...APPROVED_CARD, number: '378282246310005', cvv: '0937' };
export const TAPPED_CARD_NUMBER = '4111111111111111';

const TRACK_2_DATA = `5713${TAPPED_CARD_NUMBER}D30122011234567890123F`;
const description = 'Order 42';

function buildCharge(method, fields = {}) {
  const terms = {
    grossCents: 10_000,
    expectedBuyerTotalCents: 10_000,
    installments: 1,
    feePassThrough: false,
  };
  return { body: { idempotencyKey: randomUUID(), method, description, ...terms, ...fields } };
}

function buildPayment({ pin }, fields = {}) {
  return { body: { idempotencyKey: randomUUID(), pin, ...fields } };
}

async function buildPairing() {
  const { pairingCode } = await runControl('/machines', {});
  return { pairingCode, name: 'Counter' };
}

export async function pairMachine(merchant) {
  const { id } = await postResource(merchant, '/card-machines', await buildPairing());
  return { cardMachineId: id };
}

async function createSale(merchant) {
  const idempotencyKey = randomUUID();
  const { body } = await createCharge(merchant, { idempotencyKey }).expect(201);
  return { idempotencyKey, saleId: body.id, settlementDate: body.settlementDate };
}

async function buildSalePath(merchant) {
  return { path: await createSale(merchant) };
}

async function buildSlipPath(merchant) {
  return { path: { saleId: (await createOpenCharge(merchant, 'slip')).id } };
}

async function buildSettlementPath(merchant) {
  await createSale(merchant);
  await settleSales(merchant);
  return { path: { settlementId: (await getResource(merchant, '/settlements')).items[0].id } };
}

export const MONEY_INPUT_BUILDERS = {
  'createCharge tap': () =>
    buildCharge('tap', { cardFunding: 'credit', card: { emvData: TRACK_2_DATA } }),
  'createCharge typed': () => buildCharge('typed', { card: SEARCHABLE_CARD }),
  'createCharge machine': async merchant =>
    buildCharge('machine', { cardFunding: 'debit', ...(await pairMachine(merchant)) }),
  'createCharge link': () => buildCharge('link', { expiresInDays: 7 }),
  'createCharge slip': () => buildCharge('slip', SLIP_TERMS),
  'createCharge pix': () => buildCharge('pix'),
  pairCardMachine: async () => ({ body: await buildPairing() }),
  renameCardMachine: async merchant => ({
    path: await pairMachine(merchant),
    body: { name: 'Delivery' },
  }),
  removeCardMachine: async merchant => ({ path: await pairMachine(merchant) }),
  getSale: buildSalePath,
  cancelIdempotencyKey: buildSalePath,
  listReceivableSales: buildSalePath,
  cancelCharge: buildSlipPath,
  downloadSlip: buildSlipPath,
  getSettlement: buildSettlementPath,
  listSettlementSales: buildSettlementPath,
  refundSale: async merchant => ({ ...(await buildSalePath(merchant)), ...buildPayment(merchant) }),
  listSales: async merchant => ({
    query: { idempotencyKey: (await createSale(merchant)).idempotencyKey },
  }),
  listMovements: async merchant => {
    const query = { idempotencyKey: randomUUID() };
    await sendPix(merchant, query);
    return { query };
  },
  getMovement: async merchant => ({ path: { movementId: (await listMovements(merchant))[0].id } }),
  sendPix: async merchant => ({ body: await preparePix(merchant, { description }) }),
  sendTed: merchant =>
    buildPayment(merchant, { ...TED_RECIPIENT, amountCents: 8_000, description }),
  sendP2p: async merchant => {
    const { accountId } = await createMerchant();
    return buildPayment(merchant, {
      recipientAccountId: accountId,
      amountCents: 8_000,
      description,
    });
  },
  payBill: async merchant => {
    const { barcode } = await runControl('/bills', { kind: 'due' });
    const { lookupId, amountCents } = await postResource(merchant, '/bills/lookup', {
      billCode: barcode,
    });
    return buildPayment(merchant, { lookupId, amountCents, description });
  },
  cancelTed: async merchant => {
    setTime(SATURDAY);
    return { path: { movementId: (await sendTed(merchant)).body.id } };
  },
  'returnPix movement': async merchant => {
    const [{ id }] = await listMovements(merchant);
    return buildPayment(merchant, { source: { type: 'movement', id } });
  },
  'returnPix sale': async merchant => {
    const sale = await createOpenCharge(merchant, 'pix');
    await payCharge(sale);
    return buildPayment(merchant, { source: { type: 'sale', id: sale.id } });
  },
  listPixCodePayments: async merchant => {
    const { pixCode, txid } = await postResource(merchant, '/pix/codes', {});
    await sendIncomingPix(pixCode);
    return { path: { txid } };
  },
  lookUpBill: async () => ({
    body: { billCode: (await runControl('/bills', { kind: 'due' })).barcode },
  }),
  lookUpP2pRecipients: async () => ({ body: { phoneOrTaxId: (await createMerchant()).taxId } }),
  lookUpPixRecipients: async () => ({ body: { pixKeyOrCode: (await createMerchant()).email } }),
};
