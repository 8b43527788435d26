import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design-system';
import { useMerchant } from '../../hooks/session/useMerchant';

export function RejectReasonBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { status, rejectReason } = useMerchant();
  if (status !== 'rejected' || !rejectReason) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={MessageSquareWarning}
      title={t('status.reason')}
      message={rejectReason}
    />
  );
}
