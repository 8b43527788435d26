import { deleteExpiredLookups } from '../features/lookups/service';
import { enqueuePendingPayouts } from '../features/outgoing/payoutService';
import { unregisterRemovedPixKeys } from '../features/pixKeys/service';
import { dispatchDueTeds } from '../features/ted/service';
import type { PeriodicJob } from './job';

export const transferJobs: Record<string, PeriodicJob> = {
  deleteExpiredLookups,
  dispatchDueTeds,
  enqueuePendingPayouts,
  unregisterRemovedPixKeys,
};
