import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import type { Sales } from '../../database/schema.generated';
import { PIX_RETURN_KEY_PREFIX } from '../movements/queries';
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

/** Locks the sale's merchant first, so that two of its sales cannot deadlock on the daily rollup. */
export async function lockSale(transaction: DatabaseTransaction, saleId: string): Promise<SaleRow> {
  await transaction
    .selectFrom('merchants')
    .select('id')
    .where('id', '=', transaction.selectFrom('sales').select('merchantId').where('id', '=', saleId))
    .forNoKeyUpdate()
    .execute();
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

/** For webhooks and jobs, which act for no merchant. */
export function findSaleById(database: Database, saleId: string): Promise<SaleRow | undefined> {
  return database.selectFrom('sales').selectAll().where('id', '=', saleId).executeTakeFirst();
}

/** Lists the pending or completed movements that return the Pix sales `saleIds`. */
export function listPixReturns(
  database: Database,
  saleIds: string[],
): Promise<{ saleId: string; movementId: string }[]> {
  return database
    .selectFrom('sales')
    .innerJoin('accounts', 'accounts.merchantId', 'sales.merchantId')
    .innerJoin('movements', 'movements.accountId', 'accounts.id')
    .select(['sales.id as saleId', 'movements.id as movementId'])
    .where(({ eb, fn, val }) => eb('sales.id', '=', fn.any(val(saleIds))))
    .where(
      'movements.deduplicationKey',
      '=',
      sql<string>`${PIX_RETURN_KEY_PREFIX} || sales.processor_ref`,
    )
    .where('movements.status', 'in', ['pending', 'completed'])
    .execute();
}

/** Returns whether `paymentId` is recorded on a sale, or is being returned or was returned. */
export async function isPaymentKnown(database: Database, paymentId: string): Promise<boolean> {
  const refunds = database
    .selectFrom('refunds')
    .select('id')
    .where('paymentId', '=', paymentId)
    .where('status', '<>', 'failed');
  const rows = await database
    .selectFrom('sales')
    .select('id')
    .where('processorRef', '=', paymentId)
    .unionAll(refunds)
    .execute();
  return rows.length > 0;
}
