import { useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
  /** Ignored while a call is pending. It never rejects: a failure is reported in `error`. */
  run(...args: Args): Promise<void>;
  isPending: boolean;
  error: Error | null;
  clearError(): void;
}

/**
 * Tracks a request that carries a PIN, password or card. `useMutation` is unsuitable for those,
 * because it retains its variables in the mutation cache.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): AsyncAction<Args> {
  // A second tap can arrive before the render that reflects `isPending`.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  async function run(...args: Args): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    await action(...args).catch(setError);
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
