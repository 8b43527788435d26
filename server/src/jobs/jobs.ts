import type { QueuedJobName } from '../database/jobQueue';
import { deleteExpiredSessions } from '../features/auth/queries';
import {
  enqueuePendingAuthorizations,
  resolveAuthorization,
} from '../features/authorizations/service';
import { resolvePayout } from '../features/outgoing/payoutService';
import { enqueueDueSettlements, settleDueSales } from '../features/settlements/service';
import { deleteExpiredRateLimits } from '../http/rateLimit';
import type { PeriodicJob, QueuedJob } from './job';
import { transferJobs } from './transferJobs';

export const queuedJobs: Record<QueuedJobName, QueuedJob> = {
  resolveAuthorization,
  resolvePayout,
  settleDueSales,
};

export const periodicJobs: Record<string, PeriodicJob> = {
  ...transferJobs,
  deleteExpiredRateLimits: ({ database }) => deleteExpiredRateLimits(database),
  deleteExpiredSessions: ({ database, clock }) => deleteExpiredSessions(database, clock.now()),
  enqueueDueSettlements,
  enqueuePendingAuthorizations,
};
