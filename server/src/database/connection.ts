import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type KyselyPlugin,
  type Transaction,
} from 'kysely';
import pg, { type Pool } from 'pg';
import type { Logger } from 'pino';
import type { DB } from './schema.generated';

export type Database = Kysely<DB>;
export type DatabaseTransaction = Transaction<DB>;

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * V8 allocates pg's query callback in the old generation, so its result survives until a major
 * collection. Moving the rows out of the result lets a minor collection free them.
 */
const rowReleasePlugin: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: async ({ result }) => ({ ...result, rows: result.rows.splice(0) }),
};

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
): { pool: Pool; database: Database } {
  const types = new pg.TypeOverrides();
  // Amounts in cents stay far below Number.MAX_SAFE_INTEGER.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // The default parser would turn a date into an instant in the time zone of the process.
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without probes, a query to a host that has disappeared would hold its connection forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    max: POOL_SIZE,
    pipeline: true,
    types,
  });
  // Without a listener on the pool and on each client, a lost connection would end the process.
  const logConnectionError = (error: Error): void => {
    logger.warn({ error }, 'database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  const database = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [rowReleasePlugin, new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { pool, database };
}
