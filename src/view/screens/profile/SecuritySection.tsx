import { useNavigation } from '@react-navigation/native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionLabel, SwitchRow } from '../../../design-system';
import { useBiometricLockSetting } from '../../../hooks/security/useBiometricLock';
import { ErrorBanner } from '../../elements/ErrorBanner';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state: lockState, setEnabled } = useBiometricLockSetting();
  // A lock that is on can be turned off even after the last fingerprint is removed.
  const isLockUnavailable = lockState?.isAvailable === false && !lockState.isEnabled;

  return (
    <>
      <SectionLabel label={t('security.title')} />
      <ListCard>
        <ListRow
          icon={LockKeyhole}
          title={t('security.pin.title')}
          hasChevron
          onPress={() => navigation.navigate('ChangePin')}
        />
        <ListRow
          icon={KeyRound}
          title={t('security.password.title')}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={Smartphone}
          title={t('security.devices.title')}
          hasChevron
          onPress={() => navigation.navigate('Devices')}
        />
        {isLockUnavailable ? (
          <ListRow
            icon={FingerprintPattern}
            tone="neutral"
            title={t('security.biometricLock.title')}
            subtitle={t('security.biometricLock.unavailable')}
          />
        ) : (
          <SwitchRow
            icon={FingerprintPattern}
            title={t('security.biometricLock.title')}
            subtitle={t('security.biometricLock.description')}
            value={lockState?.isEnabled ?? false}
            onChange={setEnabled.run}
          />
        )}
      </ListCard>
      <ErrorBanner error={setEnabled.error} />
    </>
  );
}
