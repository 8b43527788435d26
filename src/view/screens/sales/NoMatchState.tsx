import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../design-system';
import type { SaleFilterState } from '../../../hooks/sales/useSaleFilter';

export function NoMatchState({ filter, updateSelection }: SaleFilterState): ReactElement {
  const { t } = useTranslation();

  function selectAllSales(): void {
    updateSelection({ period: {}, method: undefined, status: undefined, searchText: undefined });
  }

  return (
    <EmptyState
      isBelowContent
      illustration="noMatch"
      title={t('sales.noMatch.title')}
      message={t(filter.search ? 'sales.noMatch.searchMessage' : 'sales.noMatch.filterMessage')}
      action={{ label: t('sales.noMatch.action'), variant: 'outline', onPress: selectAllSales }}
    />
  );
}
