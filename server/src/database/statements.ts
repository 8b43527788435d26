import { CompiledQuery } from 'kysely';
import pg, { type Pool } from 'pg';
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

/** Runs `statements` as one transaction in one round trip. Rejects with the first error. */
export async function executeAtomically(pool: Pool, statements: Statement[]): Promise<void> {
  const client = await pool.connect();
  // After an error PostgreSQL refuses the remaining statements and turns the commit into a rollback.
  const results = await Promise.allSettled([
    client.query('begin'),
    ...statements.map(statement => client.query(statement)),
    client.query('commit'),
  ]);
  client.release();
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

/** Runs `statement` through the query builder's connection, such as an open transaction. */
export async function executeStatement(database: Database, statement: Statement): Promise<void> {
  await database.executeQuery(CompiledQuery.raw(statement.text, statement.values));
}

export function violatesConstraint(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
