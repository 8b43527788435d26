import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { STATUS_POLL_INTERVAL_MS } from '../../config/timing';
import { cancelIdempotencyKey } from '../../services/api/idempotencyKeys';
import type { PaymentAttempt } from '../../shared/storage/paymentAttempts';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useIsOffline } from '../useIsOffline';
import { usePreventBack } from '../usePreventBack';
import { assertOnline } from './assertOnline';
import type { PaymentOperation, PaymentResult } from './PaymentOperation';
import { useFinishAttempt } from './useFinishAttempt';
import { usePaymentAttemptStore } from './usePaymentAttemptStore';

/**
 * - `checking`: the first lookup has not answered.
 * - `unreachable`: the lookup fails.
 * - `notFound`: the server has nothing under the key, though the request may still arrive.
 * - `processing`: the server has the payment, without a final result.
 * - `canceled`: the key is consumed, so the payment can never happen.
 */
type PaymentPhase = 'checking' | 'unreachable' | 'notFound' | 'processing' | 'canceled';

export interface PaymentStatus<Secret> {
  phase: PaymentPhase;
  /** False while leaving could lead the user to pay a second time under a new key. */
  canLeave: boolean;
  /** Sends the request again under the same key. */
  resend: AsyncAction<[Secret]>;
  cancel: AsyncAction<[]>;
}

function getLookupPhase(lookup: UseQueryResult<unknown>, isOffline: boolean): PaymentPhase {
  if (lookup.data) {
    return 'processing';
  }
  if (lookup.isError || isOffline) {
    return 'unreachable';
  }
  return lookup.data === null ? 'notFound' : 'checking';
}

/** Polls an attempt, by key and then by ID, and opens the result screen once it is final. */
export function usePaymentStatus<Request, Secret, Result extends PaymentResult>(
  operation: PaymentOperation<Request, Secret, Result>,
  attempt: PaymentAttempt<Request>,
): PaymentStatus<Secret> {
  const { idempotencyKey } = attempt;
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const attemptStore = usePaymentAttemptStore();
  const finishAttempt = useFinishAttempt(operation);
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const [isCanceled, setIsCanceled] = useState(false);

  const queryKey = ['paymentAttempts', idempotencyKey];
  const lookup = useQuery<Result | null>({
    queryKey,
    async queryFn() {
      const resultId = queryClient.getQueryData<PaymentResult | null>(queryKey)?.id;
      return resultId
        ? operation.getResult(resultId)
        : ((await operation.findResult(attempt)) ?? null);
    },
    enabled: !isCanceled,
    refetchInterval: STATUS_POLL_INTERVAL_MS,
  });
  const result = lookup.data;

  useEffect(() => {
    if (!result || !isFocused) {
      return undefined;
    }
    if (!operation.isProcessing(result)) {
      finishAttempt(idempotencyKey, result);
      return undefined;
    }
    // A user who leaves a processing payment follows it in Sales or in the statement.
    return navigation.addListener('beforeRemove', () => {
      queryClient.invalidateQueries();
      attemptStore.removeAttempt(idempotencyKey);
    });
  }, [
    result,
    isFocused,
    operation,
    idempotencyKey,
    finishAttempt,
    navigation,
    queryClient,
    attemptStore,
  ]);

  // A refused resend proves nothing about the first request, so the attempt stays stored.
  const resend = useAsyncAction(async (secret: Secret) => {
    assertOnline();
    const resentResult = await operation.sendRequest(attempt, secret);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, resentResult);
  });

  const cancel = useAsyncAction(async () => {
    const { canceled } = await cancelIdempotencyKey(idempotencyKey);
    if (!canceled) {
      await lookup.refetch();
      return;
    }
    await attemptStore.removeAttempt(idempotencyKey);
    setIsCanceled(true);
  });

  const phase = isCanceled ? 'canceled' : getLookupPhase(lookup, isOffline);
  const canLeave = phase !== 'checking' && phase !== 'notFound';
  usePreventBack(!canLeave);
  return { phase, canLeave, resend, cancel };
}
