import { accountRoutes } from './features/accounts/routes';
import { authRoutes } from './features/auth/routes';
import { chargeRoutes } from './features/charges/routes';
import { healthRoutes } from './features/health/routes';
import { idempotencyRoutes } from './features/idempotency/routes';
import { merchantRoutes } from './features/merchants/routes';
import { movementRoutes } from './features/movements/routes';
import { pinRoutes } from './features/pin/routes';
import { pixRoutes } from './features/pix/routes';
import { saleRoutes } from './features/sales/routes';
import { salesHistoryRoutes } from './features/salesHistory/routes';
import { settingsRoutes } from './features/settings/routes';
import type { Route } from './http/route';

/** Matched in this order, so a fixed path such as `/sales/summary` precedes `/sales/{saleId}`. */
export const apiRoutes: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...chargeRoutes,
  ...healthRoutes,
  ...idempotencyRoutes,
  ...merchantRoutes,
  ...movementRoutes,
  ...pinRoutes,
  ...pixRoutes,
  ...salesHistoryRoutes,
  ...saleRoutes,
  ...settingsRoutes,
];
