import { sql } from 'kysely';
import type { Database } from './connection';

export type QueuedJobName =
  | 'resolveAuthorization'
  | 'resolveCharge'
  | 'resolvePayout'
  | 'resolveRefund'
  | 'settleDueSales'
  | 'unpairCardMachine';

/**
 * A lower value runs first, and periodic jobs have 0. Jobs that call the processor run last, so
 * that their timeouts during its outage do not delay a settlement.
 */
function getPriority(jobName: QueuedJobName): number {
  return jobName === 'settleDueSales' ? 0 : 1;
}

/**
 * Queues one job for each of `subjectIds`. A job that is already waiting keeps its position.
 * Call it outside money transactions: it sends a NOTIFY, which serializes commits.
 */
export async function enqueueJobs(
  database: Database,
  jobName: QueuedJobName,
  subjectIds: string[],
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${jobName}, json_build_object('subjectId', subject_id), job_key := ${jobName} || subject_id,
      job_key_mode := 'preserve_run_at', priority := ${getPriority(jobName)})
    from unnest(${subjectIds}::text[]) as subject_id`.execute(database);
}
