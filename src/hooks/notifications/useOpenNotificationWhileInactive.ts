import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../design-system';
import type { NotificationType } from '../../services/api/schema.generated';
import { useMerchant } from '../session/useMerchant';
import type { NotificationTarget } from './useOpenNotification';

/** The types whose subject is the Status screen itself. */
const STATUS_TYPES: NotificationType[] = [
  'account_blocked',
  'account_unblocked',
  'application_approved',
  'application_rejected',
];

/**
 * `useOpenNotification` for a merchant who has no sales, statement or inbox to open. The
 * notification stays unread, so the inbox shows it as new once the account is active.
 */
export function useOpenNotificationWhileInactive(): (target: NotificationTarget | null) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useMerchant();

  return target => {
    if (target?.type === 'recovery_requested') {
      navigation.navigate('RecoveryAlert');
      return;
    }
    navigation.navigate('Status', undefined, { pop: true });
    const isAboutStatus = target !== null && STATUS_TYPES.includes(target.type);
    // A blocked account still receives money.
    if (status === 'blocked' && !isAboutStatus) {
      showToast(t('notifications.unavailableWhileBlocked'));
    }
  };
}
