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

/** Returns false, and changes nothing, when the authorization already has a result. */
export async function saveAuthorizationResult(
  transaction: DatabaseTransaction,
  authorizationId: string,
  result: AuthorizationResult,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('cardAuthorizations')
    .set({
      status: result.status,
      declineReason: result.status === 'declined' ? result.declineReason : null,
    })
    .where('id', '=', authorizationId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function listPendingAuthorizationIds(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('cardAuthorizations')
    .select('id')
    .where('status', '=', 'pending')
    .execute();
  return rows.map(row => row.id);
}
