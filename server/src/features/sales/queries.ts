import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import type { Charges, Sales } from '../../database/schema.generated';
import { adjustDailyTotals } from './dailyTotalsQueries';

export type SaleRow = Selectable<Sales>;
export type NewSale = Omit<Insertable<Sales>, 'occurredAt'>;

export async function insertSale(
  transaction: DatabaseTransaction,
  newSale: NewSale,
): Promise<SaleRow> {
  const sale = await transaction
    .insertInto('sales')
    .values(newSale)
    .returningAll()
    .executeTakeFirstOrThrow();
  await adjustDailyTotals(transaction, sale, 1);
  return sale;
}

export function lockSale(transaction: DatabaseTransaction, saleId: string): Promise<SaleRow> {
  return transaction
    .selectFrom('sales')
    .selectAll()
    .where('id', '=', saleId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Changes a sale that the caller has locked. A new status moves it within the daily rollup. */
export async function updateSale(
  transaction: DatabaseTransaction,
  sale: SaleRow,
  changes: Updateable<Sales>,
): Promise<SaleRow> {
  const updatedSale = await transaction
    .updateTable('sales')
    .set(changes)
    .where('id', '=', sale.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (updatedSale.status !== sale.status) {
    await adjustDailyTotals(transaction, sale, -1);
    await adjustDailyTotals(transaction, updatedSale, 1);
  }
  return updatedSale;
}

export function findSale(
  database: Database,
  merchantId: string,
  saleId: string,
): Promise<SaleRow | undefined> {
  return database
    .selectFrom('sales')
    .selectAll()
    .where('id', '=', saleId)
    .where('merchantId', '=', merchantId)
    .executeTakeFirst();
}

export function listCharges(database: Database, saleIds: string[]): Promise<Selectable<Charges>[]> {
  return database
    .selectFrom('charges')
    .selectAll()
    .where(({ eb, fn, val }) => eb('saleId', '=', fn.any(val(saleIds))))
    .execute();
}
