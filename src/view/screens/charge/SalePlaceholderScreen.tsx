import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton, Screen } from '../../../design-system';
import type { Sale } from '../../../services/api/schema.generated';
import { QueryError } from '../../elements/QueryError';
import { ScreenHeader } from '../../elements/ScreenHeader';

const SKELETON_HEIGHT = 440;

interface SalePlaceholderScreenProps {
  title: string;
  query: UseQueryResult<Sale>;
}

/** Stands for a screen of one sale until the sale has loaded. */
export function SalePlaceholderScreen({
  title,
  query: { error, refetch },
}: SalePlaceholderScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen width="form" header={<ScreenHeader title={title} />} isCentered={error !== null}>
      {error ? (
        <QueryError error={error} onRetry={refetch} />
      ) : (
        <CardSkeleton label={t('common.loading')} height={SKELETON_HEIGHT} />
      )}
    </Screen>
  );
}
