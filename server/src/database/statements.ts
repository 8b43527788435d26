import DataLoader from 'dataloader';
import { CompiledQuery } from 'kysely';
import pg, { type Pool, type QueryResult } from 'pg';
import type { Database } from './connection';

/**
 * Parameterized SQL as a value. Writes on the payment path are statements whose guards are
 * constraints, so that a whole transaction is sent without waiting for intermediate results.
 */
export interface Statement {
  /** Identifies the prepared statement on a connection. One name has one text. */
  name: string;
  text: string;
  values: unknown[];
}

const MAX_BATCH_SIZE = 32;
const loaderByPool = new WeakMap<Pool, DataLoader<Statement, QueryResult>>();

/** Sends `queries` on one connection in one round trip, and returns each result or error. */
async function sendPipeline(
  pool: Pool,
  queries: readonly (Statement | string)[],
): Promise<(QueryResult | Error)[]> {
  const client = await pool.connect();
  // Corking turns the writes of all queries into one system call.
  client.connection.stream.cork();
  const results = queries.map(query => client.query(query).catch((error: Error) => error));
  client.connection.stream.uncork();
  return Promise.all(results).finally(() => client.release());
}

/** Runs `statements` as one transaction in one round trip. Rejects with the first error. */
export async function executeAtomically(pool: Pool, statements: Statement[]): Promise<void> {
  // After an error PostgreSQL refuses the remaining statements and turns the commit into a rollback.
  const results = await sendPipeline(pool, ['begin', ...statements, 'commit']);
  const firstError = results.find(result => result instanceof Error);
  if (firstError) {
    throw firstError;
  }
}

/**
 * Runs `statement` as its own transaction, and returns its first row. Statements that concurrent
 * requests start in one iteration of the event loop share a round trip, so each must be quick.
 * Call it outside any transaction: another statement of the batch could wait for that one's locks.
 */
export async function queryRow<Row>(pool: Pool, statement: Statement): Promise<Row | undefined> {
  let loader = loaderByPool.get(pool);
  if (!loader) {
    loader = new DataLoader(statements => sendPipeline(pool, statements), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: dispatchBatch => setImmediate(dispatchBatch),
    });
    loaderByPool.set(pool, loader);
  }
  return (await loader.load(statement)).rows[0];
}

/** Runs `statement` through the query builder's connection, such as an open transaction. */
export async function executeStatement(database: Database, statement: Statement): Promise<void> {
  await database.executeQuery(CompiledQuery.raw(statement.text, statement.values));
}

export function violatesConstraint(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
