import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import { createId } from '../../database/ids';
import type { Merchants } from '../../database/schema.generated';
import { insertAccount } from '../accounts/queries';

export type MerchantRow = Selectable<Merchants>;
type NewMerchant = Omit<Insertable<Merchants>, 'id' | 'userId'> & { passwordHash: string };

export interface MerchantIds {
  id: string;
  userId: string;
  accountId: string;
}

/** Saves a merchant with its credentials, default payment settings and an empty account. */
export async function insertMerchant(
  transaction: DatabaseTransaction,
  { passwordHash, ...merchant }: NewMerchant,
): Promise<MerchantIds> {
  const id = createId();
  const userId = createId();
  await transaction.insertInto('users').values({ id: userId, passwordHash }).execute();
  await transaction
    .insertInto('merchants')
    .values({ ...merchant, id, userId })
    .execute();
  await transaction.insertInto('paymentSettings').values({ merchantId: id }).execute();
  return { id, userId, accountId: await insertAccount(transaction, id) };
}

export function getMerchant(database: Database, merchantId: string): Promise<MerchantRow> {
  return database
    .selectFrom('merchants')
    .selectAll()
    .where('id', '=', merchantId)
    .executeTakeFirstOrThrow();
}

export async function updateMerchant(
  transaction: DatabaseTransaction,
  merchantId: string,
  changes: Updateable<Merchants>,
): Promise<void> {
  await transaction.updateTable('merchants').set(changes).where('id', '=', merchantId).execute();
}

/** Lock the merchant before any of its sales, and those before its account. */
export function lockMerchant(
  transaction: DatabaseTransaction,
  merchantId: string,
): Promise<MerchantRow> {
  return transaction
    .selectFrom('merchants')
    .selectAll()
    .where('id', '=', merchantId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
