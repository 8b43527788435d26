import { z } from 'zod';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { PIN_ERROR_CODES, pinRequestSchema } from './schemas';
import { createPin, verifyPin } from './service';

export const pinRoutes = [
  defineMerchantRoute({
    operationId: 'createPin',
    summary: 'Create the transaction PIN of a merchant who has none',
    method: 'post',
    path: '/pin',
    body: pinRequestSchema,
    successStatus: 204,
    response: z.void(),
    errorCodes: ['pin_already_set'],
    handleRequest: ({ dependencies, merchant, body }) =>
      createPin(dependencies, merchant.userId, body.pin),
  }),
  defineMerchantRoute({
    operationId: 'verifyPin',
    summary: 'Check the transaction PIN. A wrong one counts toward the lock',
    method: 'post',
    path: '/pin/verify',
    body: pinRequestSchema,
    successStatus: 204,
    response: z.void(),
    errorCodes: PIN_ERROR_CODES,
    handleRequest: ({ dependencies, merchant, body }) =>
      verifyPin(dependencies, merchant, body.pin),
  }),
];
