import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardSkeleton,
  EmptyState,
  ListRow,
  Note,
  PageTitle,
  Screen,
} from '../../../design-system';
import { useCancelRecovery, useRecoveryAlerts } from '../../../hooks/recovery/useRecoveryAlerts';
import { useFormatters } from '../../../hooks/useFormatters';
import type { OpenRecovery } from '../../../services/api/schema.generated';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { OnlineButton } from '../../elements/OnlineButton';
import { OwnRecoveryBanner } from '../../elements/OwnRecoveryBanner';
import { QueryError } from '../../elements/QueryError';
import { ScreenHeader } from '../../elements/ScreenHeader';

function RecoveryCard({ recovery }: { recovery: OpenRecovery }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const cancel = useCancelRecovery(recovery.id);
  return (
    <Card gap="sm">
      <ListRow
        icon={Smartphone}
        tone="warning"
        title={recovery.deviceName ?? t('recovery.alert.unknownDevice')}
        subtitle={formatRelativeDateTime(recovery.createdAt)}
        numberOfLines={1}
      />
      <ErrorBanner error={cancel.error} />
      <OnlineButton
        label={t('recovery.alert.cancel')}
        variant="destructive"
        isLoading={cancel.isPending}
        onPress={cancel.run}
      />
    </Card>
  );
}

export function RecoveryAlertScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: alerts, error, isPending, isLoadingError, refetch } = useRecoveryAlerts();
  const isEmpty = alerts?.length === 0;

  return (
    <Screen
      width="form"
      isCentered={isEmpty || isLoadingError}
      banner={<OfflineBanner />}
      header={<ScreenHeader title={t('recovery.alert.title')} />}
      onRefresh={refetch}
    >
      {isPending && <CardSkeleton label={t('common.loading')} />}
      {isLoadingError && <QueryError error={error} onRetry={refetch} />}
      {isEmpty && (
        <EmptyState
          illustration="locked"
          title={t('recovery.alert.emptyTitle')}
          message={t('recovery.alert.emptyMessage')}
        />
      )}
      {alerts && !isEmpty && (
        <>
          <PageTitle
            title={t('recovery.alert.heading')}
            description={t('recovery.alert.description')}
          />
          {alerts.map(recovery => (
            <RecoveryCard key={recovery.id} recovery={recovery} />
          ))}
          <Note align="center">{t('recovery.alert.note')}</Note>
        </>
      )}
      <OwnRecoveryBanner />
    </Screen>
  );
}
