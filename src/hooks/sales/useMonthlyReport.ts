import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getMonthlyReport } from '../../services/api/reports';
import type { MonthlyReport } from '../../services/api/schema.generated';

/** `month` is `YYYY-MM`. */
export function useMonthlyReport(month: string): UseQueryResult<MonthlyReport> {
  return useQuery({
    queryKey: ['reports', month],
    queryFn: () => getMonthlyReport(month),
    meta: { isPersisted: true },
  });
}
