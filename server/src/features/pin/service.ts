import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { SessionMerchant } from '../auth/queries';
import { hashPin, matchesPinHash } from './pinHash';
import { findPinLockExpiry, recordPinAttempt, setFirstPinHash } from './queries';

export async function createPin(
  { database, pinKeys }: Dependencies,
  userId: string,
  pin: string,
): Promise<void> {
  if (!(await setFirstPinHash(database, userId, hashPin(pinKeys, pin)))) {
    throw new ApiError('pin_already_set', 'a session token alone cannot replace a PIN');
  }
}

/** Throws unless `pin` is correct and not locked. Call it outside any transaction. */
export async function verifyPin(
  { pool, database, clock, pinKeys }: Dependencies,
  { userId, pinHash }: SessionMerchant,
  pin: string,
): Promise<void> {
  if (pinHash === null) {
    throw new ApiError('pin_not_set', 'the merchant has not created a PIN');
  }
  const now = clock.now();
  const isCorrect = matchesPinHash(pinKeys, pinHash, pin);
  const remainingAttempts = await recordPinAttempt(pool, { userId, isCorrect, now });
  if (remainingAttempts === 0) {
    const lockedUntil = await findPinLockExpiry(database, userId, now);
    throw new ApiError('pin_locked', 'the PIN is locked after repeated failures', { lockedUntil });
  }
  if (!isCorrect) {
    throw new ApiError('wrong_pin', 'pin is incorrect', { remainingAttempts });
  }
}
