import type { QueuedJobName } from '../database/jobQueue';
import type { Dependencies } from '../dependencies';
import { deleteExpiredSessions } from '../features/auth/queries';
import {
  enqueuePendingAuthorizations,
  resolveAuthorization,
} from '../features/authorizations/service';
import { deleteExpiredLookups } from '../features/lookups/service';
import { enqueuePendingPayouts, resolvePayout } from '../features/outgoing/payoutService';
import { enqueueDueSettlements, settleDueSales } from '../features/settlements/service';
import { deleteExpiredRateLimits } from '../http/rateLimit';

type QueuedJob = (dependencies: Dependencies, subjectId: string) => Promise<void>;
type PeriodicJob = (dependencies: Dependencies) => Promise<void>;

/** Each acts on one record, is safe to repeat, and is retried with backoff when it throws. */
export const queuedJobs: Record<QueuedJobName, QueuedJob> = {
  resolveAuthorization,
  resolvePayout,
  settleDueSales,
};

/**
 * Each runs once a minute, on one of the server processes. They find their work in the tables, so
 * a job that a crash lost, or that ran out of retries, is queued again.
 */
export const periodicJobs: Record<string, PeriodicJob> = {
  deleteExpiredLookups,
  deleteExpiredRateLimits: ({ database }) => deleteExpiredRateLimits(database),
  deleteExpiredSessions: ({ database, clock }) => deleteExpiredSessions(database, clock.now()),
  enqueueDueSettlements,
  enqueuePendingAuthorizations,
  enqueuePendingPayouts,
};
