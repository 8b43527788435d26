import { useEffect, useEffectEvent } from 'react';
import type { NotificationData } from '../../services/device/types';
import { useMerchant } from '../session/useMerchant';
import { useDeviceServices } from '../useDeviceServices';
import type { NotificationTarget } from './useOpenNotification';

/**
 * Calls `onPress` for a notification pressed in the system tray, also one that launched the app.
 * A summary of several notifications has no target.
 */
export function useNotificationPresses(onPress: (target: NotificationTarget | null) => void): void {
  const { notifications } = useDeviceServices();
  const merchant = useMerchant();

  const handlePress = useEffectEvent(({ merchantId, target }: NotificationData) => {
    if (merchantId === merchant.id) {
      onPress(target ? JSON.parse(target) : null);
    }
  });

  useEffect(() => notifications.subscribeToPresses(data => handlePress(data)), [notifications]);
}
