import type { Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import type { Documents } from '../../database/schema.generated';

export type DocumentRow = Selectable<Documents>;

/** Returns the merchant's current photos in the order ID front, ID back, selfie. */
export function listDocuments(database: Database, merchantId: string): Promise<DocumentRow[]> {
  return database
    .selectFrom('documents')
    .selectAll()
    .where('merchantId', '=', merchantId)
    .orderBy('kind')
    .execute();
}

/** Returns the storage path of the document that `document` replaces, if any. */
export async function replaceDocument(
  transaction: DatabaseTransaction,
  document: DocumentRow,
): Promise<string | undefined> {
  const previousDocument = await transaction
    .deleteFrom('documents')
    .where('merchantId', '=', document.merchantId)
    .where('kind', '=', document.kind)
    .returning('storagePath')
    .executeTakeFirst();
  await transaction.insertInto('documents').values(document).execute();
  return previousDocument?.storagePath;
}
