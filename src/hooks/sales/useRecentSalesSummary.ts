import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { addDays, getBusinessDate } from '../../../domain/isoDate';
import { getSalesSummary } from '../../services/api/sales';
import type { SalesSummary } from '../../services/api/schema.generated';

const RECENT_DAY_COUNT = 7;

function getRecentSalesSummary(): Promise<SalesSummary> {
  const endDate = getBusinessDate(new Date());
  const startDate = addDays(endDate, 1 - RECENT_DAY_COUNT);
  return getSalesSummary({ startDate, endDate, interval: 'day' });
}

/** The last 7 days, today included. The key has no date, so the offline copy outlasts midnight. */
export function useRecentSalesSummary(): UseQueryResult<SalesSummary> {
  return useQuery({
    queryKey: ['sales', 'summary', 'recent'],
    queryFn: getRecentSalesSummary,
    meta: { isPersisted: true },
  });
}
