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
  const presses = createEmitter<NotificationData>();
  return {
    ...createFakePermission(settings, 'notificationPermission'),
    async display(notification) {
      if (settings.notificationPermission === 'granted') {
        displayed.push(notification);
        displays.emit(notification);
      }
    },
    subscribeToPresses: presses.subscribe,
    displayed,
    press: notification => presses.emit(notification.data),
    subscribeToDisplays: displays.subscribe,
  };
}
