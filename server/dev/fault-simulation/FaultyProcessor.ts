import { setTimeout as sleep } from 'node:timers/promises';
import { faultSchema, type Fault } from '../processor-simulator/faults';
import {
  postWebhook,
  type SimulatorOptions,
  type WebhookEvent,
} from '../processor-simulator/Simulator';
import type { Counters } from './Counters';
import type { Random } from './Random';

const CALL_FAULT_PERCENTAGE = 24;
const REPEAT_PERCENTAGE = 30;
const DELAY_PERCENTAGE = 30;
const MAX_DELAY_MS = 2_000;
const RETRY_DELAY_MS = 500;
const MAX_DELIVERY_ATTEMPTS = 60;

/** Gives the simulator random faults, and repeats, delays and thereby reorders its webhooks. */
export class FaultyProcessor implements SimulatorOptions {
  serverUrls: string[] = [];
  hasCallFaults = false;
  readonly undeliveredEvents: WebhookEvent[] = [];
  private readonly deliveries: Promise<void>[] = [];

  constructor(
    private readonly random: Random,
    private readonly counters: Counters,
  ) {}

  selectFault = (): Fault | undefined => {
    if (!this.hasCallFaults || !this.random.drawBoolean(CALL_FAULT_PERCENTAGE)) {
      return undefined;
    }
    const fault = this.random.drawItem(faultSchema.options);
    this.counters.incrementCount(`fault: processor ${fault}`);
    return fault;
  };

  /** Resolves before the delivery. */
  deliverWebhook = async (event: WebhookEvent): Promise<void> => {
    this.deliveries.push(this.postUntilAcknowledged(event));
    if (this.random.drawBoolean(REPEAT_PERCENTAGE)) {
      this.counters.incrementCount('fault: webhook repeated');
      this.deliveries.push(this.postUntilAcknowledged(event));
    }
  };

  async waitForDeliveries(): Promise<void> {
    while (this.deliveries.length > 0) {
      await Promise.all(this.deliveries.splice(0));
    }
  }

  private async postUntilAcknowledged(event: WebhookEvent): Promise<void> {
    if (this.random.drawBoolean(DELAY_PERCENTAGE)) {
      this.counters.incrementCount('fault: webhook delayed');
      await sleep(this.random.drawInteger(1, MAX_DELAY_MS));
    }
    for (let attempt = 1; attempt <= MAX_DELIVERY_ATTEMPTS; attempt++) {
      const serverUrl = this.random.drawItem(this.serverUrls);
      if ((await postWebhook(serverUrl, event).catch(() => undefined)) === 204) {
        return;
      }
      await sleep(RETRY_DELAY_MS);
    }
    this.undeliveredEvents.push(event);
  }
}
