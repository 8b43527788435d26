import cors from 'cors';
import express from 'express';
import type { Logger } from 'pino';
import type { Clock } from '../src/clock';
import { createApp } from '../src/createApp';
import { connectDatabase } from '../src/database/connection';
import type { Dependencies } from '../src/dependencies';
import { createDocumentStore } from '../src/documentStore';
import { NotificationWatcher } from '../src/features/notifications/NotificationWatcher';
import { bindServer, closeServer } from '../src/http/server';
import { createProcessorClient } from '../src/processor/client';
import { getDocumentDirectory } from './databases';
import { applyClockOffset } from './offsetClock';
import { createSimulator, type ProcessorRecords } from './processor-simulator/createSimulator';
import {
  postWebhook,
  SIMULATOR_CREDENTIALS,
  type Simulator,
  type SimulatorOptions,
} from './processor-simulator/Simulator';

interface DevServerOptions {
  databaseUrl: string;
  port: number;
  processorPort: number;
  clock: Clock;
  logger: Logger;
  /** By default the simulator has only queued faults, and sends each webhook to this server. */
  simulatorOptions?: SimulatorOptions;
  /** Runs before the first request is served. */
  seedData?(dependencies: Dependencies): Promise<void>;
}

export interface DevServer {
  url: string;
  simulatorUrl: string;
  dependencies: Dependencies;
  simulator: Simulator;
  processorRecords: ProcessorRecords;
  stop(): Promise<void>;
}

const LOOPBACK_HOST = '127.0.0.1';
const PROCESSOR_TIMEOUT_MS = 5_000;

/** The phone app needs no CORS, so the production server has none. */
const allowBrowserPreview = cors({
  origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/,
  exposedHeaders: ['Content-Disposition'],
  maxAge: 600,
});

/** Starts the production app and processor client against the simulator, for development and tests. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const api = await bindServer(LOOPBACK_HOST, options.port);
  const processor = await bindServer(LOOPBACK_HOST, options.processorPort);
  const { pool, database } = connectDatabase(options.databaseUrl, options.logger);
  const dependencies: Dependencies = {
    pool,
    database,
    notificationWatcher: new NotificationWatcher(database, options.logger),
    processor: createProcessorClient({
      ...SIMULATOR_CREDENTIALS,
      url: processor.url,
      timeoutMs: PROCESSOR_TIMEOUT_MS,
    }),
    documentStore: await createDocumentStore(getDocumentDirectory(options.databaseUrl)),
    clock: options.clock,
    logger: options.logger,
    pinKeys: {
      currentVersion: 'dev',
      secretByVersion: { dev: 'development-only-pin-secret-0001' },
    },
    institutionCode: '99999999',
    publicUrl: api.url,
  };
  const { simulator, processorRecords } = createSimulator(dependencies, {
    deliverWebhook: event => postWebhook(api.url, event),
    ...options.simulatorOptions,
  });

  const seeding = options.seedData?.(dependencies) ?? Promise.resolve();
  const app = express().use(allowBrowserPreview, applyClockOffset, createApp(dependencies));
  api.server.on('request', (request, response) => seeding.then(() => app(request, response)));
  processor.server.on('request', simulator.app);
  await seeding;

  return {
    url: api.url,
    simulatorUrl: processor.url,
    dependencies,
    simulator,
    processorRecords,
    stop: async () => {
      dependencies.notificationWatcher.stop();
      await closeServer(api.server);
      await closeServer(processor.server);
      await pool.end();
    },
  };
}
