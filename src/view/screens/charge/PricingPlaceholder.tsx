import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { ListSkeleton } from '../../../design-system';
import type { PricingQuery } from '../../../hooks/charge/usePricing';
import { QueryError } from '../../elements/QueryError';

const ErrorArea = styled.View`
  flex-grow: 1;
  justify-content: center;
`;

/** Stands for a screen's content until the rates and the settings have loaded. */
export function PricingPlaceholder({ query }: { query: PricingQuery }): ReactElement {
  const { t } = useTranslation();
  if (query.error) {
    return (
      <ErrorArea>
        <QueryError error={query.error} onRetry={query.refetch} />
      </ErrorArea>
    );
  }
  return <ListSkeleton label={t('common.loading')} rowCount={6} hasSectionLabel />;
}
