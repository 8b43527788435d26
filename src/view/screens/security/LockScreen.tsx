import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState, Logo, Screen } from '../../../design-system';
import { useUnlockSession } from '../../../hooks/security/useBiometricLock';
import { useSignOut } from '../../../hooks/session/useSignOut';
import { ErrorBanner } from '../../elements/ErrorBanner';

/** Replaces the navigator, so that no screen with a figure is mounted while the app is locked. */
export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const unlock = useUnlockSession();
  const signOut = useSignOut();

  const promptAtLaunch = useEffectEvent(() => unlock.run());
  useEffect(() => {
    promptAtLaunch();
  }, []);

  return (
    <Screen
      width="form"
      isCentered
      header={
        <Column align="center" paddingY="lg">
          <Logo size={40} />
        </Column>
      }
      footer={
        <>
          <Button
            label={t('security.lockScreen.unlock')}
            icon={FingerprintPattern}
            isLoading={unlock.isPending}
            onPress={unlock.run}
          />
          <Button label={t('profile.signOut')} variant="text" onPress={signOut} />
        </>
      }
    >
      <EmptyState
        illustration="locked"
        title={t('security.lockScreen.title')}
        message={t('security.lockScreen.message')}
      />
      <ErrorBanner error={unlock.error} />
    </Screen>
  );
}
