import { getTedSchedule } from '../../src/formats/tedSchedule';
import type { DevServer } from '../devServer';
import { runJobsOnce } from '../runJobsOnce';
import type { Simulation } from './context';
import type { FaultyProcessor } from './FaultyProcessor';
import { runControl } from './requests';
import type { ServerCluster } from './ServerCluster';

const DAY_MS = 24 * 60 * 60_000;

/** Every charge has expired by the first round, and what one round pays is due by the next. */
const DAYS_BEFORE_EACH_ROUND = [90, 10, 10];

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

/** Ends the faults, and lets the server's own jobs finish the work at an advanced clock. */
export async function drainWork(
  { devServer, clock }: Simulation,
  processor: FaultyProcessor,
  cluster: ServerCluster,
): Promise<void> {
  processor.hasCallFaults = false;
  await completePendingTransfers(devServer);
  await processor.waitForDeliveries();
  processor.serverUrls = [devServer.url];
  await cluster.stopServers('SIGTERM');
  for (const dayCount of DAYS_BEFORE_EACH_ROUND) {
    const time = new Date(clock.now().getTime() + dayCount * DAY_MS);
    clock.setTime(getTedSchedule(time).scheduledFor ?? time);
    await runJobsOnce(devServer.dependencies);
    await processor.waitForDeliveries();
  }
}
