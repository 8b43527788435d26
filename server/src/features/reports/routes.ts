import { getRequestLanguage } from '../../http/language';
import { downloadSchema } from '../../http/route';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { monthlyReportSchema, reportParamsSchema } from './schemas';
import { exportMonthlyReport, getMonthlyReport } from './service';

export const reportRoutes = [
  defineMerchantRoute({
    operationId: 'getMonthlyReport',
    summary: "Reconcile a month's sales, receivables and balance",
    method: 'get',
    path: '/reports/{month}',
    params: reportParamsSchema,
    response: monthlyReportSchema,
    handleRequest: ({ dependencies, merchant, params }) =>
      getMonthlyReport(dependencies, merchant, params.month),
  }),
  defineMerchantRoute({
    operationId: 'exportMonthlyReport',
    summary: 'Download the monthly report as PDF, in the language of Accept-Language',
    method: 'get',
    path: '/reports/{month}/pdf',
    params: reportParamsSchema,
    response: downloadSchema,
    responseMediaType: 'application/pdf',
    handleRequest: ({ dependencies, merchant, params, request }) =>
      exportMonthlyReport(dependencies, merchant, params.month, getRequestLanguage(request)),
  }),
];
