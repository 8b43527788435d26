import { z } from 'zod';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { PIN_ERROR_CODES } from '../pin/schemas';
import { passwordChangeRequestSchema, pinChangeRequestSchema } from './schemas';
import { changePassword, changePin } from './service';

export const credentialRoutes = [
  defineMerchantRoute({
    operationId: 'changePin',
    summary: 'Replace the transaction PIN. A wrong `currentPin` counts toward the lock',
    method: 'put',
    path: '/pin',
    body: pinChangeRequestSchema,
    successStatus: 204,
    response: z.void(),
    errorCodes: PIN_ERROR_CODES,
    handleRequest: ({ dependencies, merchant, body }) => changePin(dependencies, merchant, body),
  }),
  defineMerchantRoute({
    operationId: 'changePassword',
    summary: 'Replace the password and sign out the other devices',
    method: 'put',
    path: '/password',
    body: passwordChangeRequestSchema,
    successStatus: 204,
    response: z.void(),
    errorCodes: ['wrong_password', 'rate_limited'],
    handleRequest: ({ dependencies, merchant, body }) =>
      changePassword(dependencies, merchant, body),
  }),
];
