import { sql, type Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import type { MerchantStatus, PixKeys } from '../../database/schema.generated';
import type { PixKey } from '../../formats/pixKey';

export type PixKeyRow = Selectable<PixKeys>;

interface KeyHolder {
  merchantId: string;
  accountId: string;
  legalName: string;
  taxId: string;
  status: MerchantStatus;
}

/** Returns the Tilim account that has confirmed `pixKey`. */
export function findKeyHolder(database: Database, pixKey: PixKey): Promise<KeyHolder | undefined> {
  return database
    .selectFrom('pixKeys')
    .innerJoin('accounts', 'accounts.id', 'pixKeys.accountId')
    .innerJoin('merchants', 'merchants.id', 'accounts.merchantId')
    .select(['merchantId', 'accountId', 'legalName', 'taxId', 'status'])
    .where('value', '=', pixKey.value)
    .where('confirmedAt', 'is not', null)
    .executeTakeFirst();
}

/** Returns the account's keys, oldest first. */
export function listPixKeyRows(database: Database, accountId: string): Promise<PixKeyRow[]> {
  return database
    .selectFrom('pixKeys')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('id')
    .execute();
}

/** Saves `pixKey` in place of any row of the account with the same value. */
export async function upsertPixKey(
  transaction: DatabaseTransaction,
  pixKey: PixKeyRow,
): Promise<void> {
  await transaction
    .insertInto('pixKeys')
    .values(pixKey)
    .onConflict(conflict => conflict.constraint('pix_keys_unique_per_account').doUpdateSet(pixKey))
    .execute();
}

export function setPixKeyConfirmed(
  database: Database,
  pixKeyId: string,
  confirmedAt: Date,
): Promise<PixKeyRow | undefined> {
  return database
    .updateTable('pixKeys')
    .set({ confirmedAt })
    .where('id', '=', pixKeyId)
    .returningAll()
    .executeTakeFirst();
}

/**
 * Deletes the account's keys, or only `pixKeyId`, and returns their number. A job then removes
 * them from the processor's directory, so this can run inside a transaction.
 */
export async function removePixKeys(
  database: Database,
  accountId: string,
  pixKeyId?: string,
): Promise<number> {
  const { numAffectedRows } = await sql`
    with deleted_keys as (
      delete from pix_keys
      where account_id = ${accountId} and ${pixKeyId ? sql`id = ${pixKeyId}` : sql`true`}
      returning id
    )
    insert into pix_key_removals select id from deleted_keys`.execute(database);
  return Number(numAffectedRows);
}

export async function listRemovedPixKeyIds(database: Database): Promise<string[]> {
  const removals = await database.selectFrom('pixKeyRemovals').select('pixKeyId').execute();
  return removals.map(removal => removal.pixKeyId);
}

export async function deletePixKeyRemoval(database: Database, pixKeyId: string): Promise<void> {
  await database.deleteFrom('pixKeyRemovals').where('pixKeyId', '=', pixKeyId).execute();
}
