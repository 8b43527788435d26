import type { Route } from '../../http/route';

export const refundRoutes: Route[] = [];
