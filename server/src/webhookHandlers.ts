import { receiveMachineSale } from './features/cardMachines/saleService';
import {
  handleChargeCanceled,
  handleChargeDeclined,
  handleChargePaid,
} from './features/charges/webhooks';
import { applyPayoutResult } from './features/outgoing/payoutService';
import { receivePix } from './features/pixReceive/service';
import { applyRefundResult } from './features/refunds/submissionService';
import { defineWebhookHandler, type WebhookHandler } from './http/webhook';
import {
  chargeDeclinedEventSchema,
  chargeEventSchema,
  chargePaidEventSchema,
} from './processor/charges';
import { machineSaleEventSchema } from './processor/machines';
import { payoutResultSchema } from './processor/payouts';
import { incomingPixSchema } from './processor/pixPayments';
import { refundResultSchema } from './processor/refunds';

export const webhookHandlers: WebhookHandler[] = [
  defineWebhookHandler('charge.paid', chargePaidEventSchema, handleChargePaid),
  defineWebhookHandler('charge.declined', chargeDeclinedEventSchema, handleChargeDeclined),
  defineWebhookHandler('charge.canceled', chargeEventSchema, handleChargeCanceled),
  defineWebhookHandler('machine.sale_approved', machineSaleEventSchema, receiveMachineSale),
  defineWebhookHandler('refund.updated', refundResultSchema, applyRefundResult),
  defineWebhookHandler('payout.updated', payoutResultSchema, applyPayoutResult),
  defineWebhookHandler('pix.received', incomingPixSchema, receivePix),
];
