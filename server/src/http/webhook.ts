import express, { type Request, type RequestHandler } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import type { ProcessorClient } from '../processor/client';
import { ApiError } from './ApiError';
import { parseInput } from './validation';

/** Events may be repeated, late or out of order, so a handler decides by the stored state. */
export interface WebhookHandler {
  eventType: string;
  handleEvent(dependencies: Dependencies, data: unknown): Promise<void>;
}

const SIGNATURE_HEADERS = ['webhook-id', 'webhook-timestamp', 'webhook-signature'];
const eventSchema = z.object({ type: z.string(), data: z.unknown() });

export function defineWebhookHandler<Schema extends z.ZodType>(
  eventType: string,
  dataSchema: Schema,
  handleData: (dependencies: Dependencies, data: z.output<Schema>) => Promise<void>,
): WebhookHandler {
  return {
    eventType,
    handleEvent: (dependencies, data) => handleData(dependencies, parseInput(dataSchema, data)),
  };
}

function verifyEvent(processor: ProcessorClient, request: Request): unknown {
  const headers = Object.fromEntries(
    SIGNATURE_HEADERS.map(name => [name, request.get(name) ?? '']),
  );
  try {
    return processor.verifyWebhook(request.body, headers);
  } catch {
    throw new ApiError('unauthorized', 'the webhook signature is missing, wrong or stale');
  }
}

/** Acknowledges an event only after its handler has committed. Unknown types are ignored. */
export function createWebhookEndpoint(
  dependencies: Dependencies,
  handlers: WebhookHandler[],
): RequestHandler[] {
  return [
    express.text({ type: 'application/json', limit: '16kb' }),
    async (request, response) => {
      const event = parseInput(eventSchema, verifyEvent(dependencies.processor, request));
      const handler = handlers.find(({ eventType }) => eventType === event.type);
      await handler?.handleEvent(dependencies, event.data);
      response.sendStatus(204);
    },
  ];
}
