import type { Dependencies } from '../dependencies';

/** Acts on one record, is safe to repeat, and is retried with backoff when it throws. */
export type QueuedJob = (dependencies: Dependencies, subjectId: string) => Promise<void>;

/**
 * Runs once a minute, on one of the server processes. It finds its work in the tables, so a queued
 * job that a crash lost, or that ran out of retries, is queued again.
 */
export type PeriodicJob = (dependencies: Dependencies) => Promise<void>;
