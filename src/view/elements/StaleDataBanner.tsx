import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design-system';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenRefresh } from '../../hooks/useScreenRefresh';
import { OfflineBanner } from './OfflineBanner';

/** Says that a screen's figures are not current: the app is offline, or a request failed. */
export function StaleDataBanner({ refresh }: { refresh: ScreenRefresh }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (refresh.hasPartialFailure && !isOffline) {
    return (
      <Banner
        tone="warning"
        icon={CircleAlert}
        title={t('tabs.updateFailed')}
        action={{ label: t('common.retry'), onPress: refresh.refetchQueries }}
      />
    );
  }
  return <OfflineBanner updatedAt={refresh.updatedAt} />;
}
