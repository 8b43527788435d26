import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { cancelCharge } from '../../services/api/charges';
import type { Sale } from '../../services/api/schema.generated';
import { getSaleQueryKey } from '../sales/useSale';

/** The result is a paid sale when the buyer was faster. */
export function useCancelCharge(saleId: string): UseMutationResult<Sale, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelCharge(saleId),
    onSuccess(sale) {
      queryClient.invalidateQueries();
      queryClient.setQueryData(getSaleQueryKey(saleId), sale);
    },
  });
}
