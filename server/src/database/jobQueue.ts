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
 * Queues one job for each of `subjectIds`, replacing a waiting job for the same subject.
 * Call it outside money transactions: it sends a NOTIFY, which serializes commits.
 */
export async function enqueueJobs(
  database: Database,
  jobName: QueuedJobName,
  subjectIds: string[],
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${jobName}, json_build_object('subjectId', subject_id), job_key := ${jobName} || subject_id)
    from unnest(${subjectIds}::text[]) as subject_id`.execute(database);
}
