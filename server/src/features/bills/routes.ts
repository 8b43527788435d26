import { ERROR_CODES } from '../../http/errorCodes';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { CONFIRMED_PAYEE_ERROR_CODES, LOOKUP_ERROR_CODES } from '../lookups/service';
import { movementSchema } from '../movements/schemas';
import { OUTGOING_ERROR_CODES } from '../outgoing/schemas';
import { billLookupRequestSchema, billLookupSchema, billPaymentRequestSchema } from './schemas';
import { lookUpBill, payBill } from './service';

export const billRoutes = [
  defineMerchantRoute({
    operationId: 'lookUpBill',
    summary: "Find a bill's beneficiary, due date and amount for today",
    method: 'post',
    path: '/bills/lookup',
    body: billLookupRequestSchema,
    response: billLookupSchema,
    errorCodes: [
      ...LOOKUP_ERROR_CODES,
      ...ERROR_CODES.filter(code => code.startsWith('bill_')),
      'already_paid',
      'processor_unavailable',
    ],
    handleRequest: ({ dependencies, merchant, body }) =>
      lookUpBill(dependencies, merchant, body.billCode),
  }),
  defineMerchantRoute({
    operationId: 'payBill',
    summary: 'Pay a looked-up bill. It is pending while its outcome is unknown',
    method: 'post',
    path: '/bills/pay',
    body: billPaymentRequestSchema,
    successStatus: 201,
    response: movementSchema,
    errorCodes: [...OUTGOING_ERROR_CODES, ...CONFIRMED_PAYEE_ERROR_CODES],
    handleRequest: ({ dependencies, merchant, body }) => payBill(dependencies, merchant, body),
  }),
];
