import { createRouteFactory } from '../../http/route';
import { authenticateMerchant } from './service';

/** Defines a route that requires a session token and passes its `merchant` to the handler. */
export const defineMerchantRoute = createRouteFactory({
  isPublic: false,
  identifyCaller: async (dependencies, request) => ({
    merchant: await authenticateMerchant(dependencies, request.headers.authorization),
  }),
});
