import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PaymentSettings } from '../../services/api/schema.generated';
import { getSettings } from '../../services/api/settings';

export function usePaymentSettings(): UseQueryResult<PaymentSettings> {
  return useQuery({ queryKey: ['settings'], queryFn: getSettings, meta: { isPersisted: true } });
}
