import type { IsoDate } from '../../../../domain/isoDate';
import type { Database } from '../../database/connection';
import { fetchPage, type Page, type PageQuery } from '../../http/pagination';
import { PAID_STATUSES } from '../sales/dailyTotalsQueries';
import type { SaleRow } from '../sales/queries';
import type { SettlementRow } from './queries';
import type { SettlementDetail } from './schemas';

export function sumReceivablesByPaymentDate(
  database: Database,
  merchantId: string,
): Promise<{ paymentDate: IsoDate; saleCount: number; netCents: number }[]> {
  return database
    .selectFrom('saleDailyTotals')
    .select(({ cast, fn }) => [
      'date as paymentDate',
      fn.sum<number>('receivableCount').as('saleCount'),
      cast<number>(fn.sum('receivableCents'), 'bigint').as('netCents'),
    ])
    .where('merchantId', '=', merchantId)
    .where('receivableCount', '>', 0)
    .groupBy('date')
    .orderBy('date')
    .execute();
}

export function listDailySettlements(
  database: Database,
  merchantId: string,
  pageQuery: PageQuery,
): Promise<Page<SettlementRow>> {
  const settlements = database
    .selectFrom('settlements')
    .selectAll()
    .select('createdAt as occurredAt')
    .where('merchantId', '=', merchantId)
    .where('isInstant', '=', false);
  return fetchPage(database.selectFrom(settlements.as('daily')).selectAll(), pageQuery);
}

export function findSettlement(
  database: Database,
  merchantId: string,
  settlementId: string,
): Promise<SettlementDetail | undefined> {
  return database
    .selectFrom('settlements')
    .innerJoin('movements as credit', join =>
      join.on('credit.settlementId', '=', settlementId).on('credit.type', '=', 'sale_settlement'),
    )
    .leftJoin('movements as fee', join =>
      join.on('fee.settlementId', '=', settlementId).on('fee.type', '=', 'fee'),
    )
    .selectAll('settlements')
    .select(['credit.id as creditMovementId', 'fee.id as feeMovementId'])
    .where('settlements.id', '=', settlementId)
    .where('merchantId', '=', merchantId)
    .executeTakeFirst();
}

export function listSettledSaleRows(
  database: Database,
  settlementId: string,
  pageQuery: PageQuery,
): Promise<Page<SaleRow>> {
  const query = database.selectFrom('sales').selectAll().where('settlementId', '=', settlementId);
  return fetchPage(query, pageQuery);
}

export function listReceivableSaleRows(
  database: Database,
  selection: { merchantId: string; settlementDate: IsoDate },
  pageQuery: PageQuery,
): Promise<Page<SaleRow>> {
  const query = database
    .selectFrom('sales')
    .selectAll()
    .where(({ and }) => and(selection))
    .where('settlementId', 'is', null)
    .where('status', 'in', PAID_STATUSES);
  return fetchPage(query, pageQuery);
}
