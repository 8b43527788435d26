import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, EmptyState, Screen } from '../../../design-system';
import { useWithdrawRecovery } from '../../../hooks/recovery/useOwnRecovery';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RecoveryProgress } from '../../../services/api/schema.generated';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { OnlineButton } from '../../elements/OnlineButton';
import { ReviewTimeline } from '../../elements/ReviewTimeline';
import { ScreenHeader } from '../../elements/ScreenHeader';

/** A request that is under review or has expired. */
export function RecoveryProgressView({ recovery }: { recovery: RecoveryProgress }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const withdraw = useWithdrawRecovery();
  const [isConfirming, setIsConfirming] = useState(false);
  const isExpired = recovery.status === 'expired';

  function withdrawRequest(): void {
    setIsConfirming(false);
    withdraw.run();
  }

  return (
    <Screen
      isCentered
      width="form"
      banner={<OfflineBanner />}
      header={<ScreenHeader title={t('recovery.title')} />}
      footer={
        <OnlineButton
          label={isExpired ? t('recovery.expired.restart') : t('recovery.withdraw.action')}
          variant={isExpired ? 'primary' : 'text'}
          isLoading={withdraw.isPending}
          onPress={isExpired ? withdrawRequest : () => setIsConfirming(true)}
        />
      }
    >
      <ErrorBanner error={withdraw.error} />
      {isExpired ? (
        <EmptyState
          illustration="expired"
          title={t('recovery.expired.title')}
          message={t('recovery.expired.message')}
        />
      ) : (
        <>
          <EmptyState
            illustration="underReview"
            title={t('recovery.pending.title')}
            message={t('recovery.pending.message')}
          />
          <ReviewTimeline
            sentTitle={t('recovery.pending.sent')}
            sentSubtitle={t('recovery.pending.deadline', {
              time: formatRelativeDateTime(recovery.expiresAt),
            })}
            nextTitle={t('recovery.pending.next')}
            nextIcon={KeyRound}
          />
        </>
      )}
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('recovery.withdraw.title')}
        message={t('recovery.withdraw.message')}
        confirmLabel={t('recovery.withdraw.confirm')}
        cancelLabel={t('recovery.withdraw.keep')}
        onClose={() => setIsConfirming(false)}
        onConfirm={withdrawRequest}
      />
    </Screen>
  );
}
