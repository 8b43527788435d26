import { z } from 'zod';
import { consumeAttempt, type RateLimit } from '../../http/rateLimit';
import { createRouteFactory, definePublicRoute, getClientAddress } from '../../http/route';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { sessionTokenSchema } from '../auth/schemas';
import { hashToken } from '../auth/secrets';
import { parsePhotoUpload, PHOTO_ERROR_CODES } from '../documents/photo';
import { cancelOpenRecoveries, listOpenRecoveries } from './queries';
import {
  openRecoveryListSchema,
  recoveryCompletionSchema,
  recoveryProgressSchema,
  recoverySecretSchema,
  recoveryUploadSchema,
} from './schemas';
import { cancelRecovery, completeRecovery, getRecoveryProgress, requestRecovery } from './service';

const ADDRESS_RATE_LIMIT: RateLimit = {
  name: 'recoveryByAddress',
  maxAttempts: 40,
  windowSeconds: 3600,
};

/** Applies the rate limit before an anonymous caller's upload is read into memory. */
const definePublicUploadRoute = createRouteFactory<object>({
  isPublic: true,
  identifyCaller: async ({ pool }, request) => {
    await consumeAttempt(pool, ADDRESS_RATE_LIMIT, getClientAddress(request));
    return {};
  },
});

export const recoveryRoutes = [
  definePublicUploadRoute({
    operationId: 'requestRecovery',
    summary: 'Ask for new credentials with a selfie that shows the ID',
    method: 'post',
    path: '/recovery',
    body: recoveryUploadSchema,
    multipartParser: parsePhotoUpload,
    successStatus: 201,
    response: recoverySecretSchema,
    errorCodes: [...PHOTO_ERROR_CODES, 'rate_limited'],
    handleRequest: ({ dependencies, body }) => requestRecovery(dependencies, body),
  }),
  definePublicRoute({
    operationId: 'getRecoveryProgress',
    summary: 'Get the status of a request. The secret is in the body to keep it out of URL logs',
    method: 'post',
    path: '/recovery/status',
    body: recoverySecretSchema,
    response: recoveryProgressSchema,
    handleRequest: ({ dependencies, body }) => getRecoveryProgress(dependencies, body.secret),
  }),
  definePublicRoute({
    operationId: 'withdrawRecovery',
    summary: 'Cancel a request from the device that made it',
    method: 'post',
    path: '/recovery/withdraw',
    body: recoverySecretSchema,
    successStatus: 204,
    response: z.void(),
    handleRequest: ({ dependencies, body }) =>
      cancelOpenRecoveries(dependencies.database, { tokenHash: hashToken(body.secret) }),
  }),
  definePublicRoute({
    operationId: 'completeRecovery',
    summary: 'Set the password and PIN of an approved request, and revoke every other session',
    method: 'post',
    path: '/recovery/complete',
    body: recoveryCompletionSchema,
    response: sessionTokenSchema,
    errorCodes: ['recovery_not_approved'],
    handleRequest: ({ dependencies, body }) => completeRecovery(dependencies, body),
  }),
  defineMerchantRoute({
    operationId: 'listOpenRecoveries',
    summary: "List the requests that can still replace the merchant's credentials",
    method: 'get',
    path: '/recovery-requests',
    response: openRecoveryListSchema,
    handleRequest: async ({ dependencies: { database, clock }, merchant }) => ({
      items: await listOpenRecoveries(database, merchant.id, clock.now()),
    }),
  }),
  defineMerchantRoute({
    operationId: 'cancelRecovery',
    summary: "Cancel a recovery request for the merchant's account, if it is still open",
    method: 'delete',
    path: '/recovery-requests/{recoveryId}',
    params: z.object({ recoveryId: z.uuid() }),
    successStatus: 204,
    response: z.void(),
    handleRequest: ({ dependencies, merchant, params }) =>
      cancelRecovery(dependencies, merchant.id, params.recoveryId),
  }),
];
