import { getNextBusinessDay } from '../../../../domain/businessDays';
import type { IsoDate } from '../../../../domain/isoDate';
import type { Database } from '../../database/connection';
import { requireFound } from '../../http/ApiError';
import type { Page, PageQuery } from '../../http/pagination';
import type { Sale } from '../sales/schemas';
import { loadSaleDetails } from '../sales/service';
import {
  findSettlement,
  listReceivableSaleRows,
  listSettledSaleRows,
  sumReceivablesByPaymentDate,
} from './historyQueries';
import type { Receivable, Receivables, SettlementDetail } from './schemas';

export async function getReceivables(database: Database, merchantId: string): Promise<Receivables> {
  const totals = { saleCount: 0, netCents: 0 };
  const receivableByDate = new Map<IsoDate, Receivable>();
  for (const day of await sumReceivablesByPaymentDate(database, merchantId)) {
    const settlementDate = getNextBusinessDay(day.paymentDate);
    const { saleCount = 0, netCents = 0 } = receivableByDate.get(settlementDate) ?? {};
    receivableByDate.set(settlementDate, {
      settlementDate,
      saleCount: saleCount + day.saleCount,
      netCents: netCents + day.netCents,
    });
    totals.saleCount += day.saleCount;
    totals.netCents += day.netCents;
  }
  return { ...totals, items: [...receivableByDate.values()] };
}

export async function getSettlement(
  database: Database,
  merchantId: string,
  settlementId: string,
): Promise<SettlementDetail> {
  return requireFound(
    await findSettlement(database, merchantId, settlementId),
    `settlement ${settlementId}`,
  );
}

export async function listSettlementSales(
  database: Database,
  { merchantId, settlementId }: { merchantId: string; settlementId: string },
  pageQuery: PageQuery,
): Promise<Page<Sale>> {
  const settlement = await getSettlement(database, merchantId, settlementId);
  const page = await listSettledSaleRows(database, settlement.id, pageQuery);
  return { ...page, items: await loadSaleDetails(database, page.items) };
}

export async function listReceivableSales(
  database: Database,
  selection: { merchantId: string; settlementDate: IsoDate },
  pageQuery: PageQuery,
): Promise<Page<Sale>> {
  const page = await listReceivableSaleRows(database, selection, pageQuery);
  return { ...page, items: await loadSaleDetails(database, page.items) };
}
