import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { SaleDailyTotals } from '../../database/schema.generated';
import { fetchPage, isInPeriod, type Page } from '../../http/pagination';
import { PAID_STATUSES } from '../sales/dailyTotalsQueries';
import type { SaleRow } from '../sales/queries';
import type { SaleFilter, SaleListQuery } from './schemas';

export function listSaleRows(
  database: Database,
  merchantId: string,
  { method, status, idempotencyKey, ...filter }: SaleListQuery,
): Promise<Page<SaleRow>> {
  let query = database
    .selectFrom('sales')
    .selectAll()
    .where(({ and }) => and({ merchantId, method, status }))
    .where(isInPeriod(filter));
  if (idempotencyKey) {
    const saleId = database
      .selectFrom('idempotencyKeys')
      .select('saleId')
      .where(({ and }) => and({ merchantId, key: idempotencyKey }));
    query = query.where('id', '=', saleId);
  }
  return fetchPage(query, filter);
}

export function listPaidDailyTotals(
  database: Database,
  merchantId: string,
  { startDate, endDate, method, status }: SaleFilter,
): Promise<Selectable<SaleDailyTotals>[]> {
  return database
    .selectFrom('saleDailyTotals')
    .selectAll()
    .where(({ and }) => and({ merchantId, method, status }))
    .where('status', 'in', PAID_STATUSES)
    .where('date', '>=', startDate ?? '-infinity')
    .where('date', '<=', endDate ?? 'infinity')
    .execute();
}
