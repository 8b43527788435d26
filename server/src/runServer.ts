import { once } from 'node:events';
import type { Clock } from './clock';
import { loadConfig, serverConfigSchema } from './config';
import { createApp } from './createApp';
import { connectDatabase } from './database/connection';
import type { Dependencies } from './dependencies';
import { createDocumentStore } from './documentStore';
import { NotificationWatcher } from './features/notifications/NotificationWatcher';
import { bindServer, closeServer, createAppServer } from './http/server';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import { createProcessorClient } from './processor/client';

/** Serves requests and runs jobs, as the environment configures, until SIGTERM or SIGINT. */
export async function runServer(clock: Clock): Promise<void> {
  const config = loadConfig(serverConfigSchema);
  const logger = createLogger(config.LOG_LEVEL);
  const { pool, database } = connectDatabase(config.DATABASE_URL, logger);
  const dependencies: Dependencies = {
    pool,
    database,
    notificationWatcher: new NotificationWatcher(database, logger),
    processor: createProcessorClient({
      url: config.PROCESSOR_URL,
      apiKey: config.PROCESSOR_API_KEY,
      webhookSecret: config.PROCESSOR_WEBHOOK_SECRET,
      timeoutMs: config.PROCESSOR_TIMEOUT_MS,
    }),
    documentStore: await createDocumentStore(config.DOCUMENT_DIRECTORY),
    clock,
    logger,
    pinKeys: config.PIN_KEYS,
    institutionCode: config.INSTITUTION_CODE,
    publicUrl: config.PUBLIC_URL,
  };

  const app = createApp(dependencies).set('trust proxy', config.TRUSTED_PROXY_COUNT);
  // graphile-worker does not await the write that releases a job, so a database outage during a job
  // would end the process. The periodic jobs queue that work again.
  process.on('unhandledRejection', error => logger.error({ error }, 'unhandled rejection'));
  const worker = await startWorker(dependencies);
  const { server, url } = await bindServer(config.HOST, config.PORT, createAppServer(app));
  logger.info({ url }, 'server started');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  dependencies.notificationWatcher.stop();
  await Promise.all([closeServer(server), worker.stop()]);
  await pool.end();
  logger.info('server stopped');
}
