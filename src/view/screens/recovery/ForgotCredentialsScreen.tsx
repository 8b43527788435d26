import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Spinner } from '../../../design-system';
import { useOwnRecovery } from '../../../hooks/recovery/useOwnRecovery';
import { QueryError } from '../../elements/QueryError';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { NewCredentialsView } from './NewCredentialsView';
import { RecoveryProgressView } from './RecoveryProgressView';
import { RecoveryRequestView } from './RecoveryRequestView';

/** "Forgot password" and "Forgot PIN". The status of this phone's request selects the view. */
export function ForgotCredentialsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: recovery, error, refetch } = useOwnRecovery();

  if (recovery === undefined) {
    return (
      <Screen isCentered width="form" header={<ScreenHeader title={t('recovery.title')} />}>
        {error ? (
          <QueryError error={error} onRetry={refetch} />
        ) : (
          <Spinner label={t('common.loading')} />
        )}
      </Screen>
    );
  }
  if (recovery === null) {
    return <RecoveryRequestView />;
  }
  if (recovery.status === 'approved') {
    return <NewCredentialsView />;
  }
  return <RecoveryProgressView recovery={recovery} />;
}
