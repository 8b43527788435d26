import { getPreviousRange, listIntervals } from '../../../../domain/intervals';
import type { IsoDate } from '../../../../domain/isoDate';
import { SALE_METHODS } from '../../../../domain/saleMethods';
import type { Database } from '../../database/connection';
import { listPageDates } from '../../http/pagination';
import { PAID_STATUSES } from '../sales/dailyTotalsQueries';
import { loadSaleDetails } from '../sales/service';
import { addSums, calculateChangePercent, calculateFigures, type SaleSums } from './figures';
import { listSaleRows } from './queries';
import type {
  SaleFilter,
  SaleListQuery,
  SalePage,
  SalesSummary,
  SalesTotals,
  SummaryQuery,
} from './schemas';
import {
  findFirstSaleDate,
  sumMatchingSales,
  sumSales,
  sumSalesByIntervalAndMethod,
  type IntervalSums,
} from './totalsQueries';

const ZERO_SUMS = addSums([]);

/** No rollup answers a search, so one among more sales than this stops at a number of matches. */
const LARGE_SEARCH_SALE_COUNT = 10_000;
const MAX_LARGE_SEARCH_MATCHES = 100;

/** Sales that are not approved or paid have an amount, but the merchant receives none of it. */
function clearUnpaidNet(sums: SaleSums, { status }: SaleFilter): SaleSums {
  return status && !PAID_STATUSES.includes(status) ? { ...sums, netCents: 0 } : sums;
}

function groupSumsByDate(rows: IntervalSums[]): Map<IsoDate, SaleSums> {
  const sumsByDate = new Map<IsoDate, SaleSums>();
  for (const row of rows) {
    sumsByDate.set(row.startDate, addSums([sumsByDate.get(row.startDate) ?? ZERO_SUMS, row]));
  }
  return sumsByDate;
}

async function listDayTotals(
  database: Database,
  merchantId: string,
  filter: SaleFilter,
  dates: IsoDate[],
): Promise<SalePage['dayTotals']> {
  if (filter.search || dates.length === 0) {
    return [];
  }
  const days = { startDate: dates.at(-1), endDate: dates[0], interval: 'day' } as const;
  const sumsByDate = groupSumsByDate(
    await sumSalesByIntervalAndMethod(database, merchantId, { ...filter, ...days }),
  );
  return dates.map(date => ({
    date,
    ...clearUnpaidNet(sumsByDate.get(date) ?? ZERO_SUMS, filter),
  }));
}

export async function listSales(
  database: Database,
  merchantId: string,
  query: SaleListQuery,
): Promise<SalePage> {
  const page = await listSaleRows(database, merchantId, query);
  const [items, dayTotals] = await Promise.all([
    loadSaleDetails(database, page.items),
    listDayTotals(database, merchantId, query, listPageDates(page)),
  ]);
  return { items, nextCursor: page.nextCursor, dayTotals };
}

async function calculateTotals(
  database: Database,
  merchantId: string,
  filter: SaleFilter,
): Promise<Omit<SalesTotals, 'firstSaleDate'>> {
  const { search, ...rollupFilter } = filter;
  const rollupSums = await sumSales(database, merchantId, rollupFilter);
  if (!search) {
    return clearUnpaidNet(rollupSums, filter);
  }
  const limit =
    rollupSums.saleCount > LARGE_SEARCH_SALE_COUNT ? MAX_LARGE_SEARCH_MATCHES + 1 : null;
  const sums = await sumMatchingSales(database, merchantId, filter, limit);
  return sums.saleCount === limit
    ? { saleCount: MAX_LARGE_SEARCH_MATCHES, grossCents: null, netCents: null }
    : clearUnpaidNet(sums, filter);
}

export async function getSalesTotals(
  database: Database,
  merchantId: string,
  filter: SaleFilter,
): Promise<SalesTotals> {
  const [totals, firstSaleDate] = await Promise.all([
    calculateTotals(database, merchantId, filter),
    findFirstSaleDate(database, merchantId),
  ]);
  return { ...totals, firstSaleDate };
}

export async function getSalesSummary(
  database: Database,
  merchantId: string,
  query: SummaryQuery,
): Promise<SalesSummary> {
  const intervals = listIntervals(query, query.interval);
  const previousRange = getPreviousRange(query, query.interval, intervals.length);
  const [rows, previousSums, firstSaleDate] = await Promise.all([
    sumSalesByIntervalAndMethod(database, merchantId, query),
    sumSales(database, merchantId, previousRange),
    findFirstSaleDate(database, merchantId),
  ]);
  const sums = addSums(rows);
  const sumsByDate = groupSumsByDate(rows);
  return {
    ...query,
    ...calculateFigures(sums),
    firstSaleDate,
    series: intervals.map(range => ({
      ...range,
      ...(sumsByDate.get(range.startDate) ?? ZERO_SUMS),
    })),
    byMethod: SALE_METHODS.map(method => ({
      method,
      ...addSums(rows.filter(row => row.method === method)),
    })).filter(sums => sums.saleCount > 0),
    previous: { ...previousRange, ...previousSums },
    grossChangePercent: calculateChangePercent(sums.grossCents, previousSums.grossCents),
  };
}
