import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton, Screen } from '../../../design-system';
import { usePinPrompt } from '../../../hooks/pin/usePinPrompt';
import { useDeleteAccount, useDeletionBlockers } from '../../../hooks/security/useAccountDeletion';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { OnlineButton } from '../../elements/OnlineButton';
import { PinSheet } from '../../elements/PinSheet';
import { QueryError } from '../../elements/QueryError';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { StaleDataBanner } from '../../elements/StaleDataBanner';
import { ConsequenceList } from './ConsequenceList';
import { BlockerList } from './BlockerList';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDeletionBlockers();
  const refresh = useScreenRefresh([query]);
  const deleteAccount = useDeleteAccount();
  const prompt = usePinPrompt(deleteAccount);
  const blockers = query.data?.items;
  const hasBlockers = blockers !== undefined && blockers.length > 0;

  return (
    <Screen
      width="form"
      isCentered={query.isLoadingError}
      header={<ScreenHeader title={t('deletion.title')} />}
      banner={<StaleDataBanner refresh={refresh} />}
      onRefresh={refresh.refetchQueries}
      footer={
        blockers && (
          <OnlineButton
            label={t('deletion.submit')}
            variant="destructive"
            isDisabled={hasBlockers}
            disabledReason={t('deletion.refused.reason')}
            onPress={prompt.open}
          />
        )
      }
    >
      <ErrorBanner error={prompt.requestError} />
      {query.isPending && <ListSkeleton label={t('common.loading')} rowCount={3} />}
      {query.isLoadingError && <QueryError error={query.error} onRetry={refresh.refetchQueries} />}
      {hasBlockers && <BlockerList blockers={blockers} />}
      {blockers?.length === 0 && <ConsequenceList subject="account" />}
      <PinSheet prompt={prompt} subtitle={t('deletion.pinPurpose')} onSubmit={deleteAccount.run} />
    </Screen>
  );
}
