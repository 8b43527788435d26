import { defineMerchantRoute } from '../auth/merchantRoute';
import {
  movementListQuerySchema,
  movementPageSchema,
  movementParamsSchema,
  movementSchema,
} from './schemas';
import { getMovement, listMovements } from './service';

export const movementRoutes = [
  defineMerchantRoute({
    operationId: 'listMovements',
    summary: 'List the statement, newest first, or find the movement of an idempotency key',
    method: 'get',
    path: '/movements',
    query: movementListQuerySchema,
    response: movementPageSchema,
    handleRequest: ({ dependencies, merchant, query }) =>
      listMovements(dependencies.database, merchant, query),
  }),
  defineMerchantRoute({
    operationId: 'getMovement',
    summary: 'Get a movement',
    method: 'get',
    path: '/movements/{movementId}',
    params: movementParamsSchema,
    response: movementSchema,
    handleRequest: ({ dependencies, merchant, params }) =>
      getMovement(dependencies.database, merchant.accountId, params.movementId),
  }),
];
