import { calculateFees } from '../../../../domain/fees';
import type { Database } from '../../database/connection';
import { requireFound } from '../../http/ApiError';
import { findSale, listCharges, type SaleRow } from './queries';
import type { Sale } from './schemas';

function buildSale(row: SaleRow, charge: Sale['charge'] = null): Sale {
  const { installmentCents, lastInstallmentCents } = calculateFees(row);
  return { ...row, installmentCents, lastInstallmentCents, charge };
}

/** Adds to each row its installment amounts and its charge. */
export async function loadSaleDetails(database: Database, rows: SaleRow[]): Promise<Sale[]> {
  const charges = await listCharges(
    database,
    rows.map(row => row.id),
  );
  const chargeBySaleId = new Map(charges.map(charge => [charge.saleId, charge]));
  return rows.map(row => buildSale(row, chargeBySaleId.get(row.id)));
}

export async function getSale(
  database: Database,
  merchantId: string,
  saleId: string,
): Promise<Sale> {
  const row = requireFound(await findSale(database, merchantId, saleId), `sale ${saleId}`);
  const [charge] = await listCharges(database, [saleId]);
  return buildSale(row, charge);
}
