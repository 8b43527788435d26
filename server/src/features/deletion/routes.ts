import { z } from 'zod';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { PIN_ERROR_CODES, pinRequestSchema } from '../pin/schemas';
import { listDeletionObstacles } from './queries';
import { deletionObstacleListSchema } from './schemas';
import { deleteAccount } from './service';

export const deletionRoutes = [
  defineMerchantRoute({
    operationId: 'listDeletionObstacles',
    summary: 'List what currently prevents the deletion of the account',
    method: 'get',
    path: '/me/deletion-obstacles',
    response: deletionObstacleListSchema,
    handleRequest: async ({ dependencies, merchant }) => ({
      items: await listDeletionObstacles(dependencies.database, merchant),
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
];
