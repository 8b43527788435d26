import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Text, type IconComponent, type Tone } from '../../../design-system';
import { useDescribeNotification } from '../../../hooks/notifications/useDescribeNotification';
import { useFormatters } from '../../../hooks/useFormatters';
import type { AccountNotification, NotificationType } from '../../../services/api/schema.generated';

const APPEARANCE_BY_TYPE: Record<NotificationType, { icon: IconComponent; tone: Tone }> = {
  sale_paid: { icon: HandCoins, tone: 'success' },
  sales_settled: { icon: Store, tone: 'accent' },
  money_received: { icon: ArrowDownLeft, tone: 'success' },
  transfer_failed: { icon: CircleAlert, tone: 'error' },
  transfer_reversed: { icon: Undo2, tone: 'warning' },
  application_approved: { icon: BadgeCheck, tone: 'success' },
  application_rejected: { icon: CircleAlert, tone: 'error' },
  account_blocked: { icon: Lock, tone: 'error' },
  account_unblocked: { icon: LockOpen, tone: 'success' },
  recovery_requested: { icon: ShieldAlert, tone: 'warning' },
};

interface NotificationRowProps {
  notification: AccountNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const describeNotification = useDescribeNotification();
  const { title, body } = describeNotification(notification);

  return (
    <ListRow
      {...APPEARANCE_BY_TYPE[notification.type]}
      title={title}
      subtitle={body}
      trailing={
        <>
          <Text variant="secondary" color="textSecondary">
            {formatTime(notification.occurredAt)}
          </Text>
          {!notification.isRead && <Badge label={t('notifications.unread')} tone="accent" />}
        </>
      }
      onPress={onPress}
    />
  );
}
