import { z } from 'zod';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { PIN_ERROR_CODES, pinRequestSchema } from '../pin/schemas';
import { listDeletionBlockers } from './queries';
import { applicationDeletionRequestSchema, deletionBlockerListSchema } from './schemas';
import { deleteAccount, deleteApplication } from './service';

export const deletionRoutes = [
  defineMerchantRoute({
    operationId: 'listDeletionBlockers',
    summary: 'List what currently prevents the deletion of the account',
    method: 'get',
    path: '/me/deletion-blockers',
    response: deletionBlockerListSchema,
    handleRequest: async ({ dependencies, merchant }) => ({
      items: await listDeletionBlockers(dependencies.database, merchant),
    }),
  }),
  defineMerchantRoute({
    operationId: 'deleteAccount',
    summary: 'Delete the account. Financial records are retained',
    method: 'delete',
    path: '/me',
    body: pinRequestSchema,
    successStatus: 204,
    response: z.void(),
    errorCodes: [...PIN_ERROR_CODES, 'merchant_not_active', 'deletion_refused'],
    handleRequest: ({ dependencies, merchant, body }) =>
      deleteAccount(dependencies, merchant, body.pin),
  }),
  defineMerchantRoute({
    operationId: 'deleteApplication',
    summary: 'Delete an account that was never approved, with its photos and contact details',
    method: 'delete',
    path: '/application',
    body: applicationDeletionRequestSchema,
    successStatus: 204,
    response: z.void(),
    errorCodes: ['wrong_password', 'rate_limited', 'deletion_refused'],
    handleRequest: ({ dependencies, merchant, body }) =>
      deleteApplication(dependencies, merchant, body.password),
  }),
];
