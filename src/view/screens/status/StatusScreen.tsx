import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../design-system';
import { useMerchant, useMerchantQuery } from '../../../hooks/session/useMerchant';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { SignOutHeader } from '../../elements/SignOutHeader';

const ILLUSTRATIONS = { underReview: 'underReview', rejected: 'error', blocked: 'locked' } as const;

export function StatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { status, rejectReason } = useMerchant();
  const { refetch } = useMerchantQuery();
  const state = status === 'rejected' || status === 'blocked' ? status : 'underReview';

  return (
    <Screen
      isCentered
      banner={<OfflineBanner />}
      header={<SignOutHeader title={t('status.title')} />}
      onRefresh={refetch}
    >
      <EmptyState
        illustration={ILLUSTRATIONS[state]}
        title={t(`status.${state}.title`)}
        message={t(`status.${state}.message`, { reason: rejectReason ?? '' })}
      />
    </Screen>
  );
}
