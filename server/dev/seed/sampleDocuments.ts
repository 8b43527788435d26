import { readFile } from 'node:fs/promises';
import { DOCUMENT_KINDS } from '../../../domain/identity';
import { createId } from '../../src/database/ids';
import type { DocumentKind } from '../../src/database/schema.generated';
import type { Dependencies } from '../../src/dependencies';
import { requestRecovery } from '../../src/features/recovery/service';

/** Returns a JPEG drawing of a fictitious person or ID. */
export function readSamplePhoto(name: DocumentKind | 'selfie_with_id'): Promise<Buffer> {
  return readFile(new URL(`photos/${name}.jpg`, import.meta.url));
}

export async function addSampleDocuments(
  { database, documentStore, clock }: Dependencies,
  merchantId: string,
): Promise<void> {
  for (const kind of DOCUMENT_KINDS) {
    const id = createId();
    const storagePath = `${id}.jpg`;
    await documentStore.saveFile(storagePath, await readSamplePhoto(kind));
    await database
      .insertInto('documents')
      .values({ id, merchantId, kind, storagePath, uploadedAt: clock.now() })
      .execute();
  }
}

export async function createSampleRecovery(
  dependencies: Dependencies,
  { email, taxId }: { email: string; taxId: string },
): Promise<{ secret: string }> {
  const file = await readSamplePhoto('selfie_with_id');
  return requestRecovery(dependencies, { email, taxId, deviceName: 'Galaxy A35', file });
}
