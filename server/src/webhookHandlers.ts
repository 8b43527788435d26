import { applyPayoutResult } from './features/outgoing/payoutService';
import { defineWebhookHandler, type WebhookHandler } from './http/webhook';
import { payoutResultSchema } from './processor/payouts';

export const webhookHandlers: WebhookHandler[] = [
  defineWebhookHandler('payout.updated', payoutResultSchema, applyPayoutResult),
];
