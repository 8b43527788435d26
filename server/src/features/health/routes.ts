import { z } from 'zod';
import { definePublicRoute } from '../../http/route';

export const healthRoutes = [
  definePublicRoute({
    operationId: 'getHealth',
    summary: 'Succeeds when the database answers',
    method: 'get',
    path: '/health',
    response: z.object({ status: z.literal('ok') }),
    handleRequest: async ({ dependencies }) => {
      await dependencies.pool.query('select 1');
      return { status: 'ok' as const };
    },
  }),
];
