import type { Insertable } from 'kysely';
import type { Pool } from 'pg';
import type { Database, DatabaseTransaction } from '../../database/connection';
import type { MerchantStatus, Sessions } from '../../database/schema.generated';
import { queryRow } from '../../database/statements';

/** The caller of an authenticated route. */
export interface SessionMerchant {
  id: string;
  userId: string;
  accountId: string;
  sessionId: string;
  status: MerchantStatus;
  legalName: string;
  taxId: string;
  pinHash: string | null;
}

export function findSessionMerchant(
  pool: Pool,
  tokenHash: string,
  now: Date,
): Promise<SessionMerchant | undefined> {
  return queryRow(pool, {
    name: 'findSessionMerchant',
    text: `
      select merchants.id, users.id as "userId", accounts.id as "accountId",
        sessions.id as "sessionId", status, legal_name as "legalName", tax_id as "taxId",
        pin_hash as "pinHash"
      from sessions
        join users on users.id = sessions.user_id
        join merchants on merchants.user_id = users.id
        join accounts on accounts.merchant_id = merchants.id
      where token_hash = $1 and expires_at > $2`,
    values: [tokenHash, now],
  });
}

export async function isDeletedAccountToken(
  database: Database,
  tokenHash: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('deletedAccountTokens')
    .select('tokenHash')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return row !== undefined;
}

export function findCredentials(
  database: Database,
  email: string,
): Promise<{ userId: string; passwordHash: string } | undefined> {
  return database
    .selectFrom('merchants')
    .innerJoin('users', 'users.id', 'merchants.userId')
    .select(['users.id as userId', 'passwordHash'])
    .where('email', '=', email)
    .where('status', '<>', 'deleted')
    .executeTakeFirst();
}

/** Keeps the password from changing until the transaction ends. False if it already has. */
export async function lockCredentials(
  transaction: DatabaseTransaction,
  { userId, passwordHash }: { userId: string; passwordHash: string },
): Promise<boolean> {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('passwordHash', '=', passwordHash)
    .forShare()
    .executeTakeFirst();
  return user !== undefined;
}

export async function insertSession(
  database: Database,
  session: Insertable<Sessions>,
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('deletedAccountTokens').where('expiresAt', '<=', now).execute();
}
