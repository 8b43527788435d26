import type { Route } from '../../http/route';

export const credentialRoutes: Route[] = [];
