import type { QueuedJobName } from '../database/jobQueue';
import type { Dependencies } from '../dependencies';
import { deleteExpiredSessions } from '../features/auth/queries';
import {
  enqueuePendingAuthorizations,
  resolveAuthorization,
} from '../features/authorizations/service';
import { enqueueCardMachineRemovals, unpairCardMachine } from '../features/cardMachines/service';
import { enqueueUnresolvedCharges, resolveCharge } from '../features/charges/lifecycleService';
import { deleteExpiredLookups } from '../features/lookups/service';
import { enqueuePendingPayouts, resolvePayout } from '../features/outgoing/payoutService';
import { unregisterRemovedPixKeys } from '../features/pixKeys/service';
import { purgeUnmatchedRecoveries } from '../features/recovery/service';
import { enqueuePendingRefunds, resolveRefund } from '../features/refunds/submissionService';
import { enqueueDueSettlements, settleDueSales } from '../features/settlements/service';
import { dispatchDueTeds } from '../features/ted/service';
import { deleteExpiredRateLimits } from '../http/rateLimit';

/** Acts on one record, is safe to repeat, and is retried with backoff when it throws. */
type QueuedJob = (dependencies: Dependencies, subjectId: string) => Promise<void>;

/**
 * Runs once a minute, on one of the server processes. It finds its work in the tables, so a queued
 * job that a crash lost, or that ran out of retries, is queued again.
 */
type PeriodicJob = (dependencies: Dependencies) => Promise<void>;

export const queuedJobs: Record<QueuedJobName, QueuedJob> = {
  resolveAuthorization,
  resolveCharge,
  resolvePayout,
  resolveRefund,
  settleDueSales,
  unpairCardMachine,
};

export const periodicJobs: Record<string, PeriodicJob> = {
  deleteExpiredLookups,
  deleteExpiredRateLimits: ({ database }) => deleteExpiredRateLimits(database),
  deleteExpiredSessions: ({ database, clock }) => deleteExpiredSessions(database, clock.now()),
  dispatchDueTeds,
  enqueueCardMachineRemovals,
  enqueueDueSettlements,
  enqueuePendingAuthorizations,
  enqueuePendingPayouts,
  enqueuePendingRefunds,
  enqueueUnresolvedCharges,
  purgeUnmatchedRecoveries,
  unregisterRemovedPixKeys,
};
