import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import type { NotificationData, NotificationService } from '../types';

/**
 * Registers with Notifee and returns the subscribe function. It must run before React mounts,
 * because Android delivers a background event without rendering the app.
 */
export function registerPressHandlers(): NotificationService['subscribeToPresses'] {
  const listeners = new Set<(data: NotificationData) => void>();
  const pressedIds = new Set<Notification['id']>();
  let undeliveredData: NotificationData | null = null;

  function deliverPress(): void {
    const data = undeliveredData;
    if (data && listeners.size > 0) {
      undeliveredData = null;
      listeners.forEach(listener => listener(data));
    }
  }

  function handlePress(notification: Notification | undefined): void {
    // A press that launches the app arrives as an event, and on Android also as the initial
    // notification of every later subscription.
    if (!notification || pressedIds.has(notification.id)) {
      return;
    }
    pressedIds.add(notification.id);
    undeliveredData = notification.data as NotificationData;
    deliverPress();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    deliverPress();
    // Android reads it from the activity, which may not exist before a component subscribes.
    notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
    return () => {
      listeners.delete(listener);
    };
  };
}
