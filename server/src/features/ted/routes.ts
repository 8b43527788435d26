import type { Route } from '../../http/route';

export const tedRoutes: Route[] = [];
