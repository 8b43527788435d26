import { dependencies } from './server';

/** Returns one line for each row of every table, including those of the job queue. */
export async function dumpDatabase() {
  const { pool } = dependencies;
  const { rows: tables } = await pool.query(`
    select format('select %L || record::text as line from %I.%I as record',
      schemaname || '.' || tablename, schemaname, tablename) as query
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  const { rows } = await pool.query(tables.map(({ query }) => query).join(' union all '));
  return rows.map(({ line }) => line).sort();
}
