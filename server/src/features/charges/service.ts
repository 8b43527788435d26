import { executeStatement } from '../../database/statements';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { SessionMerchant } from '../auth/queries';
import { parseTypedCard } from '../authorizations/typedCard';
import { buildKeyInsert, type KeyClaim } from '../idempotency/queries';
import { runIdempotently } from '../idempotency/service';
import { lockMerchant } from '../merchants/queries';
import { requireActiveMerchant } from '../merchants/service';
import { insertSale, type NewSale } from '../sales/queries';
import type { Sale } from '../sales/schemas';
import { getSale } from '../sales/service';
import { getPaymentSettings, listFeeRates } from '../settings/queries';
import { createCardCollection } from './cardCollection';
import {
  createLinkCollection,
  createMachineCollection,
  createPixCollection,
  createSlipCollection,
} from './chargeCollections';
import type { Collection } from './collection';
import { priceSale, validateSale } from './pricingService';
import type { ChargeRequest } from './schemas';

async function prepareSale(
  { database, clock }: Dependencies,
  merchantId: string,
  request: ChargeRequest,
): Promise<NewSale> {
  const terms = { ...request, merchantId, createdAt: clock.now() };
  const sale = priceSale(await listFeeRates(database), terms);
  validateSale(sale, await getPaymentSettings(database, merchantId));
  if (sale.buyerTotalCents !== request.expectedBuyerTotalCents) {
    throw new ApiError(
      'buyer_total_changed',
      `buyerTotalCents is ${sale.buyerTotalCents}, expected ${request.expectedBuyerTotalCents}`,
    );
  }
  return sale;
}

function createCollection(dependencies: Dependencies, request: ChargeRequest): Collection {
  switch (request.method) {
    case 'tap':
      return createCardCollection(dependencies, { entryMode: 'contactless', ...request.card });
    case 'typed':
      return createCardCollection(
        dependencies,
        parseTypedCard(request.card, dependencies.clock.now()),
      );
    case 'machine':
      return createMachineCollection(dependencies, request.cardMachineId);
    case 'link':
      return createLinkCollection(dependencies, request.expiresInDays);
    case 'slip':
      return createSlipCollection(dependencies, request);
    case 'pix':
      return createPixCollection(dependencies);
  }
}

async function openSale(
  dependencies: Dependencies,
  claim: KeyClaim,
  request: ChargeRequest,
): Promise<Sale> {
  const { database } = dependencies;
  const newSale = await prepareSale(dependencies, claim.merchantId, request);
  const collection = createCollection(dependencies, request);
  const sale = await database.transaction().execute(async transaction => {
    await executeStatement(transaction, buildKeyInsert(claim, { saleId: newSale.id }));
    // The lock keeps a concurrent account deletion from missing this sale.
    requireActiveMerchant(await lockMerchant(transaction, claim.merchantId));
    const insertedSale = await insertSale(transaction, newSale);
    await collection.saveRecords(transaction, insertedSale);
    return insertedSale;
  });
  await collection.submitToProcessor(sale);
  return getSale(database, claim.merchantId, sale.id);
}

export function createCharge(
  dependencies: Dependencies,
  merchant: Pick<SessionMerchant, 'id' | 'status'>,
  request: ChargeRequest,
): Promise<Sale> {
  return runIdempotently(dependencies, {
    merchantId: merchant.id,
    idempotencyKey: request.idempotencyKey,
    requestIdentity: { ...request, card: undefined },
    loadResult: saleId => getSale(dependencies.database, merchant.id, saleId),
    createResult: claim => {
      requireActiveMerchant(merchant);
      return openSale(dependencies, claim, request);
    },
  });
}
