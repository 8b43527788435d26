import { randomUUID } from 'node:crypto';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { renderControlPage, type ControlSection } from './controlPage';
import { takeQueuedFault, type Fault, type FaultTarget, type QueuedFault } from './faults';

export const SIMULATOR_CREDENTIALS = {
  apiKey: 'simulator-api-key',
  webhookSecret: `whsec_${Buffer.from('simulator-webhook-secret').toString('base64')}`,
};

export interface WebhookEvent {
  type: string;
  data: object;
}

export interface SimulatorOptions {
  deliverWebhook(event: WebhookEvent): Promise<unknown>;
  /** Chooses the fault of a call to which no queued fault applies. */
  selectFault?(target: FaultTarget): Fault | undefined;
}

/** Signs `event` and posts it to a Tilim server. Returns the response status. */
export async function postWebhook(
  serverUrl: string,
  event: WebhookEvent,
  signedAt: Date = new Date(),
): Promise<number> {
  const eventId = randomUUID();
  const body = JSON.stringify(event);
  const response = await fetch(`${serverUrl}/webhooks/processor`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'webhook-id': eventId,
      'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
      'webhook-signature': new Webhook(SIMULATOR_CREDENTIALS.webhookSecret).sign(
        eventId,
        signedAt,
        body,
      ),
    },
    body,
  });
  await response.arrayBuffer();
  return response.status;
}

const reportInvalidInput: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (error instanceof z.ZodError) {
    response.status(400).type('text').send(z.prettifyError(error));
  } else if (error instanceof RangeError) {
    response.status(400).type('text').send(error.message);
  } else {
    next(error);
  }
};

/** The HTTP side of the simulator. Each module of this directory adds its calls and controls. */
export class Simulator {
  readonly app: Express = express().use(express.json(), express.urlencoded());
  readonly queuedFaults: QueuedFault[] = [];
  private readonly sectionBuilders: (() => ControlSection | Promise<ControlSection>)[] = [];

  constructor(private readonly options: SimulatorOptions) {
    this.app.get('/', async (_request, response) => {
      const sections = await Promise.all(this.sectionBuilders.map(buildSection => buildSection()));
      response.send(renderControlPage(sections));
    });
  }

  /** Serves one call of the processor contract. */
  addCall<Body>(path: string, handleCall: (body: Body, fault?: Fault) => unknown): void {
    this.app.post<object, unknown, Body & { merchantId?: string }>(
      path,
      async (request, response) => {
        if (request.headers.authorization !== `Bearer ${SIMULATOR_CREDENTIALS.apiKey}`) {
          response.sendStatus(401);
          return;
        }
        const target = { path, merchantId: request.body.merchantId };
        const fault =
          takeQueuedFault(this.queuedFaults, target) ?? this.options.selectFault?.(target);
        const result = fault?.endsWith('_before') ? null : await handleCall(request.body, fault);
        if (fault?.startsWith('error_')) {
          response.sendStatus(503);
        } else if (!fault?.startsWith('timeout_')) {
          response.json(result ?? null);
        }
      },
    );
  }

  /** Serves `POST /control` + `path`, as JSON for tests and as a form for the control page. */
  addControl<Schema extends z.ZodType>(
    path: string,
    bodySchema: Schema,
    runControl: (body: z.output<Schema>) => unknown,
  ): void {
    const serveControl: RequestHandler = async (request, response) => {
      const result = await runControl(bodySchema.parse(request.body ?? {}));
      if (request.is('urlencoded')) {
        response.redirect(303, '/');
      } else {
        response.json(result ?? {});
      }
    };
    this.app.post(`/control${path}`, serveControl, reportInvalidInput);
  }

  addSection(buildSection: () => ControlSection | Promise<ControlSection>): void {
    this.sectionBuilders.push(buildSection);
  }

  async sendWebhook(type: string, data: object): Promise<void> {
    await this.options.deliverWebhook({ type, data });
  }
}
