import { defineMerchantRoute } from '../auth/merchantRoute';
import { IDEMPOTENCY_ERROR_CODES } from '../idempotency/service';
import { saleParamsSchema, saleSchema } from '../sales/schemas';
import { cancelCharge } from './lifecycleService';
import { chargeRequestSchema } from './schemas';
import { createCharge } from './service';

export const chargeRoutes = [
  defineMerchantRoute({
    operationId: 'createCharge',
    summary: 'Create a sale. It is pending while its outcome is unknown; a decline is not an error',
    method: 'post',
    path: '/charges',
    body: chargeRequestSchema,
    successStatus: 201,
    response: saleSchema,
    errorCodes: [
      ...IDEMPOTENCY_ERROR_CODES,
      'merchant_not_active',
      'method_disabled',
      'amount_out_of_range',
      'installments_not_allowed',
      'installment_below_minimum',
      'net_not_positive',
      'buyer_total_changed',
      'invalid_card_number',
      'invalid_card_expiry',
      'invalid_card_cvv',
      'invalid_tax_id',
      'due_date_out_of_range',
      'card_machine_not_found',
      'card_machine_busy',
    ],
    handleRequest: ({ dependencies, merchant, body }) => createCharge(dependencies, merchant, body),
  }),
  defineMerchantRoute({
    operationId: 'cancelCharge',
    summary: 'Cancel an open link, slip, Pix or machine sale. A closed one is returned unchanged',
    method: 'post',
    path: '/sales/{saleId}/cancel',
    params: saleParamsSchema,
    response: saleSchema,
    errorCodes: ['sale_not_cancelable'],
    handleRequest: ({ dependencies, merchant, params }) =>
      cancelCharge(dependencies, merchant.id, params.saleId),
  }),
];
