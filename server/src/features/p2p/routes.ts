import { z } from 'zod';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { LOOKUP_ERROR_CODES } from '../lookups/service';
import { movementSchema } from '../movements/schemas';
import { OUTGOING_ERROR_CODES } from '../outgoing/schemas';
import { p2pLookupRequestSchema, p2pRecipientSchema, p2pRequestSchema } from './schemas';
import { lookUpP2pRecipients, sendP2p } from './service';

export const p2pRoutes = [
  defineMerchantRoute({
    operationId: 'lookUpP2pRecipients',
    summary: 'Find Tilim accounts by their exact phone or tax ID',
    method: 'post',
    path: '/p2p/lookup',
    body: p2pLookupRequestSchema,
    response: z.object({ items: z.array(p2pRecipientSchema) }),
    errorCodes: [
      ...LOOKUP_ERROR_CODES,
      'invalid_phone_or_tax_id',
      'recipient_not_found',
      'transfer_to_self',
    ],
    handleRequest: async ({ dependencies, merchant, body }) => ({
      items: await lookUpP2pRecipients(dependencies, merchant, body.phoneOrTaxId),
    }),
  }),
  defineMerchantRoute({
    operationId: 'sendP2p',
    summary: 'Transfer to another Tilim account. Both sides change in one transaction',
    method: 'post',
    path: '/p2p',
    body: p2pRequestSchema,
    successStatus: 201,
    response: movementSchema,
    errorCodes: OUTGOING_ERROR_CODES,
    handleRequest: ({ dependencies, merchant, body }) => sendP2p(dependencies, merchant, body),
  }),
];
