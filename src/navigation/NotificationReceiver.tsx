import { useNotificationPolling } from '../hooks/notifications/useNotificationPolling';
import { useNotificationPrompt } from '../hooks/notifications/useNotificationPermission';
import type { Merchant } from '../services/api/schema.generated';

/** Mounted beside the navigator, so that it runs for a signed-in merchant of any status. */
export function NotificationReceiver({ merchant }: { merchant: Merchant }): null {
  useNotificationPolling(merchant.id);
  useNotificationPrompt(merchant);
  return null;
}
