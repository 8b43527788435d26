import { useTranslation } from 'react-i18next';
import type { AccountNotification, NotificationUpdate } from '../../services/api/schema.generated';
import type { LocalNotification } from '../../services/device/types';
import { useDeviceServices } from '../useDeviceServices';
import { useDescribeNotification } from './useDescribeNotification';
import type { NotificationTarget } from './useOpenNotification';

const MAX_SEPARATE_NOTIFICATIONS = 3;

/** Returns the function that shows an update in the system tray. A backlog becomes one summary. */
export function useDisplayNotifications(
  merchantId: string,
): (update: NotificationUpdate) => Promise<void> {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const describeNotification = useDescribeNotification();
  const channelName = t('notifications.channelName');

  function buildNotification(item: AccountNotification): LocalNotification {
    const { id, type, subjectId, sequenceNumber } = item;
    const target: NotificationTarget = { type, subjectId, sequenceNumber };
    const data = { merchantId, target: JSON.stringify(target) };
    return { ...describeNotification(item), id, channelName, data };
  }

  function summarizeUpdate(update: NotificationUpdate): LocalNotification[] {
    const summary = {
      id: `${merchantId}_summary_${update.lastSequenceNumber}`,
      title: t('notifications.summary.title', { count: update.newCount }),
      body: t('notifications.summary.message'),
      channelName,
      data: { merchantId },
    };
    // A recovery request may be an account takeover, so a summary must not hide it.
    const alert = update.items.find(item => item.type === 'recovery_requested');
    return alert ? [summary, buildNotification(alert)] : [summary];
  }

  return async update => {
    const localNotifications =
      update.newCount > MAX_SEPARATE_NOTIFICATIONS
        ? summarizeUpdate(update)
        : update.items.map(buildNotification).reverse();
    for (const localNotification of localNotifications) {
      await notifications.display(localNotification);
    }
  };
}
