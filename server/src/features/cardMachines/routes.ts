import { z } from 'zod';
import { requireFound } from '../../http/ApiError';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { listCardMachines, renameCardMachine } from './queries';
import {
  cardMachineParamsSchema,
  cardMachineSchema,
  pairCardMachineRequestSchema,
  renameCardMachineRequestSchema,
} from './schemas';
import { pairCardMachine, removeCardMachine } from './service';

export const cardMachineRoutes = [
  defineMerchantRoute({
    operationId: 'listCardMachines',
    summary: 'List the paired card machines, oldest first',
    method: 'get',
    path: '/card-machines',
    response: z.object({ items: z.array(cardMachineSchema) }),
    handleRequest: async ({ dependencies, merchant }) => ({
      items: await listCardMachines(dependencies.database, merchant.id),
    }),
  }),
  defineMerchantRoute({
    operationId: 'pairCardMachine',
    summary: 'Pair the card machine that shows pairingCode',
    method: 'post',
    path: '/card-machines',
    body: pairCardMachineRequestSchema,
    successStatus: 201,
    response: cardMachineSchema,
    errorCodes: [
      'merchant_not_active',
      'invalid_pairing_code',
      'rate_limited',
      'processor_unavailable',
    ],
    handleRequest: ({ dependencies, merchant, body }) =>
      pairCardMachine(dependencies, merchant, body),
  }),
  defineMerchantRoute({
    operationId: 'renameCardMachine',
    summary: 'Rename a card machine',
    method: 'put',
    path: '/card-machines/{cardMachineId}',
    params: cardMachineParamsSchema,
    body: renameCardMachineRequestSchema,
    response: cardMachineSchema,
    handleRequest: async ({ dependencies, merchant, params, body }) => {
      const key = { ...params, merchantId: merchant.id };
      const machine = await renameCardMachine(dependencies.database, key, body.name);
      return requireFound(machine, 'the card machine');
    },
  }),
  defineMerchantRoute({
    operationId: 'removeCardMachine',
    summary: 'Unpair a card machine and cancel the sale that is waiting on it',
    method: 'delete',
    path: '/card-machines/{cardMachineId}',
    params: cardMachineParamsSchema,
    successStatus: 204,
    response: z.void(),
    handleRequest: ({ dependencies, merchant, params }) =>
      removeCardMachine(dependencies, { ...params, merchantId: merchant.id }),
  }),
];
