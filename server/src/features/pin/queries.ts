import type { Pool } from 'pg';
import type { Database } from '../../database/connection';
import { queryRow } from '../../database/statements';

const MAX_PIN_ATTEMPTS = 3;
const PIN_LOCK_DURATION = '30 minutes';

/**
 * Counts a PIN attempt under the row's lock and commits it, so parallel attempts are counted one
 * by one. Returns the attempts that remain, which is 0 when the PIN is, or already was, locked.
 * Only a failure waits for the disk: a crash that loses a reset leaves the count too high, not low.
 */
export async function recordPinAttempt(
  pool: Pool,
  attempt: { userId: string; isCorrect: boolean; now: Date },
): Promise<number> {
  const user = await queryRow<{ remainingAttempts: number }>(pool, {
    name: 'recordPinAttempt',
    text: `
      update users set
        pin_failure_count = case when $2 then 0 else (pin_failure_count + 1) % $4 end,
        pin_locked_until =
          case when not $2 and pin_failure_count + 1 = $4 then $3::timestamptz + $5::interval end
      where id = $1 and (pin_locked_until is null or pin_locked_until <= $3)
      returning case when pin_locked_until is null then $4 - pin_failure_count else 0 end
        as "remainingAttempts",
        case when $2 then set_config('synchronous_commit', 'off', true) end`,
    values: [attempt.userId, attempt.isCorrect, attempt.now, MAX_PIN_ATTEMPTS, PIN_LOCK_DURATION],
  });
  return user?.remainingAttempts ?? 0;
}

export async function findPinLockExpiry(
  database: Database,
  userId: string,
  now: Date,
): Promise<Date | undefined> {
  const user = await database
    .selectFrom('users')
    .select('pinLockedUntil')
    .where('id', '=', userId)
    .where('pinLockedUntil', '>', now)
    .executeTakeFirst();
  return user?.pinLockedUntil ?? undefined;
}

/** Returns false, and changes nothing, when the user already has a PIN. */
export async function setFirstPinHash(
  database: Database,
  userId: string,
  pinHash: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set({ pinHash })
    .where('id', '=', userId)
    .where('pinHash', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
