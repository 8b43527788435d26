import type { WebhookHandler } from '../../http/webhook';

export const pixWebhookHandlers: WebhookHandler[] = [];
