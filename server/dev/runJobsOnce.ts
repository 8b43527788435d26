import { runOnce } from 'graphile-worker';
import type { Dependencies } from '../src/dependencies';
import { periodicJobs } from '../src/jobs/jobs';
import { createWorkerOptions } from '../src/jobs/worker';

/** Runs what the worker runs in one minute: each periodic job, then the queue. */
export async function runJobsOnce(dependencies: Dependencies): Promise<void> {
  for (const runJob of Object.values(periodicJobs)) {
    await runJob(dependencies);
  }
  await runOnce(createWorkerOptions(dependencies));
}
