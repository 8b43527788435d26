import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationService, PermissionStatus, StorageService } from '../types';
import { registerPressHandlers } from './notificationPresses';

const CHANNEL_ID = 'account';
const PERMISSION_REQUESTED_KEY = 'device.isNotificationPermissionRequested';

/** Notifee renders Android text as HTML, and the text can hold a payer's name or message. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function createNotifications(storage: StorageService): NotificationService {
  async function getPermission(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED before the first request too, so the request is recorded here.
    return (await storage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
  }

  return {
    getPermission,
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async display({ id, title, body, channelName, data }) {
      if ((await getPermission()) !== 'granted') {
        return;
      }
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          // Without a press action, a press does not open the app.
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    },
    dismissAll: () => notifee.cancelDisplayedNotifications(),
    subscribeToPresses: registerPressHandlers(),
  };
}
