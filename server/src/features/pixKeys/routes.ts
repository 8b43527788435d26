import { z } from 'zod';
import { defineMerchantRoute } from '../auth/merchantRoute';
import {
  accountPixKeySchema,
  pixKeyConfirmationSchema,
  pixKeyListSchema,
  pixKeyParamsSchema,
  pixKeyRequestSchema,
} from './schemas';
import { confirmPixKey, createPixKey, deletePixKey, listPixKeys } from './service';

const REGISTRATION_ERROR_CODES = [
  'merchant_not_active',
  'rate_limited',
  'pix_key_taken',
  'processor_unavailable',
] as const;

export const pixKeyRoutes = [
  defineMerchantRoute({
    operationId: 'listPixKeys',
    summary: "List the account's Pix keys",
    method: 'get',
    path: '/pix/keys',
    response: pixKeyListSchema,
    handleRequest: ({ dependencies, merchant }) => listPixKeys(dependencies, merchant),
  }),
  defineMerchantRoute({
    operationId: 'createPixKey',
    summary: 'Register a Pix key. Repeating an unconfirmed key replaces it and sends a new code',
    method: 'post',
    path: '/pix/keys',
    body: pixKeyRequestSchema,
    successStatus: 201,
    response: accountPixKeySchema,
    errorCodes: [...REGISTRATION_ERROR_CODES, 'invalid_pix_key', 'pix_key_limit_reached'],
    handleRequest: ({ dependencies, merchant, body }) => createPixKey(dependencies, merchant, body),
  }),
  defineMerchantRoute({
    operationId: 'confirmPixKey',
    summary: 'Confirm an e-mail or phone key with the code that was sent to it',
    method: 'post',
    path: '/pix/keys/{pixKeyId}/confirm',
    params: pixKeyParamsSchema,
    body: pixKeyConfirmationSchema,
    response: accountPixKeySchema,
    errorCodes: [...REGISTRATION_ERROR_CODES, 'wrong_confirmation_code'],
    handleRequest: ({ dependencies, merchant, params, body }) =>
      confirmPixKey(dependencies, merchant, { ...params, ...body }),
  }),
  defineMerchantRoute({
    operationId: 'deletePixKey',
    summary: 'Delete a Pix key',
    method: 'delete',
    path: '/pix/keys/{pixKeyId}',
    params: pixKeyParamsSchema,
    successStatus: 204,
    response: z.void(),
    handleRequest: ({ dependencies, merchant, params }) =>
      deletePixKey(dependencies, merchant, params.pixKeyId),
  }),
];
