import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '../../../design-system';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isCentered>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        retryLabel={t('common.retry')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
