import type { QueuedJobName } from '../database/jobQueue';
import { deleteExpiredSessions } from '../features/auth/queries';
import {
  enqueuePendingAuthorizations,
  resolveAuthorization,
} from '../features/authorizations/service';
import { enqueueCardMachineRemovals, unpairCardMachine } from '../features/cardMachines/service';
import { enqueueUnresolvedCharges, resolveCharge } from '../features/charges/lifecycleService';
import { resolvePayout } from '../features/outgoing/payoutService';
import { purgeUnmatchedRecoveries } from '../features/recovery/service';
import { enqueuePendingRefunds, resolveRefund } from '../features/refunds/submissionService';
import { enqueueDueSettlements, settleDueSales } from '../features/settlements/service';
import { deleteExpiredRateLimits } from '../http/rateLimit';
import type { PeriodicJob, QueuedJob } from './job';
import { transferJobs } from './transferJobs';

export const queuedJobs: Record<QueuedJobName, QueuedJob> = {
  resolveAuthorization,
  resolveCharge,
  resolvePayout,
  resolveRefund,
  settleDueSales,
  unpairCardMachine,
};

export const periodicJobs: Record<string, PeriodicJob> = {
  ...transferJobs,
  deleteExpiredRateLimits: ({ database }) => deleteExpiredRateLimits(database),
  deleteExpiredSessions: ({ database, clock }) => deleteExpiredSessions(database, clock.now()),
  enqueueCardMachineRemovals,
  enqueueDueSettlements,
  enqueuePendingAuthorizations,
  enqueuePendingRefunds,
  enqueueUnresolvedCharges,
  purgeUnmatchedRecoveries,
};
