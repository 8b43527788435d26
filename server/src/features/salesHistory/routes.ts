import { getRequestLanguage } from '../../http/language';
import { resolvePeriod } from '../../http/pagination';
import { downloadSchema } from '../../http/route';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { exportSales } from './exportService';
import {
  saleFilterSchema,
  saleListQuerySchema,
  salePageSchema,
  salesSummarySchema,
  salesTotalsSchema,
  summaryQuerySchema,
} from './schemas';
import { getSalesSummary, getSalesTotals, listSales } from './service';

export const salesHistoryRoutes = [
  defineMerchantRoute({
    operationId: 'listSales',
    summary: 'List sales, newest first, or find the sale of an idempotency key',
    method: 'get',
    path: '/sales',
    query: saleListQuerySchema,
    response: salePageSchema,
    handleRequest: ({ dependencies: { database, clock }, merchant, query }) =>
      listSales(database, merchant.id, resolvePeriod(query, clock)),
  }),
  defineMerchantRoute({
    operationId: 'getSalesTotals',
    summary: "Total a filter's approved and paid sales, or those of the status that it names",
    method: 'get',
    path: '/sales/totals',
    query: saleFilterSchema,
    response: salesTotalsSchema,
    handleRequest: ({ dependencies: { database, clock }, merchant, query }) =>
      getSalesTotals(database, merchant.id, resolvePeriod(query, clock)),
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
  defineMerchantRoute({
    operationId: 'exportSales',
    summary: "Download a filter's sales as CSV, in the language of Accept-Language",
    method: 'get',
    path: '/sales/export',
    query: saleFilterSchema,
    response: downloadSchema,
    responseMediaType: 'text/csv',
    handleRequest: async ({ dependencies: { database, clock }, merchant, query, request }) =>
      exportSales(database, merchant.id, resolvePeriod(query, clock), getRequestLanguage(request)),
  }),
];
