import { z } from 'zod';
import { DOCUMENT_KINDS } from '../../../../domain/identity';
import { photoFileSchema } from './photo';

const documentKindSchema = z.enum(DOCUMENT_KINDS).meta({ id: 'DocumentKind' });

export const documentUploadSchema = z.object({ kind: documentKindSchema, file: photoFileSchema });
export type DocumentUpload = z.infer<typeof documentUploadSchema>;

export const documentSchema = z
  .object({ id: z.uuid(), kind: documentKindSchema, uploadedAt: z.date() })
  .meta({ id: 'IdentityDocument' });

export const documentListSchema = z
  .object({ items: z.array(documentSchema) })
  .meta({ id: 'IdentityDocumentList' });
