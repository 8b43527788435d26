import { vi } from 'vitest';
import { lockAccount } from '../../src/features/deletion/queries';
import { database, dependencies } from './server';

export function waitUntil(checkCondition) {
  return vi.waitUntil(checkCondition, { timeout: 40_000, interval: 50 });
}

export function waitForBlockedQueries(expectedCount) {
  return waitUntil(async () => {
    const { rowCount } = await dependencies.pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount >= expectedCount;
  });
}

/** Starts work, and runs `interruptWork` while that work waits for the lock of `accountId`. */
export function interruptAtAccountLock({ accountId }, startWork, interruptWork) {
  return database.transaction().execute(async transaction => {
    await lockAccount(transaction, accountId);
    const work = Promise.resolve(startWork());
    await waitForBlockedQueries(1);
    return { work, ...(await interruptWork()) };
  });
}
