import { defineMerchantRoute } from '../auth/merchantRoute';
import { parsePhotoUpload, PHOTO_ERROR_CODES } from './photo';
import { listDocuments } from './queries';
import { documentListSchema, documentSchema, documentUploadSchema } from './schemas';
import { saveDocument } from './service';

export const documentRoutes = [
  defineMerchantRoute({
    operationId: 'uploadDocument',
    summary: 'Add or replace a photo of a draft or rejected application',
    method: 'post',
    path: '/documents',
    body: documentUploadSchema,
    multipartParser: parsePhotoUpload,
    successStatus: 201,
    response: documentSchema,
    errorCodes: [...PHOTO_ERROR_CODES, 'application_not_editable', 'rate_limited'],
    handleRequest: ({ dependencies, merchant, body }) =>
      saveDocument(dependencies, merchant.id, body),
  }),
  defineMerchantRoute({
    operationId: 'listDocuments',
    summary: 'List the uploaded photos, without their content',
    method: 'get',
    path: '/documents',
    response: documentListSchema,
    handleRequest: async ({ dependencies, merchant }) => ({
      items: await listDocuments(dependencies.database, merchant.id),
    }),
  }),
];
