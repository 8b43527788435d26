import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import type { DB, MovementType } from '../../database/schema.generated';
import { fetchPage, isInPeriod, type Page, type PageQuery } from '../../http/pagination';
import type { MovementRow } from '../../ledger/movement';
import {
  directionSchema,
  movementTypeSchema,
  type Movement,
  type MovementFilter,
  type MovementListQuery,
} from './schemas';

/** Followed by the end-to-end ID of a received Pix, it is the `deduplicationKey` of its return. */
export const PIX_RETURN_KEY_PREFIX = 'pixReturn:';

const SALE_COUNT = sql<number | null>`(
  select sale_count from settlements where settlements.id = movements.settlement_id)`;

const RETURN_MOVEMENT_ID = sql<string | null>`(
  select id from movements as returns
  where movements.type = 'pix_in' and returns.account_id = movements.account_id
    and returns.deduplication_key = ${PIX_RETURN_KEY_PREFIX} || movements.end_to_end_id
    and returns.status in ('pending', 'completed'))`;

type MovementQuery = SelectQueryBuilder<DB, 'movements', Movement & MovementRow>;

function selectMovements(database: Database): MovementQuery {
  return database
    .selectFrom('movements')
    .selectAll()
    .select([SALE_COUNT.as('saleCount'), RETURN_MOVEMENT_ID.as('returnMovementId')]);
}

export function findMovement(
  database: Database,
  accountId: string,
  movementId: string,
): Promise<(Movement & MovementRow) | undefined> {
  return selectMovements(database)
    .where('id', '=', movementId)
    .where('accountId', '=', accountId)
    .executeTakeFirst();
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

/** Tells whether a pending or completed movement of the account has `deduplicationKey`. */
export async function hasPaid(
  database: Database,
  accountId: string,
  deduplicationKey: string,
): Promise<boolean> {
  const movement = await database
    .selectFrom('movements')
    .select('id')
    .where(({ and }) => and({ accountId, deduplicationKey }))
    .where('status', 'in', ['pending', 'completed'])
    .executeTakeFirst();
  return movement !== undefined;
}

/**
 * Matches the account's `limit` newest movements that pass the filter and follow `cursor`. It
 * merges one range of the index `movements_statement` for each type and direction, so it reads no
 * row that the filter rejects.
 */
function isAmongNewest(
  accountId: string,
  { type, direction, cursor, limit, ...period }: MovementFilter & PageQuery,
): RawBuilder<boolean> {
  const directions = direction ? [direction] : directionSchema.options;
  return sql`id = any(array(
    select candidates.id
    from unnest(${type ?? movementTypeSchema.options}::movement_type[]) as selected_type,
      unnest(${directions}::text[]) as selected_direction,
      lateral (
        select id, occurred_at from movements
        where account_id = ${accountId} and type = selected_type
          and (amount_cents > 0) = (selected_direction = 'in') and ${isInPeriod(period)}
          and ${cursor ? sql`(occurred_at, id) < (${cursor.occurredAt}, ${cursor.id})` : sql`true`}
        order by occurred_at desc, id desc limit ${limit}
      ) as candidates
    order by candidates.occurred_at desc, candidates.id desc limit ${limit}))`;
}

/** Selects from the account's `limit` newest movements of `type`, newest first. */
export function selectNewestMovements(
  database: Database,
  accountId: string,
  { type, limit }: { type: MovementType; limit: number },
): MovementQuery {
  return selectMovements(database)
    .where(isAmongNewest(accountId, { type: [type], limit }))
    .orderBy(sql`occurred_at desc, id desc`);
}

export function listMovementRows(
  database: Database,
  merchant: { id: string; accountId: string },
  { idempotencyKey, ...filter }: MovementListQuery,
): Promise<Page<Movement>> {
  if (idempotencyKey) {
    const movementId = database
      .selectFrom('idempotencyKeys')
      .select('movementId')
      .where(({ and }) => and({ merchantId: merchant.id, key: idempotencyKey }));
    return fetchPage(selectMovements(database).where('id', '=', movementId), filter);
  }
  // The extra row tells `fetchPage` that another page follows.
  const isOnPage = isAmongNewest(merchant.accountId, { ...filter, limit: filter.limit + 1 });
  return fetchPage(selectMovements(database).where(isOnPage), filter);
}
