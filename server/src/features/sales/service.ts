import { calculateFees } from '../../../../domain/fees';
import type { Database } from '../../database/connection';
import { requireFound } from '../../http/ApiError';
import type { DeclineReason } from '../../processor/cards';
import { listCharges } from '../charges/queries';
import {
  findSale,
  findSaleById,
  listPixReturns,
  lockSale,
  updateSale,
  type SaleRow,
} from './queries';
import type { Sale } from './schemas';

interface Decline {
  declineReason: DeclineReason;
  cardBrand?: string;
  last4?: string;
}

type UnpaidOutcome = { status: 'expired' | 'canceled' } | ({ status: 'declined' } & Decline);

function buildSale(
  row: SaleRow,
  charge: Sale['charge'] = null,
  returnMovementId: string | null = null,
): Sale {
  const { installmentCents, lastInstallmentCents } = calculateFees(row);
  return { ...row, installmentCents, lastInstallmentCents, charge, returnMovementId };
}

/** Adds to each row its installment amounts, its charge and its Pix return. */
export async function loadSaleDetails(database: Database, rows: SaleRow[]): Promise<Sale[]> {
  const saleIds = rows.map(row => row.id);
  const pixSaleIds = rows.filter(row => row.method === 'pix').map(row => row.id);
  const charges = await listCharges(database, saleIds);
  const pixReturns = await listPixReturns(database, pixSaleIds);
  const chargeBySaleId = new Map(charges.map(charge => [charge.saleId, charge]));
  const movementIdBySaleId = new Map(pixReturns.map(row => [row.saleId, row.movementId]));
  return rows.map(row =>
    buildSale(row, chargeBySaleId.get(row.id), movementIdBySaleId.get(row.id)),
  );
}

export async function getSale(
  database: Database,
  merchantId: string,
  saleId: string,
): Promise<Sale> {
  const row = requireFound(await findSale(database, merchantId, saleId), `sale ${saleId}`);
  const [charge] = await listCharges(database, [saleId]);
  const [pixReturn] = row.method === 'pix' ? await listPixReturns(database, [saleId]) : [];
  return buildSale(row, charge, pixReturn?.movementId);
}

export async function getSaleRow(database: Database, saleId: string): Promise<SaleRow> {
  return requireFound(await findSaleById(database, saleId), `sale ${saleId}`);
}

/** Changes nothing when the sale is no longer pending. */
export async function closeUnpaidSale(
  database: Database,
  saleId: string,
  outcome: UnpaidOutcome,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const sale = await lockSale(transaction, saleId);
    if (sale.status === 'pending') {
      await updateSale(transaction, sale, outcome);
    }
  });
}

/** A link stays open after a decline, so that the buyer can try another card. */
export async function declineSale(
  database: Database,
  sale: SaleRow,
  decline: Decline,
): Promise<void> {
  if (sale.method !== 'link') {
    await closeUnpaidSale(database, sale.id, { ...decline, status: 'declined' });
  }
}
