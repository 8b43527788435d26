import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PaymentSettings } from '../../services/api/schema.generated';
import { getSettings } from '../../services/api/settings';

export const SETTINGS_QUERY_KEY = ['settings'];

export function usePaymentSettings(): UseQueryResult<PaymentSettings> {
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: getSettings,
    meta: { isPersisted: true },
  });
}
