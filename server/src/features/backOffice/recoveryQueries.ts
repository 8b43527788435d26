import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema.generated';
import type { MerchantRow } from '../merchants/queries';
import type { RecoveryRow } from '../recovery/queries';

type MatchedRecovery = RecoveryRow & { merchantId: string };
type QueuedRecovery = RecoveryRow & Pick<MerchantRow, 'legalName' | 'email' | 'taxId'>;

/** The join leaves out the requests that matched no account. */
function selectPendingRecoveries(
  database: Database,
  now: Date,
): SelectQueryBuilder<DB, 'recoveryRequests' | 'merchants', object> {
  return database
    .selectFrom('recoveryRequests')
    .innerJoin('merchants', 'merchants.id', 'recoveryRequests.merchantId')
    .where('recoveryRequests.status', '=', 'pending')
    .where('merchants.status', '<>', 'deleted')
    .where('expiresAt', '>', now);
}

export function listPendingRecoveries(
  database: Database,
  now: Date,
  limit: number,
): Promise<QueuedRecovery[]> {
  return selectPendingRecoveries(database, now)
    .selectAll('recoveryRequests')
    .select(['legalName', 'email', 'taxId'])
    .orderBy('recoveryRequests.id')
    .limit(limit)
    .execute();
}

export async function countPendingRecoveries(database: Database, now: Date): Promise<number> {
  const { rowCount } = await selectPendingRecoveries(database, now)
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

export function findMatchedRecovery(
  database: Database,
  recoveryId: string,
): Promise<MatchedRecovery | undefined> {
  return database
    .selectFrom('recoveryRequests')
    .selectAll()
    .where('id', '=', recoveryId)
    .where('merchantId', 'is not', null)
    .$narrowType<{ merchantId: string }>()
    .executeTakeFirst();
}
