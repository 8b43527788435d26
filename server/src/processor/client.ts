import { Webhook } from 'standardwebhooks';
import type { z } from 'zod';

interface ProcessorConfig {
  url: string;
  apiKey: string;
  webhookSecret: string;
  timeoutMs: number;
}

/** The call has no valid response, so the processor may or may not have acted on it. */
export class ProcessorUnavailableError extends Error {}

class UnexpectedStatusError extends Error {
  constructor(readonly code: number) {
    super(`expected a 2xx status, received ${code}`);
  }
}

/** The transport of docs/processor.md. The other modules of this directory define the calls. */
export interface ProcessorClient {
  /** POSTs `body` to `path`. Every call is safe to repeat with the same `reference`. */
  sendRequest<Schema extends z.ZodType>(
    path: string,
    body: { reference: string },
    responseSchema: Schema,
  ): Promise<z.output<Schema>>;
  /** Returns the parsed event. Throws if the signature is wrong or older than five minutes. */
  verifyWebhook(body: string, headers: Record<string, string>): unknown;
}

export function createProcessorClient(config: ProcessorConfig): ProcessorClient {
  const webhook = new Webhook(config.webhookSecret);
  return {
    sendRequest: async (path, body, responseSchema) => {
      try {
        const response = await fetch(`${config.url}${path}`, {
          method: 'POST',
          headers: { Authorization: `Bearer ${config.apiKey}`, 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
          redirect: 'error',
          signal: AbortSignal.timeout(config.timeoutMs),
        });
        const responseText = await response.text();
        if (!response.ok) {
          throw new UnexpectedStatusError(response.status);
        }
        return responseSchema.parse(JSON.parse(responseText));
      } catch (cause) {
        throw new ProcessorUnavailableError(`POST ${path} has no valid response`, { cause });
      }
    },
    verifyWebhook: (body, headers) => webhook.verify(body, headers),
  };
}
