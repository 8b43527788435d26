import { createId } from '../../database/ids';
import type { Dependencies } from '../../dependencies';
import { consumeAttempt, type RateLimit } from '../../http/rateLimit';
import { lockEditableApplication } from '../registration/service';
import { storePhoto } from './photo';
import { replaceDocument, type DocumentRow } from './queries';
import type { DocumentUpload } from './schemas';

const UPLOAD_RATE_LIMIT: RateLimit = {
  name: 'uploadDocument',
  maxAttempts: 40,
  windowSeconds: 3600,
};

export async function saveDocument(
  { pool, database, documentStore, clock }: Dependencies,
  merchantId: string,
  { kind, file }: DocumentUpload,
): Promise<Omit<DocumentRow, 'storagePath'>> {
  await consumeAttempt(pool, UPLOAD_RATE_LIMIT, merchantId);
  const document = { id: createId(), merchantId, kind, uploadedAt: clock.now() };
  const replacedPath = await storePhoto(documentStore, file, storagePath =>
    database.transaction().execute(async transaction => {
      await lockEditableApplication(transaction, merchantId);
      return replaceDocument(transaction, { ...document, storagePath });
    }),
  );
  if (replacedPath) {
    await documentStore.deleteFile(replacedPath);
  }
  return document;
}
