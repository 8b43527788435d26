import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { bindServer, closeServer } from '../src/http/server';
import { resolveServerPath } from '../src/paths';
import { getDocumentDirectory } from './databases';
import type { DevServer } from './devServer';
import { SIMULATOR_CREDENTIALS } from './processor-simulator/Simulator';

export type ProductionEnvironment = Record<string, string> & {
  DATABASE_URL: string;
  PUBLIC_URL: string;
};

export interface ProductionProcess {
  url: string;
  processId: number | undefined;
  /** Sends `signal` and resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 100;

/** Returns the file to which the processes of one database append their output. */
export function getLogPath(databaseUrl: string): string {
  return `${getDocumentDirectory(databaseUrl)}/server.log`;
}

/** Returns a configuration on a free port that shares the simulator and secrets of `devServer`. */
export async function createProductionEnvironment(
  { simulatorUrl, dependencies }: DevServer,
  databaseUrl: string,
): Promise<ProductionEnvironment> {
  const { server, url } = await bindServer('127.0.0.1', 0);
  await closeServer(server);
  const { currentVersion, secretByVersion } = dependencies.pinKeys;
  return {
    DATABASE_URL: databaseUrl,
    PORT: new URL(url).port,
    PUBLIC_URL: url,
    TRUSTED_PROXY_COUNT: '0',
    INSTITUTION_CODE: dependencies.institutionCode,
    DOCUMENT_DIRECTORY: getDocumentDirectory(databaseUrl),
    PIN_KEYS: `${currentVersion}:${secretByVersion[currentVersion]}`,
    PROCESSOR_URL: simulatorUrl,
    PROCESSOR_API_KEY: SIMULATOR_CREDENTIALS.apiKey,
    PROCESSOR_WEBHOOK_SECRET: SIMULATOR_CREDENTIALS.webhookSecret,
  };
}

export function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts a server process, by default the output of `npm run build`, and waits until it is healthy. */
export async function startProductionProcess(
  environment: ProductionEnvironment,
  nodeArguments: string[] = ['dist/main.js'],
): Promise<ProductionProcess> {
  const logPath = getLogPath(environment.DATABASE_URL);
  const logFile = await open(logPath, 'a');
  const child = spawn(process.execPath, nodeArguments, {
    cwd: resolveServerPath(''),
    env: { ...environment, NODE_ENV: 'production' },
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  const exit = once(child, 'exit');
  await logFile.close();

  const url = environment.PUBLIC_URL;
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      child.kill('SIGKILL');
      throw new Error(`the server at ${url} did not start; see ${logPath}`);
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return {
    url,
    processId: child.pid,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
