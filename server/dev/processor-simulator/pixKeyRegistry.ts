import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { requireFound } from '../../src/http/ApiError';
import type {
  PixKeyConfirmation,
  PixKeyRegistration,
  RegistrationResult,
} from '../../src/processor/pixDirectory';
import { OWNER_BY_PIX_KEY } from './pixDirectory';
import type { Simulator } from './Simulator';

export interface SimulatedPixKey extends PixKeyRegistration {
  /** Null once the key is confirmed. */
  confirmationCode: string | null;
}

function createConfirmationCode({ pixKey }: PixKeyRegistration): string | null {
  const needsCode = pixKey.type === 'email' || pixKey.type === 'phone';
  return needsCode ? String(randomInt(100_000, 1_000_000)) : null;
}

function getResult(key: SimulatedPixKey | undefined): RegistrationResult {
  return { status: key?.confirmationCode === null ? 'confirmed' : 'unconfirmed' };
}

/** The keys that Tilim accounts have registered, by reference. */
export function simulatePixKeyRegistry(simulator: Simulator): Map<string, SimulatedPixKey> {
  const keys = new Map<string, SimulatedPixKey>();

  function listUnconfirmedKeys(): SimulatedPixKey[] {
    return [...keys.values()].filter(key => key.confirmationCode).reverse();
  }

  simulator.addCall('/pix-keys', (registration: PixKeyRegistration) => {
    const { reference, merchantId, pixKey } = registration;
    if (Object.hasOwn(OWNER_BY_PIX_KEY, pixKey.value)) {
      return { status: 'taken' };
    }
    for (const key of keys.values()) {
      if (key.merchantId === merchantId && key.pixKey.value === pixKey.value) {
        keys.delete(key.reference);
      }
    }
    keys.set(reference, {
      ...registration,
      confirmationCode: createConfirmationCode(registration),
    });
    return getResult(keys.get(reference));
  });
  simulator.addCall('/pix-keys/confirm', ({ reference, code }: PixKeyConfirmation) => {
    const key = keys.get(reference);
    if (key?.confirmationCode === code) {
      key.confirmationCode = null;
    }
    return getResult(key);
  });
  simulator.addCall('/pix-keys/void', ({ reference }: { reference: string }) => {
    keys.delete(reference);
  });
  simulator.addControl('/confirmation-code', z.object({ pixKey: z.string() }), ({ pixKey }) => {
    const key = listUnconfirmedKeys().find(candidate => candidate.pixKey.value === pixKey);
    return { code: requireFound(key, `unconfirmed key ${pixKey}`).confirmationCode };
  });
  simulator.addSection(() => ({
    title: 'Confirmation codes',
    description: 'The codes that a new e-mail or phone Pix key would receive.',
    rows: listUnconfirmedKeys().map(({ pixKey, confirmationCode }) => ({
      label: String(confirmationCode),
      detail: pixKey.value,
    })),
  }));
  return keys;
}
