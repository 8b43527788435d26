import { Readable } from 'node:stream';
import { getBusinessDate, type IsoDate } from '../../../../domain/isoDate';
import { getMonthRange, type DateRange } from '../../../../domain/periods';
import { getStartOfDay, getStartOfNextDay } from '../../clock';
import type { DatabaseTransaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { Language } from '../../http/language';
import { Download } from '../../http/route';
import type { SessionMerchant } from '../auth/queries';
import { addSums, calculateFigures } from '../salesHistory/figures';
import { getSalesSummary } from '../salesHistory/service';
import { sumSales } from '../salesHistory/totalsQueries';
import { getRunningTotalsBefore, sumReceivables } from './queries';
import { renderReportPdf } from './reportPdf';
import type { MonthlyReport } from './schemas';
import { REPORT_TEXTS } from './texts';

async function readReport(
  transaction: DatabaseTransaction,
  { id, accountId }: SessionMerchant,
  range: DateRange,
  today: IsoDate,
): Promise<MonthlyReport> {
  const summary = await getSalesSummary(transaction, id, { ...range, interval: 'month' });
  const refundedSales = await sumSales(transaction, id, { ...range, status: 'refunded' });
  // A refunded sale stays among its month's payments, so a later refund changes no term here.
  const payments = addSums([summary, refundedSales]);
  const opening = await getRunningTotalsBefore(
    transaction,
    accountId,
    getStartOfDay(range.startDate),
  );
  const closing = await getRunningTotalsBefore(
    transaction,
    accountId,
    getStartOfNextDay(range.endDate),
  );
  const hasEarlierSale = summary.firstSaleDate !== null && summary.firstSaleDate < range.startDate;
  return {
    ...range,
    isClosed: range.endDate < today,
    hasEarlierActivity: hasEarlierSale || opening.moneyInCents > 0,
    sales: summary,
    receivables: {
      ...(await sumReceivables(transaction, id, range)),
      buyerTotalCents: payments.buyerTotalCents,
      feeCents: calculateFigures(payments).feeCents,
      waivedFeeCents: calculateFigures(refundedSales).feeCents,
    },
    balance: {
      openingCents: opening.balanceCents,
      moneyInCents: closing.moneyInCents - opening.moneyInCents,
      moneyOutCents: closing.moneyOutCents - opening.moneyOutCents,
      closingCents: closing.balanceCents,
    },
  };
}

/** `month` is `YYYY-MM`. All terms come from one snapshot, so a concurrent sale cannot split them. */
export function getMonthlyReport(
  { database, clock }: Dependencies,
  merchant: SessionMerchant,
  month: string,
): Promise<MonthlyReport> {
  const range = getMonthRange(`${month}-01`);
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(transaction => readReport(transaction, merchant, range, getBusinessDate(clock.now())));
}

export async function exportMonthlyReport(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  month: string,
  language: Language,
): Promise<Download> {
  const report = await getMonthlyReport(dependencies, merchant, month);
  const pdf = await renderReportPdf({
    report,
    merchant,
    language,
    issuedAt: dependencies.clock.now(),
  });
  return new Download(`${REPORT_TEXTS[language].baseName}-${month}.pdf`, Readable.from(pdf));
}
