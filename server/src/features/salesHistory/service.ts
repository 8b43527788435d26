import {
  addDays,
  getDaysBetween,
  getStartOfMonth,
  getStartOfWeek,
  type IsoDate,
} from '../../../../domain/isoDate';
import { SALE_METHODS } from '../../../../domain/saleMethods';
import type { Database } from '../../database/connection';
import { listPageDates } from '../../http/pagination';
import { loadSaleDetails } from '../sales/service';
import { listPaidDailyTotals, listSaleRows } from './queries';
import type { SaleListQuery, SalePage, SalesSummary, SaleTotals, SummaryQuery } from './schemas';

function sumTotals(rows: SaleTotals[]): SaleTotals {
  const totals = { saleCount: 0, grossCents: 0, netCents: 0 };
  for (const row of rows) {
    totals.saleCount += row.saleCount;
    totals.grossCents += row.grossCents;
    totals.netCents += row.netCents;
  }
  return totals;
}

function getIntervalStart(date: IsoDate, interval: SummaryQuery['interval']): IsoDate {
  if (interval === 'day') {
    return date;
  }
  return interval === 'week' ? getStartOfWeek(date) : getStartOfMonth(date);
}

export async function listSales(
  database: Database,
  merchantId: string,
  query: SaleListQuery,
): Promise<SalePage> {
  const { items, nextCursor } = await listSaleRows(database, merchantId, query);
  if (items.length === 0) {
    return { items: [], nextCursor, dayTotals: [] };
  }
  const dates = listPageDates({ items, nextCursor });
  const pageFilter = { ...query, startDate: dates.at(-1), endDate: dates[0] };
  const rows = await listPaidDailyTotals(database, merchantId, pageFilter);
  return {
    items: await loadSaleDetails(database, items),
    nextCursor,
    dayTotals: dates.map(date => ({ date, ...sumTotals(rows.filter(row => row.date === date)) })),
  };
}

export async function getSalesSummary(
  database: Database,
  merchantId: string,
  { startDate, endDate, interval }: SummaryQuery,
): Promise<SalesSummary> {
  const rows = await listPaidDailyTotals(database, merchantId, { startDate, endDate });
  const rowsByInterval = new Map<IsoDate, SaleTotals[]>();
  for (let offset = 0; offset <= getDaysBetween(startDate, endDate); offset += 1) {
    rowsByInterval.set(getIntervalStart(addDays(startDate, offset), interval), []);
  }
  for (const row of rows) {
    rowsByInterval.get(getIntervalStart(row.date, interval))?.push(row);
  }
  return {
    ...sumTotals(rows),
    series: [...rowsByInterval].map(([intervalStart, intervalRows]) => ({
      startDate: intervalStart,
      ...sumTotals(intervalRows),
    })),
    byMethod: SALE_METHODS.map(method => ({
      method,
      ...sumTotals(rows.filter(row => row.method === method)),
    })).filter(totals => totals.saleCount > 0),
  };
}
