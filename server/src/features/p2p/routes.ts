import type { Route } from '../../http/route';

export const p2pRoutes: Route[] = [];
