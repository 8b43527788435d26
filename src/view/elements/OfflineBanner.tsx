import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBusinessDate } from '../../../domain/isoDate';
import { Banner } from '../../design-system';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the screen's query, which is 0 while it has no data. */
  updatedAt?: number;
}

export function OfflineBanner({ updatedAt }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const isOffline = useIsOffline();

  function describeUpdate(timestamp: number): string {
    const date = getBusinessDate(new Date(timestamp));
    const time = formatTime(timestamp);
    return date === getBusinessDate(new Date())
      ? t('common.updatedAtTime', { time })
      : t('common.updatedOnDate', { date: formatDate(date, 'numericDayMonth'), time });
  }

  if (!isOffline) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={t('common.offline')}
      detail={updatedAt ? describeUpdate(updatedAt) : undefined}
    />
  );
}
