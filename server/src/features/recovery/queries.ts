import type { Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import type { RecoveryRequests, RecoveryStatus } from '../../database/schema.generated';

export type RecoveryRow = Selectable<RecoveryRequests>;
type RecoveryFilter = { merchantId: string; id?: string } | { tokenHash: string };

const OPEN_STATUSES = ['pending', 'approved'] as const;

export async function insertRecovery(database: Database, recovery: RecoveryRow): Promise<void> {
  await database.insertInto('recoveryRequests').values(recovery).execute();
}

/** The merchant's lock orders the request with a concurrent deletion of the account. */
export function lockRecoverableMerchant(
  transaction: DatabaseTransaction,
  { email, taxId }: { email: string; taxId: string },
): Promise<{ merchantId: string; accountId: string } | undefined> {
  return transaction
    .selectFrom('merchants')
    .innerJoin('accounts', 'accounts.merchantId', 'merchants.id')
    .select(['merchantId', 'accounts.id as accountId'])
    .where('email', '=', email)
    .where('taxId', '=', taxId)
    .where('status', '<>', 'deleted')
    .forNoKeyUpdate('merchants')
    .executeTakeFirst();
}

export function findRecovery(
  database: Database,
  filter: RecoveryFilter,
): Promise<RecoveryRow | undefined> {
  return database
    .selectFrom('recoveryRequests')
    .selectAll()
    .where(builder => builder.and(filter))
    .executeTakeFirst();
}

/** Returns the requests that can still replace the merchant's credentials, newest first. */
export function listOpenRecoveries(
  database: Database,
  merchantId: string,
  now: Date,
): Promise<RecoveryRow[]> {
  return database
    .selectFrom('recoveryRequests')
    .selectAll()
    .where('merchantId', '=', merchantId)
    .where('status', 'in', OPEN_STATUSES)
    .where('expiresAt', '>', now)
    .orderBy('id', 'desc')
    .execute();
}

export async function cancelOpenRecoveries(
  database: Database,
  filter: RecoveryFilter,
): Promise<void> {
  await database
    .updateTable('recoveryRequests')
    .set({ status: 'canceled' })
    .where(builder => builder.and(filter))
    .where('status', 'in', OPEN_STATUSES)
    .execute();
}

/** Returns undefined, and changes nothing, unless the request is unexpired and in `fromStatus`. */
export function transitionRecovery(
  database: Database,
  { recoveryId, fromStatus, now }: { recoveryId: string; fromStatus: RecoveryStatus; now: Date },
  changes: { status: RecoveryStatus; expiresAt?: Date },
): Promise<{ merchantId: string } | undefined> {
  return database
    .updateTable('recoveryRequests')
    .set(changes)
    .where('id', '=', recoveryId)
    .where('merchantId', 'is not', null)
    .where('status', '=', fromStatus)
    .where('expiresAt', '>', now)
    .returning('merchantId')
    .$narrowType<{ merchantId: string }>()
    .executeTakeFirst();
}

/** Replaces both credentials, clears the PIN lock and revokes every session of the user. */
export async function resetCredentials(
  transaction: DatabaseTransaction,
  userId: string,
  hashes: { passwordHash: string; pinHash: string },
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ ...hashes, pinFailureCount: 0, pinLockedUntil: null })
    .where('id', '=', userId)
    .execute();
  await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export function deleteExpiredUnmatchedRecoveries(
  database: Database,
  now: Date,
): Promise<{ storagePath: string }[]> {
  return database
    .deleteFrom('recoveryRequests')
    .where('merchantId', 'is', null)
    .where('expiresAt', '<=', now)
    .returning('storagePath')
    .execute();
}
