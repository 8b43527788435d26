import type { Route } from '../../http/route';

export const settlementRoutes: Route[] = [];
