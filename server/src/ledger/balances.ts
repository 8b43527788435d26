import { sql } from 'kysely';
import { BUSINESS_TIME_ZONE, type IsoDate } from '../../../domain/isoDate';
import type { Database } from '../database/connection';

interface ClosingBalance {
  date: IsoDate;
  balanceCents: number;
}

/** Returns the account's balance at the end of each of `dates`. */
export async function getClosingBalances(
  database: Database,
  accountId: string,
  dates: IsoDate[],
): Promise<ClosingBalance[]> {
  const { rows } = await sql<ClosingBalance>`
    select date, coalesce((
      select balance_after_cents from ledger_entries
      where account_id = ${accountId}
        and posted_at < (date + 1)::timestamp at time zone ${BUSINESS_TIME_ZONE}
      order by posted_at desc, id desc limit 1
    ), 0) as balance_cents
    from unnest(${dates}::date[]) as date`.execute(database);
  return rows;
}
