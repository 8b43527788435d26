import { z } from 'zod';
import { requireFound } from '../../http/ApiError';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { deleteUserSession, listSessions } from './queries';
import { sessionListSchema } from './schemas';

export const sessionRoutes = [
  defineMerchantRoute({
    operationId: 'listSessions',
    summary: 'List the devices that are signed in',
    method: 'get',
    path: '/sessions',
    response: sessionListSchema,
    handleRequest: async ({ dependencies: { database, clock }, merchant }) => ({
      items: await listSessions(database, merchant, clock.now()),
    }),
  }),
  defineMerchantRoute({
    operationId: 'revokeSession',
    summary: 'Sign a device out',
    method: 'delete',
    path: '/sessions/{sessionId}',
    params: z.object({ sessionId: z.uuid() }),
    successStatus: 204,
    response: z.void(),
    handleRequest: async ({ dependencies: { database }, merchant, params }) => {
      requireFound(await deleteUserSession(database, merchant.userId, params.sessionId), 'session');
    },
  }),
];
