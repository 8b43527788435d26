import { defineWebhookHandler } from '../../http/webhook';
import { incomingPixSchema } from '../../processor/pixPayments';
import { receivePix } from './service';

export const pixWebhookHandlers = [
  defineWebhookHandler('pix.received', incomingPixSchema, receivePix),
];
