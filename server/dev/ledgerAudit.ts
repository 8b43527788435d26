import type { Pool } from 'pg';
import { BUSINESS_TIME_ZONE } from '../../domain/isoDate';

const RAW_DAILY_TOTALS = `
  select merchant_id, (occurred_at at time zone '${BUSINESS_TIME_ZONE}')::date, method, status,
    count(*), sum(gross_cents), sum(buyer_total_cents), sum(net_cents),
    count(*) filter (where is_receivable), coalesce(sum(net_cents) filter (where is_receivable), 0)
  from sales,
    lateral (select status in ('approved', 'paid') and settlement_id is null as is_receivable) flags
  group by 1, 2, 3, 4`;

const STORED_DAILY_TOTALS = `
  select merchant_id, date, method, status, sale_count, gross_cents, buyer_total_cents, net_cents,
    receivable_count, receivable_cents
  from sale_daily_totals where sale_count <> 0`;

/** Each query returns the rows that break its invariant. */
const QUERY_BY_INVARIANT = {
  'the ledger sums to zero': 'select from ledger_entries having sum(amount_cents) <> 0',
  'a balance equals its entries': `
    select from accounts where balance_cents <>
      (select coalesce(sum(amount_cents), 0) from ledger_entries where account_id = accounts.id)`,
  'a running balance equals the entries up to it': `
    select from (
      select balance_after_cents,
        sum(amount_cents) over (partition by account_id order by posted_at, id) as running_cents
      from ledger_entries where account_id is not null
    ) entries where balance_after_cents <> running_cents`,
  'the sums of money in and out equal the entries': `
    select from (
      select money_in_after_cents, money_out_after_cents,
        sum(greatest(amount_cents, 0)) over statement as in_cents,
        -sum(least(amount_cents, 0)) over statement as out_cents
      from ledger_entries where account_id is not null
      window statement as (partition by account_id order by posted_at, id)
    ) entries
    where (money_in_after_cents, money_out_after_cents) is distinct from (in_cents, out_cents)`,
  'a blocked amount equals its pending movements': `
    select from accounts where blocked_cents <> (
      select coalesce(-sum(amount_cents), 0) from movements
      where account_id = accounts.id and status = 'pending')`,
  'a movement has its entry exactly when it is completed or reversed': `
    select from movements
      left join ledger_entries entries
        on entries.movement_id = movements.id and entries.account_id = movements.account_id
    group by movements.id
    having coalesce(sum(entries.amount_cents), 0) <>
      case when status in ('completed', 'reversed') then movements.amount_cents else 0 end`,
  'a settlement equals its sales and its movements': `
    select from settlements
      left join (select settlement_id as id, sum(net_cents) as sales_cents from sales group by 1) s
        using (id)
      left join (select settlement_id as id, sum(amount_cents) as posted_cents from movements group by 1) m
        using (id)
    where (net_cents, net_cents) is distinct from (sales_cents, posted_cents)`,
  'a sale has the status and the total of its refund': `
    select from sales left join refunds on refunds.sale_id = sales.id and refunds.status <> 'failed'
    where nullif(refund_status, 'failed') is distinct from refunds.status
      or (sales.status = 'refunded') <> (refunds.status is not distinct from 'completed')
      or refunds.amount_cents <> buyer_total_cents`,
  'no payment is both kept and sent back': `
    select from sales join refunds on refunds.payment_id = sales.processor_ref
    where refunds.status <> 'failed' and (settlement_id is not null or refunds.sale_id is null)`,
  'the settlement rollup equals the settled sales': `
    select from settlement_daily_totals full join (
      select merchant_id, settlement_date,
        (paid_at at time zone '${BUSINESS_TIME_ZONE}')::date as payment_date,
        sum(net_cents) as sales_cents
      from sales where settlement_id is not null group by 1, 2, 3
    ) settled using (merchant_id, settlement_date, payment_date)
    where net_cents is distinct from sales_cents`,
  'the daily rollup equals the sales': `
    (${RAW_DAILY_TOTALS} except ${STORED_DAILY_TOTALS})
    union all (${STORED_DAILY_TOTALS} except ${RAW_DAILY_TOTALS})`,
};

/** Returns the invariants that the database breaks, each with its number of offending rows. */
export async function listLedgerViolations(pool: Pool): Promise<string[]> {
  const violations: string[] = [];
  for (const [invariant, query] of Object.entries(QUERY_BY_INVARIANT)) {
    const { rowCount } = await pool.query(query);
    if (rowCount) {
      violations.push(`${invariant}: ${rowCount} rows differ`);
    }
  }
  return violations;
}
