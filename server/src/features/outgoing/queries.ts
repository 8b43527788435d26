import type { Database } from '../../database/connection';
import type { MovementRow } from '../../ledger/movement';

/** A pending movement to another bank that is not, or no longer, scheduled. */
export type Payout = MovementRow & { merchantId: string };

export function findPendingPayout(
  database: Database,
  movementId: string,
): Promise<Payout | undefined> {
  return database
    .selectFrom('movements')
    .innerJoin('accounts', 'accounts.id', 'movements.accountId')
    .selectAll('movements')
    .select('accounts.merchantId')
    .where('movements.id', '=', movementId)
    .where('status', '=', 'pending')
    .where('scheduledFor', 'is', null)
    .executeTakeFirst();
}

export async function listPendingPayoutIds(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('movements')
    .select('id')
    .where('status', '=', 'pending')
    .where('scheduledFor', 'is', null)
    .execute();
  return rows.map(row => row.id);
}
