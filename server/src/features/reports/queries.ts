import { sql, type RawBuilder } from 'kysely';
import { addDays, type IsoDate } from '../../../../domain/isoDate';
import type { DateRange } from '../../../../domain/periods';
import { getStartOfDay, getStartOfNextDay } from '../../clock';
import type { Database } from '../../database/connection';

interface ReceivableSums {
  openingCents: number;
  refundedNetCents: number;
  settledNetCents: number;
  closingCents: number;
}

/** An account's balance, and the sums of all its credits and debits, at one instant. */
interface RunningTotals {
  balanceCents: number;
  moneyInCents: number;
  moneyOutCents: number;
}

/** Sums the sales paid before `date` that are unsettled, or were settled or refunded from it on. */
function sumReceivablesAtStartOf(date: IsoDate, merchantId: string): RawBuilder<number> {
  const startOfDay = getStartOfDay(date);
  return sql`(
    select coalesce(sum(net_cents), 0)::bigint from (
      select receivable_cents as net_cents from sale_daily_totals
      where merchant_id = ${merchantId} and receivable_count > 0 and date < ${date}
      union all
      select net_cents from settlement_daily_totals
      where merchant_id = ${merchantId} and payment_date < ${date} and settlement_date >= ${date}
      union all
      select net_cents from sales
      where merchant_id = ${merchantId} and status = 'refunded'
        and paid_at < ${startOfDay} and refunded_at >= ${startOfDay}
    ) as receivables)`;
}

export function sumReceivables(
  database: Database,
  merchantId: string,
  { startDate, endDate }: DateRange,
): Promise<ReceivableSums> {
  const refundedNet = sql<number>`(
    select coalesce(sum(net_cents), 0) from sales
    where merchant_id = ${merchantId} and status = 'refunded'
      and refunded_at >= ${getStartOfDay(startDate)} and refunded_at < ${getStartOfNextDay(endDate)})`;
  const settledNet = sql<number>`(
    select coalesce(sum(net_cents), 0)::bigint from settlement_daily_totals
    where merchant_id = ${merchantId} and settlement_date between ${startDate} and ${endDate})`;
  return database
    .selectNoFrom([
      sumReceivablesAtStartOf(startDate, merchantId).as('openingCents'),
      refundedNet.as('refundedNetCents'),
      settledNet.as('settledNetCents'),
      sumReceivablesAtStartOf(addDays(endDate, 1), merchantId).as('closingCents'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getRunningTotalsBefore(
  database: Database,
  accountId: string,
  instant: Date,
): Promise<RunningTotals> {
  const entry = await database
    .selectFrom('ledgerEntries')
    .select(['balanceAfterCents', 'moneyInAfterCents', 'moneyOutAfterCents'])
    .where('accountId', '=', accountId)
    .where('postedAt', '<', instant)
    .orderBy('postedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    balanceCents: entry?.balanceAfterCents ?? 0,
    moneyInCents: entry?.moneyInAfterCents ?? 0,
    moneyOutCents: entry?.moneyOutAfterCents ?? 0,
  };
}
