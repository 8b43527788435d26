import { defineMerchantRoute } from '../auth/merchantRoute';
import {
  saleListQuerySchema,
  salePageSchema,
  salesSummarySchema,
  summaryQuerySchema,
} from './schemas';
import { getSalesSummary, listSales } from './service';

export const salesHistoryRoutes = [
  defineMerchantRoute({
    operationId: 'listSales',
    summary: 'List sales, newest first, or find the sale of an idempotency key',
    method: 'get',
    path: '/sales',
    query: saleListQuerySchema,
    response: salePageSchema,
    handleRequest: ({ dependencies, merchant, query }) =>
      listSales(dependencies.database, merchant.id, query),
  }),
  defineMerchantRoute({
    operationId: 'getSalesSummary',
    summary: 'Total the approved and paid sales of a period, by interval and by method',
    method: 'get',
    path: '/sales/summary',
    query: summaryQuerySchema,
    response: salesSummarySchema,
    handleRequest: ({ dependencies, merchant, query }) =>
      getSalesSummary(dependencies.database, merchant.id, query),
  }),
];
