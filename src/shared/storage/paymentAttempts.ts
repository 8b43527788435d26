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

/** Attempts outlive the session, so that the same merchant resumes them after a new sign-in. */
export function createPaymentAttemptStore(
  storage: StorageService,
  merchantId: string,
): PaymentAttemptStore {
  const storageKey = `paymentAttempts.${merchantId}`;

  async function listAttempts(): Promise<StoredAttempt[]> {
    return JSON.parse((await storage.getItem(storageKey)) ?? '[]');
  }

  async function listOtherAttempts(idempotencyKey: string): Promise<StoredAttempt[]> {
    const storedAttempts = await listAttempts();
    return storedAttempts.filter(({ attempt }) => attempt.idempotencyKey !== idempotencyKey);
  }

  return {
    listAttempts,
    async saveAttempt(storedAttempt) {
      const otherAttempts = await listOtherAttempts(storedAttempt.attempt.idempotencyKey);
      await storage.setItem(storageKey, JSON.stringify([...otherAttempts, storedAttempt]));
    },
    async removeAttempt(idempotencyKey) {
      await storage.setItem(storageKey, JSON.stringify(await listOtherAttempts(idempotencyKey)));
    },
  };
}
