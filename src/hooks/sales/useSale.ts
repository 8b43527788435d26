import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { InfiniteData, QueryClient, QueryKey, UseQueryResult } from '@tanstack/react-query';
import { STATUS_POLL_INTERVAL_MS } from '../../config/timing';
import { getSale } from '../../services/api/sales';
import type { Sale, SalePage } from '../../services/api/schema.generated';
import { SALE_LIST_QUERY_KEY } from './useSales';

export function getSaleQueryKey(saleId: string): QueryKey {
  return ['sales', 'detail', saleId];
}

function findListedSale(queryClient: QueryClient, saleId: string): Sale | undefined {
  return queryClient
    .getQueriesData<InfiniteData<SalePage>>({ queryKey: SALE_LIST_QUERY_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(sale => sale.id === saleId);
}

/** Starts from the sale's row in a cached list, so it opens offline too, and polls while pending. */
export function useSale(saleId: string): UseQueryResult<Sale> {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: getSaleQueryKey(saleId),
    queryFn: () => getSale(saleId),
    initialData: () => findListedSale(queryClient, saleId),
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' || state.data?.refundStatus === 'pending'
        ? STATUS_POLL_INTERVAL_MS
        : false,
  });
}
