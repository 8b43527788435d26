import type { WebhookHandler } from '../../http/webhook';

export const chargeWebhookHandlers: WebhookHandler[] = [];
