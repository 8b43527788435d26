import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Logo, Screen, Spinner } from '../../../design-system';
import { useMerchantQuery } from '../../../hooks/session/useMerchant';
import { useSignOut } from '../../../hooks/session/useSignOut';
import { QueryError } from '../../elements/QueryError';

/** Shown while a session's merchant is neither cached nor loaded. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const { error, refetch } = useMerchantQuery();
  const signOut = useSignOut();

  if (error) {
    return (
      <Screen
        isCentered
        footer={<Button label={t('profile.signOut')} variant="text" onPress={signOut} />}
      >
        <QueryError error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen isCentered>
      <Column align="center" gap="xl">
        <Logo size={56} />
        <Spinner label={t('common.loading')} />
      </Column>
    </Screen>
  );
}
