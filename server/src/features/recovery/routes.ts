import type { Route } from '../../http/route';

export const recoveryRoutes: Route[] = [];
