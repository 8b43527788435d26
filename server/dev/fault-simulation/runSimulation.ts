import { setTimeout as sleep } from 'node:timers/promises';
import { createLogger } from '../../src/logger';
import { startDatabaseProxy } from '../databaseProxy';
import { startDevServer } from '../devServer';
import { getLogPath } from '../productionProcess';
import { listMissingOutcomes } from './businessDays';
import type { Simulation } from './context';
import type { Counters } from './Counters';
import { auditDatabase, listUnhandledDatabaseErrors } from './databaseAudit';
import { drainWork } from './drain';
import { FaultyProcessor } from './FaultyProcessor';
import { auditKeys } from './keyAudit';
import { createMerchantGroups } from './merchants';
import { auditProcessorRecords } from './processorAudit';
import { Random } from './Random';
import { ServerCluster } from './ServerCluster';
import { SharedClock } from './SharedClock';
import { runWorkload, type WorkloadOptions } from './workload';

/** A Thursday, inside the TED window. */
const START_TIME = new Date('2027-01-07T10:00:00-03:00');
const BASE_TIMEOUT_MS = 180_000;
const TIMEOUT_PER_OPERATION_MS = 150;

async function rejectAfterTimeout({ operationCount }: WorkloadOptions): Promise<never> {
  const timeoutMs = BASE_TIMEOUT_MS + operationCount * TIMEOUT_PER_OPERATION_MS;
  await sleep(timeoutMs, undefined, { ref: false });
  throw new Error(`${operationCount} operations did not drain within ${timeoutMs} ms`);
}

/** Returns each invariant with its violations. */
export async function runSimulation(
  databaseUrl: string,
  options: WorkloadOptions,
  counters: Counters,
): Promise<Record<string, string[]>> {
  const processor = new FaultyProcessor(new Random(`${options.seed}:processor`), counters);
  const clock = new SharedClock(databaseUrl);
  clock.setTime(START_TIME);
  const devServer = await startDevServer({
    databaseUrl,
    port: 0,
    processorPort: 0,
    clock,
    logger: createLogger('error'),
    simulatorOptions: processor,
  });
  const { pool } = devServer.dependencies;
  const proxy = await startDatabaseProxy(databaseUrl);
  const cluster = new ServerCluster(proxy, new Random(`${options.seed}:cluster`), counters);
  try {
    const merchantGroups = await createMerchantGroups(devServer, options.operationCount);
    const serverUrls = [await cluster.addServer(devServer), await cluster.addServer(devServer)];
    const simulation: Simulation = {
      ...merchantGroups,
      devServer,
      clock,
      serverUrls,
      counters,
      keyHistories: [],
    };
    processor.serverUrls = serverUrls;
    processor.hasCallFaults = true;
    await Promise.race([
      runWorkload(simulation, cluster, options).then(() =>
        drainWork(simulation, processor, cluster),
      ),
      rejectAfterTimeout(options),
    ]);
    return {
      ...(await auditDatabase(pool)),
      ...(await auditKeys(pool, simulation.keyHistories)),
      ...(await auditProcessorRecords(pool, devServer.processorRecords)),
      'TEDs and the settlement job ran under faults': listMissingOutcomes(counters),
      'every webhook was acknowledged': processor.undeliveredEvents.map(({ type }) => type),
      'no server crashed': cluster.crashExitCodes.map(exitCode => `exit code ${exitCode}`),
      'no SQL error was unhandled': await listUnhandledDatabaseErrors(getLogPath(databaseUrl)),
    };
  } finally {
    await cluster.stopServers('SIGKILL');
    await proxy.stop();
    await devServer.stop();
  }
}
