import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './database/connection';
import type { DocumentStore } from './documentStore';
import type { NotificationWatcher } from './features/notifications/NotificationWatcher';
import type { PinKeys } from './features/pin/pinHash';
import type { ProcessorClient } from './processor/client';

export interface Dependencies {
  /** Runs prepared statements. `database` is the query builder over the same connections. */
  pool: Pool;
  database: Database;
  processor: ProcessorClient;
  documentStore: DocumentStore;
  notificationWatcher: NotificationWatcher;
  clock: Clock;
  logger: Logger;
  pinKeys: PinKeys;
  /** The operator's 8-digit ISPB, which starts each Pix end-to-end ID. */
  institutionCode: string;
  /** The origin at which buyers and reviewers reach this server. */
  publicUrl: string;
}
