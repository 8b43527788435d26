import type { Route } from '../../http/route';

export const registrationRoutes: Route[] = [];
