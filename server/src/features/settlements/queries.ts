import { sql, type Selectable } from 'kysely';
import { BUSINESS_TIME_ZONE, getBusinessDate, type IsoDate } from '../../../../domain/isoDate';
import type { Database, DatabaseTransaction } from '../../database/connection';
import { createId } from '../../database/ids';
import type { Settlements } from '../../database/schema.generated';

export type SettlementRow = Selectable<Settlements>;

/** A merchant's sales that are due on `dueDate` or earlier; only `saleId` when it is given. */
export interface SaleSelection {
  merchantId: string;
  dueDate: IsoDate;
  saleId?: string;
}

const IS_AWAITING_SETTLEMENT = sql<boolean>`
  settlement_id is null and status in ('approved', 'paid')
  and refund_status is distinct from 'pending'`;

export async function listMerchantIdsWithDueSales(
  database: Database,
  dueDate: IsoDate,
): Promise<string[]> {
  const rows = await database
    .selectFrom('sales')
    .select('merchantId')
    .distinct()
    .where(IS_AWAITING_SETTLEMENT)
    .where('settlementDate', '<=', dueDate)
    .execute();
  return rows.map(row => row.merchantId);
}

/**
 * Assigns the selected sales to a new settlement and moves them from receivable to settled totals.
 * Returns undefined, and writes nothing, when no sale is selected.
 */
export async function insertSettlement(
  transaction: DatabaseTransaction,
  { merchantId, dueDate, saleId }: SaleSelection,
  now: Date,
): Promise<SettlementRow | undefined> {
  const settlementId = createId();
  const settlementDate = getBusinessDate(now);
  const { rows } = await sql<SettlementRow>`
    with settled_sales as (
      update sales set settlement_id = ${settlementId}, settlement_date = ${settlementDate}
      where merchant_id = ${merchantId} and settlement_date <= ${dueDate}
        and ${IS_AWAITING_SETTLEMENT} and ${saleId ? sql`id = ${saleId}` : sql`true`}
      returning (occurred_at at time zone ${BUSINESS_TIME_ZONE})::date as date, method, status,
        buyer_total_cents, fee_cents, net_cents
    ), updated_totals as (
      update sale_daily_totals as totals set
        receivable_count = receivable_count - settled.sale_count,
        receivable_cents = receivable_cents - settled.net_cents
      from (
        select date, method, status, count(*) as sale_count, sum(net_cents) as net_cents
        from settled_sales group by date, method, status
      ) as settled
      where (totals.merchant_id, totals.date, totals.method, totals.status)
        = (${merchantId}, settled.date, settled.method, settled.status)
    ), updated_settlement_totals as (
      insert into settlement_daily_totals as totals
      select ${merchantId}, ${settlementDate}, date, sum(net_cents) from settled_sales group by date
      on conflict (merchant_id, settlement_date, payment_date)
        do update set net_cents = totals.net_cents + excluded.net_cents
    )
    insert into settlements (
      id, merchant_id, settlement_date, created_at, is_instant,
      sale_count, buyer_total_cents, fee_cents, net_cents)
    select ${settlementId}, ${merchantId}, ${settlementDate}, ${now}, ${saleId !== undefined},
      count(*), sum(buyer_total_cents), sum(fee_cents), sum(net_cents)
    from settled_sales having count(*) > 0
    returning *`.execute(transaction);
  return rows[0];
}
