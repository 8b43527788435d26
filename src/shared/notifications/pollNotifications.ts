import { MAX_POLL_RETRY_DELAY_MS, POLL_RETRY_DELAY_MS } from '../../config/timing';
import { waitForNotifications } from '../../services/api/notifications';
import type { NotificationUpdate } from '../../services/api/schema.generated';
import type { Unsubscribe } from '../../services/device/types';

/** Keeps one long poll open, and calls `listener` with each response. */
export function pollNotifications(
  initialSequenceNumber: number | null,
  listener: (update: NotificationUpdate) => void,
): Unsubscribe {
  const controller = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function requestUpdate(after: number | null, retryDelayMs: number): Promise<void> {
    const [result] = await Promise.allSettled([waitForNotifications(after, controller.signal)]);
    if (controller.signal.aborted) {
      return;
    }
    if (result.status === 'rejected') {
      const nextDelayMs = Math.min(2 * retryDelayMs, MAX_POLL_RETRY_DELAY_MS);
      retryTimer = setTimeout(() => requestUpdate(after, nextDelayMs), retryDelayMs);
      return;
    }
    requestUpdate(result.value.lastSequenceNumber, POLL_RETRY_DELAY_MS);
    listener(result.value);
  }

  requestUpdate(initialSequenceNumber, POLL_RETRY_DELAY_MS);
  return () => {
    controller.abort();
    clearTimeout(retryTimer);
  };
}
