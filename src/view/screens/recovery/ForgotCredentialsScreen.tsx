import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../../design-system';
import { useOwnRecovery } from '../../../hooks/recovery/useOwnRecovery';
import { PlaceholderScreen } from '../../elements/PlaceholderScreen';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { NewCredentialsView } from './NewCredentialsView';
import { RecoveryProgressView } from './RecoveryProgressView';
import { RecoveryRequestView } from './RecoveryRequestView';

/** "Forgot password" and "Forgot PIN". The status of this phone's request selects the view. */
export function ForgotCredentialsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnRecovery();
  const recovery = query.data;

  if (recovery === undefined) {
    return (
      <PlaceholderScreen header={<ScreenHeader title={t('recovery.title')} />} query={query}>
        <ListSkeleton label={t('common.loading')} rowCount={3} />
      </PlaceholderScreen>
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
