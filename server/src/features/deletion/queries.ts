import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import type { MerchantIds } from '../merchants/queries';
import type { Address } from '../merchants/schemas';
import type { DeletionBlocker } from './schemas';

const EMPTY_ADDRESS: Address = {
  postalCode: '',
  street: '',
  number: '',
  district: '',
  city: '',
  state: '',
};

/** One statement has one snapshot, so money that moves between two blockers is seen in one. */
export async function listDeletionBlockers(
  database: Database,
  { id, accountId }: MerchantIds,
): Promise<DeletionBlocker[]> {
  const { rows } = await sql<DeletionBlocker>`
    select type, count, amount_cents::bigint from (
      select 1 as ordinal, 'balance' as type, 1 as count, balance_cents as amount_cents
      from accounts where id = ${accountId}
      union all
      select 2, 'pending_movement', count(*), sum(abs(amount_cents))
      from movements where account_id = ${accountId} and status = 'pending'
      union all
      select 3, 'unsettled_sale', count(*), sum(net_cents) from sales
      where merchant_id = ${id} and settlement_id is null and status in ('approved', 'paid')
      union all
      select 4, 'open_charge', count(*), sum(buyer_total_cents)
      from sales where merchant_id = ${id} and status = 'pending'
    ) as blockers
    where amount_cents > 0
    order by ordinal`.execute(database);
  return rows;
}

export async function lockAccount(
  transaction: DatabaseTransaction,
  accountId: string,
): Promise<void> {
  await transaction
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .execute();
}

/** Removes the credentials and, with them, the sessions. Financial records are retained. */
export async function closeMerchant(
  transaction: DatabaseTransaction,
  { id, accountId, userId }: MerchantIds,
  closedAt: Date,
): Promise<void> {
  await transaction.updateTable('accounts').set({ closedAt }).where('id', '=', accountId).execute();
  await transaction
    .updateTable('merchants')
    .set({ status: 'deleted' })
    .where('id', '=', id)
    .execute();
  await transaction
    .insertInto('deletedAccountTokens')
    .columns(['tokenHash', 'expiresAt'])
    .expression(
      transaction
        .selectFrom('sessions')
        .select(['tokenHash', 'expiresAt'])
        .where('userId', '=', userId),
    )
    .execute();
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}

/** Keeps the identity, which the audit log's decisions refer to. */
export async function eraseContactDetails(
  transaction: DatabaseTransaction,
  merchantId: string,
): Promise<void> {
  await transaction
    .updateTable('merchants')
    .set({ tradeName: null, phone: '', email: '', address: EMPTY_ADDRESS })
    .where('id', '=', merchantId)
    .execute();
}

/** Returns the storage paths of the merchant's ID photos and recovery selfies. */
export async function removePhotoRecords(
  transaction: DatabaseTransaction,
  merchantId: string,
): Promise<string[]> {
  const documents = await transaction
    .deleteFrom('documents')
    .where('merchantId', '=', merchantId)
    .returning('storagePath')
    .execute();
  // The rows stay as unmatched requests: an early `expired` would show that the account existed.
  const recoveries = await transaction
    .updateTable('recoveryRequests')
    .set({ merchantId: null, status: 'canceled' })
    .where('merchantId', '=', merchantId)
    .returning('storagePath')
    .execute();
  return [...documents, ...recoveries].map(({ storagePath }) => storagePath);
}
