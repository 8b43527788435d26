import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Interval } from '../../../domain/intervals';
import { getBusinessDate } from '../../../domain/isoDate';
import { getSalesSummary } from '../../services/api/sales';
import type { SalesSummary } from '../../services/api/schema.generated';
import { getChartRange } from './getChartRange';

/** The key has no date, so the offline copy outlasts midnight. */
export function useSalesSummary(interval: Interval, pageIndex = 0): UseQueryResult<SalesSummary> {
  return useQuery({
    queryKey: ['sales', 'summary', interval, pageIndex],
    queryFn: () => {
      const range = getChartRange(interval, pageIndex, getBusinessDate(new Date()));
      return getSalesSummary({ ...range, interval });
    },
    meta: { isPersisted: pageIndex === 0 },
  });
}
