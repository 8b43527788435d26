import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Lookups } from '../../database/schema.generated';

export type LookupRow = Selectable<Lookups>;

export async function insertLookup(database: Database, lookup: LookupRow): Promise<void> {
  await database.insertInto('lookups').values(lookup).execute();
}

export function findLookup(
  database: Database,
  merchantId: string,
  lookupId: string,
): Promise<LookupRow | undefined> {
  return database
    .selectFrom('lookups')
    .selectAll()
    .where('id', '=', lookupId)
    .where('merchantId', '=', merchantId)
    .executeTakeFirst();
}

export async function deleteLookupsExpiredBefore(database: Database, time: Date): Promise<void> {
  await database.deleteFrom('lookups').where('expiresAt', '<', time).execute();
}
