import { sql, type Expression } from 'kysely';
import type { Interval } from '../../../../domain/intervals';
import type { IsoDate } from '../../../../domain/isoDate';
import type { SaleMethod } from '../../../../domain/saleMethods';
import type { Database } from '../../database/connection';
import { PAID_STATUSES } from '../sales/dailyTotalsQueries';
import type { SaleSums } from './figures';
import { selectMatchingSales } from './queries';
import type { SaleFilter } from './schemas';

/** The daily rollup answers every filter but a search. */
type RollupFilter = Omit<SaleFilter, 'search'>;

const SUM_COLUMNS = sql`
  coalesce(sum(sale_count), 0)::bigint as sale_count,
  coalesce(sum(gross_cents), 0)::bigint as gross_cents,
  coalesce(sum(buyer_total_cents), 0)::bigint as buyer_total_cents,
  coalesce(sum(net_cents), 0)::bigint as net_cents`;

/** Totals count approved and paid sales, unless the filter names a status. */
function hasCountedStatus({ status }: RollupFilter): Expression<boolean> {
  return sql`status in (${sql.join(status ? [status] : PAID_STATUSES)})`;
}

function selectRollupRows(
  database: Database,
  merchantId: string,
  filter: RollupFilter,
): Expression<unknown> {
  return database
    .selectFrom('saleDailyTotals')
    .selectAll()
    .where(({ and }) => and({ merchantId, method: filter.method }))
    .where(hasCountedStatus(filter))
    .where('date', '>=', filter.startDate ?? '-infinity')
    .where('date', '<=', filter.endDate ?? 'infinity');
}

function sumRows(database: Database, rows: Expression<unknown>): Promise<SaleSums> {
  return database
    .selectFrom(sql<SaleSums>`(select ${SUM_COLUMNS} from ${rows} as counted)`.as('sums'))
    .selectAll()
    .executeTakeFirstOrThrow();
}

export function sumSales(
  database: Database,
  merchantId: string,
  filter: RollupFilter,
): Promise<SaleSums> {
  return sumRows(database, selectRollupRows(database, merchantId, filter));
}

/** Sums the `limit` newest sales that match a search, or all of them when `limit` is null. */
export async function sumMatchingSales(
  database: Database,
  merchantId: string,
  filter: SaleFilter,
  limit: number | null,
): Promise<SaleSums> {
  const rows = (await selectMatchingSales(database, merchantId, filter))
    .where(hasCountedStatus(filter))
    .select([sql`1`.as('saleCount'), 'grossCents', 'buyerTotalCents', 'netCents'])
    .orderBy('occurredAt', 'desc')
    .limit(limit);
  return sumRows(database, rows);
}

export interface IntervalSums extends SaleSums {
  startDate: IsoDate;
  method: SaleMethod;
}

export async function sumSalesByIntervalAndMethod(
  database: Database,
  merchantId: string,
  filter: RollupFilter & { interval: Interval },
): Promise<IntervalSums[]> {
  const { rows } = await sql<IntervalSums>`
    select date_trunc(${filter.interval}, date::timestamp)::date as start_date, method, ${SUM_COLUMNS}
    from ${selectRollupRows(database, merchantId, filter)} as counted
    group by 1, 2`.execute(database);
  return rows;
}

export async function findFirstSaleDate(
  database: Database,
  merchantId: string,
): Promise<IsoDate | null> {
  const row = await database
    .selectFrom('saleDailyTotals')
    .select('date')
    .where('merchantId', '=', merchantId)
    .where('saleCount', '>', 0)
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  return row?.date ?? null;
}
