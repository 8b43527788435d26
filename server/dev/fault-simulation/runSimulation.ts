import { setTimeout as sleep } from 'node:timers/promises';
import { systemClock } from '../../src/clock';
import { createLogger } from '../../src/logger';
import { startDatabaseProxy } from '../databaseProxy';
import { startDevServer } from '../devServer';
import { getLogPath } from '../productionProcess';
import type { Simulation } from './context';
import type { Counters } from './Counters';
import { auditDatabase, listUnhandledDatabaseErrors } from './databaseAudit';
import { drainWork } from './drain';
import { FaultyProcessor } from './FaultyProcessor';
import { auditKeys } from './keyAudit';
import { auditProcessorRecords } from './processorAudit';
import { Random } from './Random';
import { ServerCluster } from './ServerCluster';
import { createMerchants, runWorkload, type WorkloadOptions } from './workload';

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
  const devServer = await startDevServer({
    databaseUrl,
    port: 0,
    processorPort: 0,
    clock: systemClock,
    logger: createLogger('error'),
    simulatorOptions: processor,
  });
  const { pool } = devServer.dependencies;
  const proxy = await startDatabaseProxy(databaseUrl);
  const cluster = new ServerCluster(proxy, new Random(`${options.seed}:cluster`), counters);
  try {
    const merchants = await createMerchants(devServer, options.operationCount);
    const serverUrls = [await cluster.addServer(devServer), await cluster.addServer(devServer)];
    const simulation: Simulation = { devServer, serverUrls, merchants, counters, keyHistories: [] };
    processor.serverUrls = serverUrls;
    processor.hasCallFaults = true;
    await Promise.race([
      runWorkload(simulation, cluster, options).then(() =>
        drainWork(devServer, processor, cluster),
      ),
      rejectAfterTimeout(options),
    ]);
    return {
      ...(await auditDatabase(pool)),
      ...(await auditKeys(pool, simulation.keyHistories)),
      ...(await auditProcessorRecords(pool, devServer.processorRecords)),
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
