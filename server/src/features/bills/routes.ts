import type { Route } from '../../http/route';

export const billRoutes: Route[] = [];
