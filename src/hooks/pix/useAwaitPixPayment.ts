import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { STATUS_POLL_INTERVAL_MS } from '../../config/timing';
import { listPixCodePayments } from '../../services/api/pix';
import { getMovementQueryKey } from '../account/useMovement';
import { useIsOffline } from '../useIsOffline';
import { useReplaceFlow } from '../useReplaceFlow';

/** Polls the Pix code `txid`, and replaces the flow with the receipt of its first payment. */
export function useAwaitPixPayment(txid: string): void {
  const queryClient = useQueryClient();
  const replaceFlow = useReplaceFlow();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { data: payments } = useQuery({
    queryKey: ['pixCodePayments', txid],
    queryFn: () => listPixCodePayments(txid),
    enabled: isFocused && !isOffline,
    refetchInterval: STATUS_POLL_INTERVAL_MS,
  });
  const payment = payments?.[0];

  useEffect(() => {
    if (!payment || !isFocused) {
      return;
    }
    queryClient.invalidateQueries();
    queryClient.setQueryData(getMovementQueryKey(payment.id), payment);
    replaceFlow({
      name: 'MovementReceipt',
      params: { movementId: payment.id, isNewPayment: true },
    });
  }, [payment, isFocused, queryClient, replaceFlow]);
}
