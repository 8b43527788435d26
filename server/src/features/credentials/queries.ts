import type { Database } from '../../database/connection';

export async function findPasswordHash(
  database: Database,
  userId: string,
): Promise<string | undefined> {
  const user = await database
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.passwordHash;
}

interface HashReplacement {
  column: 'passwordHash' | 'pinHash';
  verifiedHash: string | null;
  newHash: string;
}

/** Returns false, and changes nothing, when a concurrent change has replaced `verifiedHash`. */
export async function replaceHash(
  database: Database,
  userId: string,
  { column, verifiedHash, newHash }: HashReplacement,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set(column, newHash)
    .where('id', '=', userId)
    .where(column, '=', verifiedHash)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
