import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { STATUS_POLL_INTERVAL_MS } from '../../config/timing';
import { getSale } from '../../services/api/sales';
import type { Sale, SaleStatus } from '../../services/api/schema.generated';
import { useCancelCharge } from '../charge/useCancelCharge';
import { getSaleQueryKey } from '../sales/useSale';
import { useReplaceFlow } from '../useReplaceFlow';

const RECEIPT_STATUSES: SaleStatus[] = ['approved', 'paid', 'declined', 'refunded'];

export type SaleCancellation = UseMutationResult<Sale, Error, void>;

interface MachineSale {
  saleQuery: UseQueryResult<Sale>;
  cancellation: SaleCancellation;
}

/**
 * Follows a sale on a card machine, and opens its receipt once the card has an answer. A canceled or
 * expired sale is still polled, because an approval that was already on its way overrides either.
 */
export function useMachineSale(saleId: string): MachineSale {
  const queryClient = useQueryClient();
  const replaceFlow = useReplaceFlow();
  const isFocused = useIsFocused();
  const saleQuery = useQuery({
    queryKey: getSaleQueryKey(saleId),
    queryFn: () => getSale(saleId),
    refetchInterval: STATUS_POLL_INTERVAL_MS,
  });
  const cancellation = useCancelCharge(saleId);
  const status = saleQuery.data?.status ?? 'pending';

  useEffect(() => {
    if (!isFocused || status === 'pending') {
      return;
    }
    queryClient.invalidateQueries();
    if (RECEIPT_STATUSES.includes(status)) {
      replaceFlow({ name: 'SaleReceipt', params: { saleId, isNewSale: true } });
    }
  }, [isFocused, status, saleId, queryClient, replaceFlow]);

  return { saleQuery, cancellation };
}
