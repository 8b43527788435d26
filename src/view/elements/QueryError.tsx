import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../design-system';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../shared/i18n/getErrorMessage';

interface QueryErrorProps {
  error: unknown;
  onRetry: () => void;
  isCard?: boolean;
}

/** Takes the place of content that could not be loaded. */
export function QueryError({ error, onRetry, isCard }: QueryErrorProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <ErrorState
      title={t('common.loadFailed')}
      message={getErrorMessage(error, t)}
      retryLabel={t('common.retry')}
      onRetry={onRetry}
      isOffline={isOffline}
      isCard={isCard}
    />
  );
}
