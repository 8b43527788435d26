import { z } from 'zod';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { movementSchema } from '../movements/schemas';
import { createReceiveCode } from './codeService';
import { listCodePayments } from './queries';
import { pixCodeParamsSchema, pixCodeRequestSchema, pixReceiveCodeSchema } from './schemas';

export const pixReceiveRoutes = [
  defineMerchantRoute({
    operationId: 'createPixCode',
    summary: 'Create a copy-paste code that pays into the account, with a fixed or open amount',
    method: 'post',
    path: '/pix/codes',
    body: pixCodeRequestSchema,
    successStatus: 201,
    response: pixReceiveCodeSchema,
    errorCodes: ['merchant_not_active', 'not_found', 'pix_key_required'],
    handleRequest: ({ dependencies, merchant, body }) =>
      createReceiveCode(dependencies, merchant, body),
  }),
  defineMerchantRoute({
    operationId: 'listPixCodePayments',
    summary: "List the payments of a code that are among the account's latest 100 received Pix",
    method: 'get',
    path: '/pix/codes/{txid}/payments',
    params: pixCodeParamsSchema,
    response: z.object({ items: z.array(movementSchema) }),
    handleRequest: async ({ dependencies, merchant, params }) => ({
      items: await listCodePayments(dependencies.database, merchant.accountId, params.txid),
    }),
  }),
];
