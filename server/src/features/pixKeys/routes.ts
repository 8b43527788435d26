import type { Route } from '../../http/route';

export const pixKeyRoutes: Route[] = [];
