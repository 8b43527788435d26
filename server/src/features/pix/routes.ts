import { z } from 'zod';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { CONFIRMED_PAYEE_ERROR_CODES, LOOKUP_ERROR_CODES } from '../lookups/service';
import { movementSchema } from '../movements/schemas';
import { OUTGOING_ERROR_CODES } from '../outgoing/schemas';
import { lookUpPixRecipients } from './lookupService';
import { returnPix } from './returnService';
import {
  pixLookupRequestSchema,
  pixLookupSchema,
  pixRecipientSchema,
  pixRequestSchema,
  pixReturnRequestSchema,
} from './schemas';
import { listRecentPixRecipients, sendPix } from './service';

export const pixRoutes = [
  defineMerchantRoute({
    operationId: 'lookUpPixRecipients',
    summary: 'Find the recipient of a Pix key or copy-paste code',
    method: 'post',
    path: '/pix/lookup',
    body: pixLookupRequestSchema,
    response: z.object({ items: z.array(pixLookupSchema) }),
    errorCodes: [
      ...LOOKUP_ERROR_CODES,
      'invalid_pix_key',
      'invalid_pix_code',
      'pix_code_incomplete',
      'pix_code_not_payable',
      'pix_code_expired',
      'already_paid',
      'recipient_not_found',
      'transfer_to_self',
      'processor_unavailable',
    ],
    handleRequest: async ({ dependencies, merchant, body }) => ({
      items: await lookUpPixRecipients(dependencies, merchant, body.pixKeyOrCode),
    }),
  }),
  defineMerchantRoute({
    operationId: 'sendPix',
    summary: 'Send a Pix to a looked-up recipient. It is pending while its outcome is unknown',
    method: 'post',
    path: '/pix',
    body: pixRequestSchema,
    successStatus: 201,
    response: movementSchema,
    errorCodes: [...OUTGOING_ERROR_CODES, ...CONFIRMED_PAYEE_ERROR_CODES],
    handleRequest: ({ dependencies, merchant, body }) => sendPix(dependencies, merchant, body),
  }),
  defineMerchantRoute({
    operationId: 'listRecentPixRecipients',
    summary: 'List the keys that the account paid most recently',
    method: 'get',
    path: '/pix/recipients',
    response: z.object({ items: z.array(pixRecipientSchema) }),
    handleRequest: async ({ dependencies, merchant }) => ({
      items: await listRecentPixRecipients(dependencies, merchant),
    }),
  }),
  defineMerchantRoute({
    operationId: 'returnPix',
    summary: 'Return a received Pix or a Pix sale to its payer: whole, once, within 90 days',
    method: 'post',
    path: '/pix/returns',
    body: pixReturnRequestSchema,
    successStatus: 201,
    response: movementSchema,
    errorCodes: [
      ...OUTGOING_ERROR_CODES,
      'not_found',
      'pix_not_returnable',
      'pix_return_expired',
      'pix_already_returned',
    ],
    handleRequest: ({ dependencies, merchant, body }) => returnPix(dependencies, merchant, body),
  }),
];
