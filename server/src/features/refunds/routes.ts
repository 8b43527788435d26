import { defineMerchantRoute } from '../auth/merchantRoute';
import { IDEMPOTENCY_ERROR_CODES } from '../idempotency/service';
import { confirmationSchema } from '../outgoing/schemas';
import { PIN_ERROR_CODES } from '../pin/schemas';
import { saleParamsSchema, saleSchema } from '../sales/schemas';
import { refundSale } from './service';

export const refundRoutes = [
  defineMerchantRoute({
    operationId: 'refundSale',
    summary: "Return the buyer's total of an unsettled sale. refundStatus gives the outcome",
    method: 'post',
    path: '/sales/{saleId}/refund',
    params: saleParamsSchema,
    body: confirmationSchema.meta({ id: 'RefundRequest' }),
    response: saleSchema,
    errorCodes: [
      ...IDEMPOTENCY_ERROR_CODES,
      ...PIN_ERROR_CODES,
      'merchant_not_active',
      'sale_not_paid',
      'sale_already_settled',
      'refund_already_requested',
    ],
    handleRequest: ({ dependencies, merchant, params, body }) =>
      refundSale(dependencies, merchant, { ...body, ...params }),
  }),
];
