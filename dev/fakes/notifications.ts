import type {
  LocalNotification,
  NotificationData,
  NotificationService,
} from '../../src/services/device/types';
import { createEmitter, type Emitter } from './emitter';
import { createFakePermission } from './permission';
import type { FakeDeviceSettings } from './settings';

export interface FakeNotifications extends NotificationService {
  displayed: LocalNotification[];
  press(notification: LocalNotification): void;
  subscribeToDisplays: Emitter<LocalNotification>['subscribe'];
}

export function createFakeNotifications(settings: FakeDeviceSettings): FakeNotifications {
  const displayed: LocalNotification[] = [];
  const displays = createEmitter<LocalNotification>();
  const pressListeners = new Set<(data: NotificationData) => void>();
  const undeliveredPresses: NotificationData[] = [];

  function deliverPresses(): void {
    if (pressListeners.size > 0) {
      undeliveredPresses
        .splice(0)
        .forEach(data => pressListeners.forEach(listener => listener(data)));
    }
  }

  return {
    ...createFakePermission(settings, 'notificationPermission'),
    async display(notification) {
      if (settings.notificationPermission === 'granted') {
        displayed.push(notification);
        displays.emit(notification);
      }
    },
    async dismissAll() {
      displayed.length = 0;
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      deliverPresses();
      return () => {
        pressListeners.delete(listener);
      };
    },
    displayed,
    press(notification) {
      undeliveredPresses.push(notification.data);
      deliverPresses();
    },
    subscribeToDisplays: displays.subscribe,
  };
}
