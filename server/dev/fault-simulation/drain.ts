import { runOnce } from 'graphile-worker';
import { getTedSchedule } from '../../src/formats/tedSchedule';
import { periodicJobs } from '../../src/jobs/jobs';
import { createWorkerOptions } from '../../src/jobs/worker';
import type { DevServer } from '../devServer';
import type { FaultyProcessor } from './FaultyProcessor';
import { runControl } from './requests';
import type { ServerCluster } from './ServerCluster';

const DAY_MS = 24 * 60 * 60_000;

/** Every charge has expired by the first round, and what one round pays is due by the next. */
const ROUND_OFFSET_DAYS = [90, 100, 110];

async function completePendingTransfers(devServer: DevServer): Promise<void> {
  const { payouts, refunds } = devServer.processorRecords;
  for (const [path, records] of Object.entries({ '/payouts': payouts, '/refunds': refunds })) {
    for (const [reference, { result }] of records) {
      if (result.status === 'pending') {
        await runControl(devServer, path, { reference, status: 'completed' });
      }
    }
  }
}

/** Runs each periodic job and then the queue, in the first TED window from `time`. */
async function runJobs(devServer: DevServer, time: Date): Promise<void> {
  const now = getTedSchedule(time).scheduledFor ?? time;
  const dependencies = { ...devServer.dependencies, clock: { now: () => now } };
  for (const runJob of Object.values(periodicJobs)) {
    await runJob(dependencies);
  }
  await runOnce(createWorkerOptions(dependencies));
}

/** Ends the faults, and lets the server's own jobs finish the work at an advanced clock. */
export async function drainWork(
  devServer: DevServer,
  processor: FaultyProcessor,
  cluster: ServerCluster,
): Promise<void> {
  processor.hasCallFaults = false;
  await completePendingTransfers(devServer);
  await processor.waitForDeliveries();
  processor.serverUrls = [devServer.url];
  await cluster.stopServers('SIGTERM');
  for (const offsetDays of ROUND_OFFSET_DAYS) {
    await runJobs(devServer, new Date(Date.now() + offsetDays * DAY_MS));
    await processor.waitForDeliveries();
  }
}
