import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { STATUS_POLL_INTERVAL_MS } from '../../config/timing';
import { getSale } from '../../services/api/sales';
import type { Sale } from '../../services/api/schema.generated';
import { getListedItemOptions } from '../getListedItemOptions';
import { SALE_LIST_QUERY_KEY } from './useSales';

export function getSaleQueryKey(saleId: string): QueryKey {
  return ['sales', 'detail', saleId];
}

/** Polls while the sale or its refund is pending. */
export function useSale(saleId: string): UseQueryResult<Sale> {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: getSaleQueryKey(saleId),
    queryFn: () => getSale(saleId),
    ...getListedItemOptions<Sale>(queryClient, SALE_LIST_QUERY_KEY, saleId),
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' || state.data?.refundStatus === 'pending'
        ? STATUS_POLL_INTERVAL_MS
        : false,
  });
}
