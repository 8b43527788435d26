import { z } from 'zod';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { CONFIRMED_PAYEE_ERROR_CODES, LOOKUP_ERROR_CODES } from '../lookups/service';
import { movementSchema } from '../movements/schemas';
import { OUTGOING_ERROR_CODES } from '../outgoing/schemas';
import { pixLookupRequestSchema, pixLookupSchema, pixRequestSchema } from './schemas';
import { lookUpPixRecipients, sendPix } from './service';

export const pixRoutes = [
  defineMerchantRoute({
    operationId: 'lookUpPixRecipients',
    summary: 'Find the recipient of a Pix key',
    method: 'post',
    path: '/pix/lookup',
    body: pixLookupRequestSchema,
    response: z.object({ items: z.array(pixLookupSchema) }),
    errorCodes: [
      ...LOOKUP_ERROR_CODES,
      'invalid_pix_key',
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
];
