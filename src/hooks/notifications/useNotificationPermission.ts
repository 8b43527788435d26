import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Merchant } from '../../services/api/schema.generated';
import type { PermissionService } from '../../services/device/types';
import { useDeviceServices } from '../useDeviceServices';

async function requestPermissionOnce(service: PermissionService): Promise<void> {
  if ((await service.getPermission()) === 'undetermined') {
    await service.requestPermission();
  }
}

/**
 * Asks once the merchant has something to be told: a review result or a payment. The prompt
 * therefore never interrupts registration or PIN creation.
 */
export function useNotificationPrompt({ status, hasPin }: Merchant): void {
  const { notifications } = useDeviceServices();
  const expectsNotifications = status === 'pending_review' || (status === 'active' && hasPin);
  useEffect(() => {
    if (expectsNotifications) {
      requestPermissionOnce(notifications);
    }
  }, [expectsNotifications, notifications]);
}

/** Checks again when the app returns to the foreground, as it does from the system settings. */
export function useIsNotificationPermissionDenied(): boolean {
  const { notifications } = useDeviceServices();
  const { data: permission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });
  return permission === 'denied';
}
