import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { transitionRecovery } from './queries';

const RECOVERY_LIFETIME_MS = 48 * 60 * 60_000;

/** Returns the deadline for a review or, once approved, for setting the new credentials. */
export function getRecoveryExpiry(now: Date): Date {
  return new Date(now.getTime() + RECOVERY_LIFETIME_MS);
}

async function decideRecovery(
  database: Database,
  recoveryId: string,
  now: Date,
  decision: { status: 'approved' | 'rejected'; expiresAt?: Date },
): Promise<{ merchantId: string }> {
  const condition = { recoveryId, fromStatus: 'pending', now } as const;
  const recovery = await transitionRecovery(database, condition, decision);
  if (!recovery) {
    throw new ApiError('recovery_not_pending', `recovery request ${recoveryId} is not pending`);
  }
  return recovery;
}

export function approveRecovery(
  database: Database,
  recoveryId: string,
  now: Date,
): Promise<{ merchantId: string }> {
  const expiresAt = getRecoveryExpiry(now);
  return decideRecovery(database, recoveryId, now, { status: 'approved', expiresAt });
}

export function rejectRecovery(
  database: Database,
  recoveryId: string,
  now: Date,
): Promise<{ merchantId: string }> {
  return decideRecovery(database, recoveryId, now, { status: 'rejected' });
}
