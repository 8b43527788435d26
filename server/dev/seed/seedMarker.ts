// A marker table exists only while the seed runs. No request is served until the seed ends, so a
// database that still has the table holds nothing but a partial seed.
import pg, { type Pool } from 'pg';

export async function runWithSeedMarker(pool: Pool, runSeed: () => Promise<void>): Promise<void> {
  await pool.query('create table unfinished_seed ()');
  await runSeed();
  await pool.query('drop table unfinished_seed');
}

export async function hasUnfinishedSeed(databaseUrl: string): Promise<boolean> {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  const { rowCount } = await pool
    .query(`select where to_regclass('unfinished_seed') is not null`)
    .finally(() => pool.end());
  return rowCount === 1;
}
