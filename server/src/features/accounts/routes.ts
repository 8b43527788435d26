import { z } from 'zod';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { getAccount } from './queries';

const accountSchema = z
  .object({
    id: z.uuid(),
    branch: z.string(),
    number: z.string(),
    balanceCents: z.int(),
    blockedCents: z.int(),
    availableCents: z.int(),
  })
  .meta({ id: 'Account' });

export const accountRoutes = [
  defineMerchantRoute({
    operationId: 'getAccount',
    summary: 'Get the digital account and its balances',
    method: 'get',
    path: '/account',
    response: accountSchema,
    handleRequest: ({ dependencies, merchant }) => getAccount(dependencies.database, merchant.id),
  }),
];
