import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { NotificationData } from '../../services/device/types';
import { useMerchant } from '../session/useMerchant';
import { useDeviceServices } from '../useDeviceServices';
import { useOpenNotification } from './useOpenNotification';

/** Opens the subject of a notification pressed in the system tray, also one that launched the app. */
export function useNotificationPresses(): void {
  const navigation = useNavigation();
  const { notifications } = useDeviceServices();
  const merchant = useMerchant();
  const openNotification = useOpenNotification();

  const handlePress = useEffectEvent(({ merchantId, target }: NotificationData) => {
    if (merchantId !== merchant.id) {
      return;
    }
    if (target) {
      openNotification(JSON.parse(target));
    } else {
      navigation.navigate('Inbox');
    }
  });

  useEffect(() => notifications.subscribeToPresses(data => handlePress(data)), [notifications]);
}
