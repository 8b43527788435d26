import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton, Screen } from '../../../design-system';
import { usePinPrompt } from '../../../hooks/pin/usePinPrompt';
import { useDeleteAccount, useDeletionObstacles } from '../../../hooks/security/useAccountDeletion';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { OnlineButton } from '../../elements/OnlineButton';
import { PinSheet } from '../../elements/PinSheet';
import { QueryError } from '../../elements/QueryError';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { StaleDataBanner } from '../../elements/StaleDataBanner';
import { ConsequenceList } from './ConsequenceList';
import { ObstacleList } from './ObstacleList';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDeletionObstacles();
  const refresh = useScreenRefresh([query]);
  const deleteAccount = useDeleteAccount();
  const prompt = usePinPrompt(deleteAccount);
  const obstacles = query.data?.items;
  const hasObstacles = obstacles !== undefined && obstacles.length > 0;

  return (
    <Screen
      width="form"
      isCentered={query.isLoadingError}
      header={<ScreenHeader title={t('deletion.title')} />}
      banner={<StaleDataBanner refresh={refresh} />}
      onRefresh={refresh.refetchQueries}
      footer={
        obstacles && (
          <OnlineButton
            label={t('deletion.submit')}
            variant="destructive"
            isDisabled={hasObstacles}
            disabledReason={t('deletion.refused.reason')}
            onPress={prompt.open}
          />
        )
      }
    >
      <ErrorBanner error={prompt.requestError} />
      {query.isPending && <ListSkeleton label={t('common.loading')} rowCount={3} />}
      {query.isLoadingError && <QueryError error={query.error} onRetry={refresh.refetchQueries} />}
      {hasObstacles && <ObstacleList obstacles={obstacles} />}
      {obstacles?.length === 0 && <ConsequenceList subject="account" />}
      <PinSheet prompt={prompt} subtitle={t('deletion.pinPurpose')} onSubmit={deleteAccount.run} />
    </Screen>
  );
}
