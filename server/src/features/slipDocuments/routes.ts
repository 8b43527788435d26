import type { Route } from '../../http/route';

export const slipDocumentRoutes: Route[] = [];
