import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, IconButton, showToast } from '../../../design-system';
import { useInbox, useMarkNotificationsRead } from '../../../hooks/notifications/useInbox';
import { useIsNotificationPermissionDenied } from '../../../hooks/notifications/useNotificationPermission';
import { useOpenNotification } from '../../../hooks/notifications/useOpenNotification';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import type { NotificationRange } from '../../../services/api/schema.generated';
import { getErrorMessage } from '../../../shared/i18n/getErrorMessage';
import { DayGroupedListScreen } from '../../elements/DayGroupedListScreen';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { NotificationRow } from './NotificationRow';

function PermissionBanner(): ReactElement {
  const { t } = useTranslation();
  const { appSettings } = useDeviceServices();
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('notifications.denied.title')}
      message={t('notifications.denied.message')}
      action={{ label: t('notifications.denied.action'), onPress: () => appSettings.open() }}
    />
  );
}

function MarkAllReadButton({ range }: { range: NotificationRange }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const markRead = useMarkNotificationsRead();
  return (
    <IconButton
      icon={CheckCheck}
      label={t('notifications.markAllRead')}
      isDisabled={isOffline || markRead.isPending}
      onPress={() =>
        markRead.mutate(range, { onError: error => showToast(getErrorMessage(error, t)) })
      }
    />
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, unreadCount, knownRange } = useInbox();
  const refresh = useScreenRefresh([query]);
  const openNotification = useOpenNotification();
  const isPermissionDenied = useIsNotificationPermissionDenied();
  const hasUnread = unreadCount > 0;

  return (
    <DayGroupedListScreen
      query={query}
      refresh={refresh}
      header={
        <ScreenHeader
          title={t('notifications.title')}
          subtitle={hasUnread ? t('notifications.unreadCount', { count: unreadCount }) : undefined}
          trailing={hasUnread && <MarkAllReadButton range={knownRange} />}
        />
      }
      summary={isPermissionDenied && <PermissionBanner />}
      emptyState={
        <EmptyState
          illustration="empty"
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
        />
      }
      renderItem={item => (
        <NotificationRow notification={item} onPress={() => openNotification(item)} />
      )}
    />
  );
}
