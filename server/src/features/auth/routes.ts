import { z } from 'zod';
import { definePublicRoute, getClientAddress } from '../../http/route';
import { defineMerchantRoute } from './merchantRoute';
import { deleteSession } from './queries';
import { sessionTokenSchema, signInRequestSchema } from './schemas';
import { signIn } from './service';

export const authRoutes = [
  definePublicRoute({
    operationId: 'signIn',
    summary: 'Exchange an e-mail and password for a session token',
    method: 'post',
    path: '/auth/login',
    body: signInRequestSchema,
    response: sessionTokenSchema,
    errorCodes: ['invalid_credentials', 'rate_limited'],
    handleRequest: ({ dependencies, body, request }) =>
      signIn(dependencies, body, getClientAddress(request)),
  }),
  defineMerchantRoute({
    operationId: 'signOut',
    summary: 'Revoke the current session',
    method: 'post',
    path: '/auth/logout',
    successStatus: 204,
    response: z.void(),
    handleRequest: ({ dependencies, merchant }) =>
      deleteSession(dependencies.database, merchant.sessionId),
  }),
];
