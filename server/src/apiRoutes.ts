import { accountRoutes } from './features/accounts/routes';
import { authRoutes } from './features/auth/routes';
import { billRoutes } from './features/bills/routes';
import { cardMachineRoutes } from './features/cardMachines/routes';
import { chargeRoutes } from './features/charges/routes';
import { credentialRoutes } from './features/credentials/routes';
import { deletionRoutes } from './features/deletion/routes';
import { documentRoutes } from './features/documents/routes';
import { healthRoutes } from './features/health/routes';
import { idempotencyRoutes } from './features/idempotency/routes';
import { merchantRoutes } from './features/merchants/routes';
import { movementRoutes } from './features/movements/routes';
import { notificationRoutes } from './features/notifications/routes';
import { p2pRoutes } from './features/p2p/routes';
import { pinRoutes } from './features/pin/routes';
import { pixRoutes } from './features/pix/routes';
import { pixKeyRoutes } from './features/pixKeys/routes';
import { pixReceiveRoutes } from './features/pixReceive/routes';
import { recoveryRoutes } from './features/recovery/routes';
import { refundRoutes } from './features/refunds/routes';
import { registrationRoutes } from './features/registration/routes';
import { reportRoutes } from './features/reports/routes';
import { saleRoutes } from './features/sales/routes';
import { salesHistoryRoutes } from './features/salesHistory/routes';
import { sessionRoutes } from './features/sessions/routes';
import { settingsRoutes } from './features/settings/routes';
import { settlementRoutes } from './features/settlements/routes';
import { slipDocumentRoutes } from './features/slipDocuments/routes';
import { tedRoutes } from './features/ted/routes';
import type { Route } from './http/route';

/** Matched in this order, so a fixed path such as `/sales/summary` precedes `/sales/{saleId}`. */
export const apiRoutes: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...billRoutes,
  ...cardMachineRoutes,
  ...chargeRoutes,
  ...credentialRoutes,
  ...deletionRoutes,
  ...documentRoutes,
  ...healthRoutes,
  ...idempotencyRoutes,
  ...merchantRoutes,
  ...movementRoutes,
  ...notificationRoutes,
  ...p2pRoutes,
  ...pinRoutes,
  ...pixRoutes,
  ...pixKeyRoutes,
  ...pixReceiveRoutes,
  ...recoveryRoutes,
  ...refundRoutes,
  ...registrationRoutes,
  ...reportRoutes,
  ...salesHistoryRoutes,
  ...saleRoutes,
  ...sessionRoutes,
  ...settingsRoutes,
  ...settlementRoutes,
  ...slipDocumentRoutes,
  ...tedRoutes,
];
