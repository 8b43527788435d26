import { enqueueJobs, type QueuedJobName } from '../database/jobQueue';
import type { Dependencies } from '../dependencies';

/**
 * Runs the processor call for a record that is already committed as pending. A failure leaves the
 * outcome unknown, so the record stays pending and `recoveryJob` asks the processor until it knows.
 */
export async function callWithRecovery(
  { database, logger }: Dependencies,
  recoveryJob: { name: QueuedJobName; subjectId: string },
  callProcessor: () => Promise<void>,
): Promise<void> {
  try {
    await callProcessor();
  } catch (error) {
    logger.warn({ error, recoveryJob }, 'outcome of a processor call is unknown');
    await enqueueJobs(database, recoveryJob.name, [recoveryJob.subjectId]);
  }
}
