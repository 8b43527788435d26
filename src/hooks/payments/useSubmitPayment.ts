import { useRef } from 'react';
import { hasErrorCode, isRefusal } from '../../services/api/ApiError';
import type { PaymentAttempt } from '../../shared/storage/paymentAttempts';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDeviceServices } from '../useDeviceServices';
import { useIsMountedRef } from '../useIsMountedRef';
import { usePreventBack } from '../usePreventBack';
import { useReplaceFlow, type RootRoute } from '../useReplaceFlow';
import { assertOnline } from './assertOnline';
import type { PaymentOperation, PaymentResult } from './PaymentOperation';
import { useFinishAttempt } from './useFinishAttempt';
import { usePaymentAttemptStore } from './usePaymentAttemptStore';

/**
 * Sends a new payment. A refusal is reported in `error`, and the screen stays. Every other outcome
 * replaces the flow: with the result screen, or with the status screen while it is unknown.
 */
export function useSubmitPayment<Request, Secret, Result extends PaymentResult>(
  operation: PaymentOperation<Request, Secret, Result>,
): AsyncAction<[Request, Secret]> {
  const { random } = useDeviceServices();
  const attemptStore = usePaymentAttemptStore();
  const finishAttempt = useFinishAttempt(operation);
  const replaceFlow = useReplaceFlow();
  const idempotencyKeyRef = useRef<string | null>(null);
  const isMountedRef = useIsMountedRef();
  // A replaced screen stays mounted, and can be pressed, while it animates out.
  const isReplacedRef = useRef(false);

  /** Resolves to null when the outcome is unknown. */
  async function sendAttempt(
    attempt: PaymentAttempt<Request>,
    secret: Secret,
  ): Promise<Result | null> {
    await attemptStore.saveAttempt({ attempt, statusRouteName: operation.statusRouteName });
    try {
      return await operation.sendRequest(attempt, secret);
    } catch (error) {
      if (!isRefusal(error)) {
        return null;
      }
      if (!hasErrorCode(error, 'wrong_pin')) {
        idempotencyKeyRef.current = null;
      }
      await attemptStore.removeAttempt(attempt.idempotencyKey);
      throw error;
    }
  }

  const submission = useAsyncAction(async (request: Request, secret: Secret) => {
    if (isReplacedRef.current || !isMountedRef.current) {
      return;
    }
    assertOnline();
    idempotencyKeyRef.current ??= random.createUuid();
    const attempt = { idempotencyKey: idempotencyKeyRef.current, request };
    const result = await sendAttempt(attempt, secret);
    // The session ended during the request. The stored attempt resumes at the next sign-in.
    if (!isMountedRef.current) {
      return;
    }
    isReplacedRef.current = true;
    if (result === null || operation.isProcessing(result)) {
      replaceFlow({ name: operation.statusRouteName, params: { attempt } } as RootRoute);
      return;
    }
    await finishAttempt(attempt.idempotencyKey, result);
  });

  usePreventBack(submission.isPending);
  return submission;
}
