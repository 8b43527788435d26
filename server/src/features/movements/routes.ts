import { getRequestLanguage } from '../../http/language';
import { resolvePeriod } from '../../http/pagination';
import { downloadSchema } from '../../http/route';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { exportStatement } from './exportService';
import {
  movementFilterSchema,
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
      listMovements(dependencies.database, merchant, resolvePeriod(query, dependencies.clock)),
  }),
  defineMerchantRoute({
    operationId: 'exportMovements',
    summary: 'Stream the whole filtered statement as CSV, in the language of Accept-Language',
    method: 'get',
    path: '/movements/export',
    query: movementFilterSchema,
    response: downloadSchema,
    responseMediaType: 'text/csv',
    handleRequest: async ({ dependencies, merchant, query, request }) =>
      exportStatement(dependencies.database, merchant, {
        filter: resolvePeriod(query, dependencies.clock),
        language: getRequestLanguage(request),
      }),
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
