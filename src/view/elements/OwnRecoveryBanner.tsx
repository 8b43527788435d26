import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design-system';
import { useOwnRecovery } from '../../hooks/recovery/useOwnRecovery';

/** Leads back to this phone's open recovery request. It draws nothing when there is none. */
export function OwnRecoveryBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: recovery } = useOwnRecovery();

  if (!recovery || recovery.status === 'expired') {
    return null;
  }
  return (
    <Banner
      tone={recovery.status === 'approved' ? 'success' : 'accent'}
      icon={KeyRound}
      title={t(`recovery.${recovery.status}.title`)}
      action={{
        label: t('recovery.view'),
        onPress: () => navigation.navigate('ForgotCredentials'),
      }}
    />
  );
}
