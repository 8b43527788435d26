import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design-system';
import { useRecoveryAlerts } from '../../hooks/recovery/useRecoveryAlerts';
import { OwnRecoveryBanner } from './OwnRecoveryBanner';

/** Shows a signed-in merchant the account's open recovery requests, if there are any. */
export function RecoveryAlertBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: alerts = [] } = useRecoveryAlerts();

  if (alerts.length === 0) {
    return <OwnRecoveryBanner />;
  }
  return (
    <Banner
      tone="error"
      icon={ShieldAlert}
      title={t('recovery.alert.banner')}
      action={{
        label: t('recovery.alert.review'),
        onPress: () => navigation.navigate('RecoveryAlert'),
      }}
    />
  );
}
