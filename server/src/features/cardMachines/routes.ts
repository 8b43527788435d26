import type { Route } from '../../http/route';

export const cardMachineRoutes: Route[] = [];
