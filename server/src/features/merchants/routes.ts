import { defineMerchantRoute } from '../auth/merchantRoute';
import { merchantSchema } from './schemas';
import { getProfile } from './service';

export const merchantRoutes = [
  defineMerchantRoute({
    operationId: 'getProfile',
    summary: 'Get the signed-in merchant',
    method: 'get',
    path: '/me',
    response: merchantSchema,
    handleRequest: ({ dependencies, merchant }) => getProfile(dependencies, merchant),
  }),
];
