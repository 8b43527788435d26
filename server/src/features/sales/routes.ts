import { defineMerchantRoute } from '../auth/merchantRoute';
import { saleParamsSchema, saleSchema } from './schemas';
import { getSale } from './service';

export const saleRoutes = [
  defineMerchantRoute({
    operationId: 'getSale',
    summary: 'Get a sale',
    method: 'get',
    path: '/sales/{saleId}',
    params: saleParamsSchema,
    response: saleSchema,
    handleRequest: ({ dependencies, merchant, params }) =>
      getSale(dependencies.database, merchant.id, params.saleId),
  }),
];
