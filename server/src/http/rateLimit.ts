import { hash } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/connection';
import { ApiError } from './ApiError';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

function createLimiter(pool: Pool, rateLimit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rateLimit.name,
    points: rateLimit.maxAttempts,
    duration: rateLimit.windowSeconds,
  });
}

/** Counts one attempt by `subject`, such as an IP address, and throws past the limit. */
export async function consumeAttempt(
  pool: Pool,
  rateLimit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(pool, rateLimit).consume(hash('sha256', subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) {
      throw error;
    }
    throw new ApiError(
      'rate_limited',
      `${rateLimit.name} allows ${rateLimit.maxAttempts} attempts in ${rateLimit.windowSeconds} s`,
      { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) },
    );
  }
}

/** Uncounts one attempt, for limits that apply to failures only. */
export async function restoreAttempt(
  pool: Pool,
  rateLimit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(pool, rateLimit).reward(hash('sha256', subject));
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}
