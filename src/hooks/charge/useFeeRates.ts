import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listFeeRates } from '../../services/api/fees';
import type { FeeRate } from '../../services/api/schema.generated';

export function useFeeRates(): UseQueryResult<FeeRate[]> {
  return useQuery({ queryKey: ['fees'], queryFn: listFeeRates, meta: { isPersisted: true } });
}
