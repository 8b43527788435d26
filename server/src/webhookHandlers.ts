import { chargeWebhookHandlers } from './features/charges/webhooks';
import { applyPayoutResult } from './features/outgoing/payoutService';
import { pixWebhookHandlers } from './features/pixReceive/webhooks';
import { defineWebhookHandler, type WebhookHandler } from './http/webhook';
import { payoutResultSchema } from './processor/payouts';

export const webhookHandlers: WebhookHandler[] = [
  defineWebhookHandler('payout.updated', payoutResultSchema, applyPayoutResult),
  ...chargeWebhookHandlers,
  ...pixWebhookHandlers,
];
