import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import pg from 'pg';
import { connectDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrations';
import { createLogger } from '../src/logger';
import { resolveServerPath } from '../src/paths';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/tilim_dev';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Each development database has its own directory of uploaded photos. */
export function getDocumentDirectory(databaseUrl: string): string {
  return resolveServerPath(`.data/${getDatabaseName(databaseUrl)}`);
}

export class DatabaseUnreachableError extends Error {}

async function queryMaintenanceDatabase(
  databaseUrl: string,
  text: string,
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${cause.code}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/tilim_dev`,
    );
  });
  return client.query(text).finally(() => client.end());
}

async function createMissingDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    `select from pg_database where datname = ${pg.escapeLiteral(name)}`,
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createMissingDatabase(databaseUrl);
  const { pool, database } = connectDatabase(databaseUrl, createLogger('error'));
  await migrateDatabase(pool, database).finally(() => pool.end());
}

/** Creates a database with a random name on the server of `DATABASE_URL`. */
export async function createEmptyDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    DATABASE_URL,
    `tilim_tmp_${randomBytes(6).toString('hex')}`,
  );
  await createMissingDatabase(databaseUrl);
  return databaseUrl;
}

/** Creates a migrated database with a random name. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = await createEmptyDatabase();
  await prepareDatabase(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `drop database if exists ${name} with (force)`);
  await rm(getDocumentDirectory(databaseUrl), { recursive: true, force: true });
}
