import type { SelectQueryBuilder } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import type { DB } from '../../database/schema.generated';
import { fetchPage, isInPeriod, type Page } from '../../http/pagination';
import type { MovementRow } from '../../ledger/movement';
import type { Movement, MovementListQuery } from './schemas';

function selectMovements(
  database: Database,
  accountId: string,
): SelectQueryBuilder<DB, 'movements', Movement> {
  return database
    .selectFrom('movements')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('settlements')
        .select('saleCount')
        .whereRef('settlements.id', '=', 'movements.settlementId')
        .as('saleCount'),
    )
    .where('accountId', '=', accountId);
}

export function findMovement(
  database: Database,
  accountId: string,
  movementId: string,
): Promise<Movement | undefined> {
  return selectMovements(database, accountId).where('id', '=', movementId).executeTakeFirst();
}

export function lockMovement(
  transaction: DatabaseTransaction,
  movementId: string,
): Promise<MovementRow | undefined> {
  return transaction
    .selectFrom('movements')
    .selectAll()
    .where('id', '=', movementId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function listMovementRows(
  database: Database,
  merchant: { id: string; accountId: string },
  { idempotencyKey, ...filter }: MovementListQuery,
): Promise<Page<Movement>> {
  let query = selectMovements(database, merchant.accountId).where(isInPeriod(filter));
  if (idempotencyKey) {
    const movementId = database
      .selectFrom('idempotencyKeys')
      .select('movementId')
      .where(({ and }) => and({ merchantId: merchant.id, key: idempotencyKey }));
    query = query.where('id', '=', movementId);
  }
  return fetchPage(query, filter);
}
