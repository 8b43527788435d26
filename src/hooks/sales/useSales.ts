import { listSales } from '../../services/api/sales';
import type { SalePage } from '../../services/api/schema.generated';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export const SALE_LIST_QUERY_KEY = ['sales', 'list'];

export function useSales(): PagedQuery<SalePage> {
  return usePagedQuery(SALE_LIST_QUERY_KEY, cursor => listSales({ cursor }));
}
