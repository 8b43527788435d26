import { deleteExpiredLookups } from '../features/lookups/service';
import { enqueuePendingPayouts } from '../features/outgoing/payoutService';
import type { PeriodicJob } from './job';

export const transferJobs: Record<string, PeriodicJob> = {
  deleteExpiredLookups,
  enqueuePendingPayouts,
};
