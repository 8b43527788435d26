import type { Logger } from 'pino';
import type { Database } from '../../database/connection';
import { listOutdatedIndexes, type Subscriber } from './queries';

const POLL_INTERVAL_MS = 250;

interface Waiter extends Subscriber {
  endWait(): void;
}

/**
 * Lets requests wait for a notification without a database connection: one periodic query serves
 * every waiter of the process. NOTIFY is unsuitable, because it serializes the commits of payments.
 */
export class NotificationWatcher {
  isStopped = false;
  private isPolling = false;
  private readonly waiters = new Set<Waiter>();
  private readonly pollTimer = setInterval(() => this.pollDatabase(), POLL_INTERVAL_MS).unref();

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {}

  get waiterCount(): number {
    return this.waiters.size;
  }

  /** Resolves on a new notification, a sign out, the timeout, `signal` or `stop`. */
  waitForChange(subscriber: Subscriber, timeoutMs: number, signal: AbortSignal): Promise<void> {
    if (this.isStopped || signal.aborted) {
      return Promise.resolve();
    }
    return new Promise(resolve => {
      const endWait = (): void => {
        clearTimeout(timeoutTimer);
        this.waiters.delete(waiter);
        resolve();
      };
      const waiter = { ...subscriber, endWait };
      const timeoutTimer = setTimeout(endWait, timeoutMs);
      signal.addEventListener('abort', endWait);
      this.waiters.add(waiter);
    });
  }

  stop(): void {
    this.isStopped = true;
    clearInterval(this.pollTimer);
    this.waiters.forEach(waiter => waiter.endWait());
  }

  private async pollDatabase(): Promise<void> {
    if (this.isPolling || this.waiters.size === 0) {
      return;
    }
    this.isPolling = true;
    const waiters = [...this.waiters];
    try {
      for (const index of await listOutdatedIndexes(this.database, waiters)) {
        waiters[index]?.endWait();
      }
    } catch (error) {
      this.logger.warn({ error }, 'notification poll failed');
    } finally {
      this.isPolling = false;
    }
  }
}
