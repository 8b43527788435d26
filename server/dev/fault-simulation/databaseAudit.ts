import { readFile } from 'node:fs/promises';
import type { Pool } from 'pg';
import { listLedgerViolations } from '../ledgerAudit';

/** Each query describes the rows that break its invariant once all work is drained. */
const QUERY_BY_INVARIANT = {
  'nothing is stuck': `
    select 'movement', id from movements where status = 'pending'
    union all select 'refund', id from refunds where status = 'pending'
    union all select 'authorization', id from card_authorizations where status = 'pending'
    union all select 'charge', id from charges where processor_status <> 'closed'
    union all select 'sale', id from sales
      where status = 'pending' or (status in ('approved', 'paid') and settlement_id is null)`,
  'no bill, Pix code or Pix return is paid twice': `
    select deduplication_key from movements where status = 'completed'
    group by 1 having count(deduplication_key) > 1`,
  'PostgreSQL counted no deadlock': `
    select deadlocks, 'deadlocks' from pg_stat_database
    where datname = current_database() and deadlocks > 0`,
};

export async function auditDatabase(pool: Pool): Promise<Record<string, string[]>> {
  const violationsByInvariant: Record<string, string[]> = {
    'the ledger, balances, blocked amounts and rollups add up': await listLedgerViolations(pool),
  };
  for (const [invariant, text] of Object.entries(QUERY_BY_INVARIANT)) {
    const { rows } = await pool.query({ text, rowMode: 'array' });
    violationsByInvariant[invariant] = rows.map(row => row.join(' '));
  }
  return violationsByInvariant;
}

/**
 * Lists the errors that PostgreSQL returned and no handler expected. A cut connection causes none,
 * so each is a race that a constraint stopped and a retry would hide.
 */
export async function listUnhandledDatabaseErrors(logPath: string): Promise<string[]> {
  const log = await readFile(logPath, 'utf8');
  return log.match(/"type":"DatabaseError".*?(?=,"stackFrames")/g) ?? [];
}
