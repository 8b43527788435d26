import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SALE_METHODS } from '../../../../domain/saleMethods';
import { MAX_SEARCH_LENGTH } from '../../../../domain/saleSearch';
import { ChipRow, SearchField } from '../../../design-system';
import type { SaleFilterState } from '../../../hooks/sales/useSaleFilter';
import type { SaleStatus } from '../../../services/api/schema.generated';
import { FilterChip } from '../../elements/FilterChip';
import { PeriodChip } from '../../elements/PeriodChip';

const STATUSES: SaleStatus[] = [
  'approved',
  'paid',
  'pending',
  'declined',
  'refunded',
  'expired',
  'canceled',
];

export function SaleSearchField({
  searchText = '',
  updateSelection,
}: SaleFilterState): ReactElement {
  const { t } = useTranslation();

  return (
    <SearchField
      autoFocus
      label={t('sales.search.open')}
      placeholder={t('sales.search.placeholder')}
      clearLabel={t('sales.search.clear')}
      maxLength={MAX_SEARCH_LENGTH}
      value={searchText}
      onChangeText={text => updateSelection({ searchText: text })}
    />
  );
}

export function SaleFilterChips({ filter, updateSelection }: SaleFilterState): ReactElement {
  const { t } = useTranslation();

  return (
    <ChipRow>
      <PeriodChip value={filter} onChange={period => updateSelection({ period })} />
      <FilterChip
        title={t('sales.filter.method')}
        allLabel={t('sales.filter.allMethods')}
        options={SALE_METHODS.map(value => ({ value, label: t(`sales.shortMethod.${value}`) }))}
        value={filter.method}
        onChange={method => updateSelection({ method })}
      />
      <FilterChip
        title={t('sales.filter.status')}
        allLabel={t('sales.filter.allStatuses')}
        options={STATUSES.map(value => ({ value, label: t(`sales.status.${value}`) }))}
        value={filter.status}
        onChange={status => updateSelection({ status })}
      />
    </ChipRow>
  );
}
