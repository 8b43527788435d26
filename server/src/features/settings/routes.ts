import { z } from 'zod';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { getPaymentSettings, listFeeRates, updatePaymentSettings } from './queries';
import { feeRateSchema, paymentSettingsSchema } from './schemas';

export const settingsRoutes = [
  defineMerchantRoute({
    operationId: 'getSettings',
    summary: 'Get the payment settings',
    method: 'get',
    path: '/settings',
    response: paymentSettingsSchema,
    handleRequest: ({ dependencies, merchant }) =>
      getPaymentSettings(dependencies.database, merchant.id),
  }),
  defineMerchantRoute({
    operationId: 'updateSettings',
    summary: 'Replace the payment settings',
    method: 'put',
    path: '/settings',
    body: paymentSettingsSchema,
    response: paymentSettingsSchema,
    handleRequest: ({ dependencies, merchant, body }) =>
      updatePaymentSettings(dependencies.database, merchant.id, body),
  }),
  defineMerchantRoute({
    operationId: 'listFeeRates',
    summary: 'List the rate of each method, card funding and number of installments',
    method: 'get',
    path: '/fees',
    response: z.object({ items: z.array(feeRateSchema) }),
    handleRequest: async ({ dependencies }) => ({
      items: await listFeeRates(dependencies.database),
    }),
  }),
];
