import type { PeriodFilter } from '../../../domain/periods';
import type { RequestQuery } from '../../services/api/RequestQuery';
import type { MovementDirection, MovementType } from '../../services/api/schema.generated';

const TYPES_BY_CATEGORY = {
  pix: ['pix_in', 'pix_out'],
  ted: ['ted_out'],
  p2p: ['p2p_in', 'p2p_out'],
  bill: ['bill'],
  sales: ['sale_settlement'],
  fee: ['fee'],
  pixReturn: ['refund'],
} satisfies Record<string, MovementType[]>;
export type MovementCategory = keyof typeof TYPES_BY_CATEGORY;

export const STATEMENT_VIEWS = ['statement', 'transfers'] as const;
export type StatementView = (typeof STATEMENT_VIEWS)[number];

export const CATEGORIES_BY_VIEW: Record<StatementView, MovementCategory[]> = {
  statement: ['pix', 'ted', 'p2p', 'bill', 'sales', 'fee', 'pixReturn'],
  transfers: ['pix', 'ted', 'p2p', 'pixReturn'],
};

export interface StatementFilter {
  view: StatementView;
  period: PeriodFilter;
  direction?: MovementDirection;
  category?: MovementCategory;
}

export function createEmptyFilter(view: StatementView): StatementFilter {
  return { view, period: {} };
}

export function isFilterActive({ period, direction, category }: StatementFilter): boolean {
  return Boolean(period.period ?? period.startDate ?? direction ?? category);
}

/** Keeps the filter's category only if `view` has it. */
export function switchView(filter: StatementFilter, view: StatementView): StatementFilter {
  const category = CATEGORIES_BY_VIEW[view].find(candidate => candidate === filter.category);
  return { ...filter, view, category };
}

export function toStatementQuery(filter: StatementFilter): RequestQuery<'exportMovements'> {
  const { view, period, direction, category } = filter;
  if (view === 'statement' && !category) {
    return { ...period, direction };
  }
  const categories = category ? [category] : CATEGORIES_BY_VIEW[view];
  const type = categories.flatMap(name => TYPES_BY_CATEGORY[name]).join(',');
  return { ...period, direction, type };
}
