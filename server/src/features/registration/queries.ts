import type { Database } from '../../database/connection';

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
