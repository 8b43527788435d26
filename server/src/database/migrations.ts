import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import { resolveServerPath } from '../paths';
import type { Database } from './connection';

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrationDirectory = resolveServerPath('migrations');
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(migrationDirectory)) {
    const script = await readFile(join(migrationDirectory, fileName), 'utf8');
    migrations[fileName] = {
      up: async database => {
        await sql.raw(script).execute(database);
      },
    };
  }
  return migrations;
}

export function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations: readMigrations } });
}

/** Applies the pending SQL migrations and those of the job queue. */
export async function migrateDatabase(pool: Pool, database: Database): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error) {
    throw error;
  }
  await runMigrations({ pgPool: pool });
}
