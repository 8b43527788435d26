import type { Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import type { CardAuthorizations } from '../../database/schema.generated';
import type { AuthorizationResult } from '../../processor/cards';

export type AuthorizationRow = Selectable<CardAuthorizations>;

/** Violates `card_authorizations_one_per_sale` while the sale has a pending or approved one. */
export async function insertAuthorization(
  transaction: DatabaseTransaction,
  authorization: Pick<AuthorizationRow, 'id' | 'saleId' | 'createdAt'>,
): Promise<void> {
  await transaction
    .insertInto('cardAuthorizations')
    .values({ ...authorization, status: 'pending' })
    .execute();
}

export function findPendingAuthorization(
  database: Database,
  authorizationId: string,
): Promise<AuthorizationRow | undefined> {
  return database
    .selectFrom('cardAuthorizations')
    .selectAll()
    .where('id', '=', authorizationId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
}

/** Lists the latest `limit` authorizations of a sale, newest first. */
export function listLatestAuthorizations(
  database: Database,
  saleId: string,
  limit: number,
): Promise<AuthorizationRow[]> {
  return database
    .selectFrom('cardAuthorizations')
    .selectAll()
    .where('saleId', '=', saleId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

/** Changes nothing when the authorization already has a result. */
export async function saveAuthorizationResult(
  database: Database,
  authorizationId: string,
  result: AuthorizationResult,
): Promise<void> {
  await database
    .updateTable('cardAuthorizations')
    .set({
      status: result.status,
      declineReason: result.status === 'declined' ? result.declineReason : null,
    })
    .where('id', '=', authorizationId)
    .where('status', '=', 'pending')
    .execute();
}

export async function listPendingAuthorizationIds(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('cardAuthorizations')
    .select('id')
    .where('status', '=', 'pending')
    .execute();
  return rows.map(row => row.id);
}
