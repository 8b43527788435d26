import type { StorageService } from '../../services/device/types';

/** A request that may have reached the server. `request` never contains a PIN or card data. */
export interface PaymentAttempt<Request> {
  idempotencyKey: string;
  request: Request;
}

interface StoredAttempt {
  attempt: PaymentAttempt<unknown>;
  /** The screen that resolves the attempt. */
  statusRouteName: string;
}

export interface PaymentAttemptStore {
  listAttempts(): Promise<StoredAttempt[]>;
  saveAttempt(storedAttempt: StoredAttempt): Promise<void>;
  removeAttempt(idempotencyKey: string): Promise<void>;
}

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs operations in call order, so that a screen never reads an attempt that is being removed. */
function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

/** Attempts outlive the session, so that the same merchant resumes them after a new sign-in. */
export function createPaymentAttemptStore(
  storage: StorageService,
  merchantId: string,
): PaymentAttemptStore {
  const storageKey = `paymentAttempts.${merchantId}`;

  async function readAttempts(): Promise<StoredAttempt[]> {
    return JSON.parse((await storage.getItem(storageKey)) ?? '[]');
  }

  async function replaceAttempt(
    idempotencyKey: string,
    replacements: StoredAttempt[],
  ): Promise<void> {
    const otherAttempts = (await readAttempts()).filter(
      ({ attempt }) => attempt.idempotencyKey !== idempotencyKey,
    );
    await storage.setItem(storageKey, JSON.stringify([...otherAttempts, ...replacements]));
  }

  return {
    listAttempts: () => enqueueOperation(readAttempts),
    saveAttempt: storedAttempt =>
      enqueueOperation(() => replaceAttempt(storedAttempt.attempt.idempotencyKey, [storedAttempt])),
    removeAttempt: idempotencyKey => enqueueOperation(() => replaceAttempt(idempotencyKey, [])),
  };
}
