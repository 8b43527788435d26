import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { normalizePastedText } from '../../../domain/pastedText';
import type { PeriodFilter } from '../../../domain/periods';
import type { SaleFilter } from '../../services/api/sales';

const SEARCH_DEBOUNCE_MS = 300;

export const DEFAULT_SALES_PERIOD: PeriodFilter = { period: 'last7Days' };

/** What the user has chosen. `searchText` is undefined while the search field is closed. */
interface SaleSelection extends Pick<SaleFilter, 'method' | 'status'> {
  period?: PeriodFilter;
  searchText?: string;
}

export interface SaleFilterState {
  filter: SaleFilter;
  searchText: string | undefined;
  updateSelection(changes: SaleSelection): void;
}

export function useSaleFilter(): SaleFilterState {
  const [selection, setSelection] = useState<SaleSelection>({});
  const { method, status, searchText } = selection;
  const [debouncedText] = useDebounce(normalizePastedText(searchText ?? ''), SEARCH_DEBOUNCE_MS);
  const search = searchText && debouncedText ? debouncedText : undefined;
  // A search covers all dates, unless the user has chosen a period.
  const period = selection.period ?? (searchText === undefined ? DEFAULT_SALES_PERIOD : {});

  return {
    filter: { ...period, method, status, search },
    searchText,
    updateSelection: changes => setSelection(current => ({ ...current, ...changes })),
  };
}
