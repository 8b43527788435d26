import type { QueryKey } from '@tanstack/react-query';
import type { PaymentAttempt } from '../../shared/storage/paymentAttempts';
import type { RootRoute } from '../useReplaceFlow';

export interface PaymentResult {
  id: string;
}

/**
 * Describes one kind of request that carries an idempotency key. Declare it as a module constant.
 * `Request` is stored on the phone as JSON. `Secret`, the PIN or the card, never is.
 */
export interface PaymentOperation<Request, Secret, Result extends PaymentResult> {
  /** The screen that calls `usePaymentStatus`. Its params are `{ attempt }`. */
  statusRouteName: RootRoute['name'];
  sendRequest(attempt: PaymentAttempt<Request>, secret: Secret): Promise<Result>;
  /** Looks the result up by the attempt's idempotency key. */
  findResult(attempt: PaymentAttempt<Request>): Promise<Result | undefined>;
  getResult(resultId: string): Promise<Result>;
  /** The query that the result screen reads. It is filled in, so that the screen draws at once. */
  getResultQueryKey(resultId: string): QueryKey;
  /** True keeps "Checking status…" on screen. */
  isProcessing(result: Result): boolean;
  getResultRoute(result: Result): RootRoute;
}
