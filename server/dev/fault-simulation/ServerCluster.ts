import { setTimeout as sleep } from 'node:timers/promises';
import type { DatabaseProxy } from '../databaseProxy';
import type { DevServer } from '../devServer';
import {
  createProductionEnvironment,
  startProductionProcess,
  type ProductionEnvironment,
  type ProductionProcess,
} from '../productionProcess';
import type { Counters } from './Counters';
import type { Random } from './Random';

interface ClusterServer {
  environment: ProductionEnvironment;
  process: ProductionProcess;
}

const NODE_ARGUMENTS = ['--import', 'tsx', 'dev/fault-simulation/serverMain.ts'];
const PROCESSOR_TIMEOUT_MS = 1_500;
const MAX_OUTAGE_MS = 500;

/** Server processes that reach one database through `proxy`. */
export class ServerCluster {
  /** The exit codes of the processes that ended by themselves, or failed to stop on SIGTERM. */
  readonly crashExitCodes: (number | null)[] = [];
  private readonly servers: ClusterServer[] = [];

  constructor(
    private readonly proxy: DatabaseProxy,
    private readonly random: Random,
    private readonly counters: Counters,
  ) {}

  /** Returns the URL of the new server, which it keeps across restarts. */
  async addServer(devServer: DevServer): Promise<string> {
    const environment = {
      ...(await createProductionEnvironment(devServer, this.proxy.databaseUrl)),
      PROCESSOR_TIMEOUT_MS: String(PROCESSOR_TIMEOUT_MS),
      TRUSTED_PROXY_COUNT: '1',
      LOG_LEVEL: 'warn',
    };
    this.servers.push({
      environment,
      process: await startProductionProcess(environment, NODE_ARGUMENTS),
    });
    return environment.PUBLIC_URL;
  }

  async killAndRestartServer(): Promise<void> {
    this.counters.incrementCount('fault: server killed');
    const server = this.random.drawItem(this.servers);
    const exitCode = await server.process.stop('SIGKILL');
    if (exitCode !== null) {
      this.crashExitCodes.push(exitCode);
    }
    server.process = await startProductionProcess(server.environment, NODE_ARGUMENTS);
  }

  async cutDatabaseConnections(): Promise<void> {
    this.counters.incrementCount('fault: database connections cut');
    this.proxy.startOutage();
    await sleep(this.random.drawInteger(0, MAX_OUTAGE_MS));
    this.proxy.endOutage();
  }

  async stopServers(signal: NodeJS.Signals): Promise<void> {
    const exitCodes = await Promise.all(
      this.servers.splice(0).map(server => server.process.stop(signal)),
    );
    this.crashExitCodes.push(...exitCodes.filter(exitCode => exitCode !== 0));
  }
}
