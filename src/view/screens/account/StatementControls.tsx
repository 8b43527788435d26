import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, SegmentedControl } from '../../../design-system';
import {
  CATEGORIES_BY_VIEW,
  STATEMENT_VIEWS,
  switchView,
  type StatementFilter,
} from '../../../hooks/account/statementFilter';
import type { MovementDirection } from '../../../services/api/schema.generated';
import { FilterChip } from '../../elements/FilterChip';
import { PeriodChip } from '../../elements/PeriodChip';

const DIRECTIONS: MovementDirection[] = ['in', 'out'];

export interface StatementFilterProps {
  filter: StatementFilter;
  onChange(filter: StatementFilter): void;
}

export function StatementControls({ filter, onChange }: StatementFilterProps): ReactElement {
  const { t } = useTranslation();
  const categories = CATEGORIES_BY_VIEW[filter.view];

  return (
    <>
      <SegmentedControl
        label={t('account.view')}
        options={STATEMENT_VIEWS.map(value => ({ value, label: t(`account.views.${value}`) }))}
        value={filter.view}
        onChange={view => onChange(switchView(filter, view))}
      />
      <ChipRow>
        <PeriodChip value={filter.period} onChange={period => onChange({ ...filter, period })} />
        <FilterChip
          title={t('account.direction')}
          allLabel={t('account.allDirections')}
          options={DIRECTIONS.map(value => ({ value, label: t(`account.directions.${value}`) }))}
          value={filter.direction}
          onChange={direction => onChange({ ...filter, direction })}
        />
        <FilterChip
          title={t('account.category')}
          allLabel={t('account.allCategories')}
          options={categories.map(value => ({ value, label: t(`account.categories.${value}`) }))}
          value={filter.category}
          onChange={category => onChange({ ...filter, category })}
        />
      </ChipRow>
    </>
  );
}
