import type { Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import type { Refunds } from '../../database/schema.generated';

export type RefundRow = Selectable<Refunds>;

/** Inserts nothing while the payment has a pending or completed refund. */
export async function insertRefund(
  database: Database,
  refund: Omit<RefundRow, 'status'>,
): Promise<void> {
  await database
    .insertInto('refunds')
    .values({ ...refund, status: 'pending' })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export function findPendingRefund(
  database: Database,
  refundId: string,
): Promise<RefundRow | undefined> {
  return database
    .selectFrom('refunds')
    .selectAll()
    .where('id', '=', refundId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
}

/** Returns false, and changes nothing, when the refund already has a result. */
export async function saveRefundResult(
  transaction: DatabaseTransaction,
  refundId: string,
  status: 'completed' | 'failed',
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('refunds')
    .set({ status })
    .where('id', '=', refundId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function listDueRefundIds(database: Database, now: Date): Promise<string[]> {
  const rows = await database
    .selectFrom('refunds')
    .select('id')
    .where('status', '=', 'pending')
    .where('scheduledFor', '<=', now)
    .execute();
  return rows.map(row => row.id);
}
