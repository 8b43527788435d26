import type { Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import type { Merchants } from '../../database/schema.generated';

/** Mirrors the index `merchants_tax_id_unique`, which decides at submission. */
export async function isTaxIdReserved(database: Database, taxId: string): Promise<boolean> {
  const holder = await database
    .selectFrom('merchants')
    .select('id')
    .where('taxId', '=', taxId)
    .where('status', 'in', ['pending_review', 'active', 'blocked'])
    .executeTakeFirst();
  return holder !== undefined;
}

export async function updateMerchant(
  transaction: DatabaseTransaction,
  merchantId: string,
  changes: Updateable<Merchants>,
): Promise<void> {
  await transaction.updateTable('merchants').set(changes).where('id', '=', merchantId).execute();
}
