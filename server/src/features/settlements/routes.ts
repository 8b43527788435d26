import { pageQuerySchema } from '../../http/pagination';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { listDailySettlements } from './historyQueries';
import {
  getReceivables,
  getSettlement,
  listReceivableSales,
  listSettlementSales,
} from './historyService';
import {
  receivableParamsSchema,
  receivablesSchema,
  settlementDetailSchema,
  settlementPageSchema,
  settlementParamsSchema,
  settlementSalePageSchema,
} from './schemas';

export const settlementRoutes = [
  defineMerchantRoute({
    operationId: 'getReceivables',
    summary: 'Total the unsettled sales, by their settlement date',
    method: 'get',
    path: '/receivables',
    response: receivablesSchema,
    handleRequest: ({ dependencies, merchant }) =>
      getReceivables(dependencies.database, merchant.id),
  }),
  defineMerchantRoute({
    operationId: 'listReceivableSales',
    summary: 'List the unsettled sales that are due on a date, newest first',
    method: 'get',
    path: '/receivables/{settlementDate}/sales',
    params: receivableParamsSchema,
    query: pageQuerySchema,
    response: settlementSalePageSchema,
    handleRequest: ({ dependencies, merchant, params, query }) =>
      listReceivableSales(dependencies.database, { merchantId: merchant.id, ...params }, query),
  }),
  defineMerchantRoute({
    operationId: 'listSettlements',
    summary: 'List the daily settlements, newest first, without those of single Pix sales',
    method: 'get',
    path: '/settlements',
    query: pageQuerySchema,
    response: settlementPageSchema,
    handleRequest: ({ dependencies, merchant, query }) =>
      listDailySettlements(dependencies.database, merchant.id, query),
  }),
  defineMerchantRoute({
    operationId: 'getSettlement',
    summary: 'Get a settlement and the IDs of its movements',
    method: 'get',
    path: '/settlements/{settlementId}',
    params: settlementParamsSchema,
    response: settlementDetailSchema,
    handleRequest: ({ dependencies, merchant, params }) =>
      getSettlement(dependencies.database, merchant.id, params.settlementId),
  }),
  defineMerchantRoute({
    operationId: 'listSettlementSales',
    summary: 'List the sales of a settlement, newest first',
    method: 'get',
    path: '/settlements/{settlementId}/sales',
    params: settlementParamsSchema,
    query: pageQuerySchema,
    response: settlementSalePageSchema,
    handleRequest: ({ dependencies, merchant, params, query }) =>
      listSettlementSales(dependencies.database, { merchantId: merchant.id, ...params }, query),
  }),
];
