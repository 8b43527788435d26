import type { Route } from '../../http/route';

export const pixReceiveRoutes: Route[] = [];
