import { z } from 'zod';
import { getTedSchedule } from '../../formats/tedSchedule';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { movementParamsSchema, movementSchema } from '../movements/schemas';
import { OUTGOING_ERROR_CODES } from '../outgoing/schemas';
import { BANKS } from './banks';
import { bankSchema, tedRequestSchema, tedScheduleSchema } from './schemas';
import { cancelTed, sendTed } from './service';

export const tedRoutes = [
  defineMerchantRoute({
    operationId: 'listBanks',
    summary: 'List the banks that a TED can reach, the popular ones first',
    method: 'get',
    path: '/banks',
    response: z.object({ items: z.array(bankSchema) }),
    handleRequest: async () => ({ items: BANKS }),
  }),
  defineMerchantRoute({
    operationId: 'getTedSchedule',
    summary: 'Tell when a TED submitted now would be sent',
    method: 'get',
    path: '/ted/schedule',
    response: tedScheduleSchema,
    handleRequest: async ({ dependencies }) => getTedSchedule(dependencies.clock.now()),
  }),
  defineMerchantRoute({
    operationId: 'sendTed',
    summary: 'Send a TED. Outside banking hours it is pending and scheduled, with its amount held',
    method: 'post',
    path: '/ted',
    body: tedRequestSchema,
    successStatus: 201,
    response: movementSchema,
    errorCodes: OUTGOING_ERROR_CODES,
    handleRequest: ({ dependencies, merchant, body }) => sendTed(dependencies, merchant, body),
  }),
  defineMerchantRoute({
    operationId: 'cancelTed',
    summary: 'Cancel a scheduled TED and release its amount. A repeat returns the same result',
    method: 'post',
    path: '/movements/{movementId}/cancel',
    params: movementParamsSchema,
    response: movementSchema,
    errorCodes: ['ted_not_cancelable'],
    handleRequest: ({ dependencies, merchant, params }) =>
      cancelTed(dependencies, merchant, params.movementId),
  }),
];
