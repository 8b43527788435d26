import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { NotificationUpdate } from '../../services/api/schema.generated';
import { pollNotifications } from '../../shared/notifications/pollNotifications';
import { useAppStore } from '../../shared/redux/hooks';
import { notificationPositionUpdated } from '../../shared/redux/notificationPositionSlice';
import { useIsForeground } from '../useIsForeground';
import { useIsOffline } from '../useIsOffline';
import { useDisplayNotifications } from './useDisplayNotifications';

/** Receives notifications while the app is online and in the foreground. */
export function useNotificationPolling(merchantId: string): void {
  const store = useAppStore();
  const queryClient = useQueryClient();
  const displayNotifications = useDisplayNotifications(merchantId);
  const isOffline = useIsOffline();
  const isForeground = useIsForeground();

  const handleUpdate = useEffectEvent((update: NotificationUpdate) => {
    store.dispatch(notificationPositionUpdated(update.lastSequenceNumber));
    if (update.newCount > 0) {
      // One event changes balances, lists and totals alike. Only the mounted queries refetch.
      queryClient.invalidateQueries();
      displayNotifications(update);
    }
  });

  useEffect(() => {
    if (isOffline || !isForeground) {
      return undefined;
    }
    const { lastSequenceNumber } = store.getState().notificationPosition;
    return pollNotifications(lastSequenceNumber, update => handleUpdate(update));
  }, [isOffline, isForeground, store]);
}
