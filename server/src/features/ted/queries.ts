import type { Database, DatabaseTransaction } from '../../database/connection';

export interface ScheduledTed {
  movementId: string;
  merchantId: string;
}

export function listDueTeds(database: Database, now: Date): Promise<ScheduledTed[]> {
  return database
    .selectFrom('movements')
    .innerJoin('accounts', 'accounts.id', 'movements.accountId')
    .select(['movements.id as movementId', 'merchantId'])
    .where('status', '=', 'pending')
    .where('scheduledFor', '<=', now)
    .orderBy('movements.id')
    .execute();
}

export async function setScheduledTime(
  transaction: DatabaseTransaction,
  movementId: string,
  scheduledFor: Date | null,
): Promise<void> {
  await transaction
    .updateTable('movements')
    .set({ scheduledFor })
    .where('id', '=', movementId)
    .execute();
}
