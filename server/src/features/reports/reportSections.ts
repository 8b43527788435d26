import type { Language } from '../../http/language';
import { formatMoney, LOCALE_BY_LANGUAGE } from '../../web/formatting';
import { SALE_EXPORT_TEXTS } from '../salesHistory/exportTexts';
import type { MonthlyReport } from './schemas';
import { REPORT_TEXTS } from './texts';

export interface ReportLine {
  label: string;
  value: string;
  /** A `part` itemizes the line above it. */
  role?: 'addend' | 'subtrahend' | 'part' | 'total';
}

export interface ReportSection {
  title: string;
  note: string;
  lines: ReportLine[];
}

function buildSalesSection({ sales }: MonthlyReport, language: Language): ReportSection {
  const { title, note, ...labels } = REPORT_TEXTS[language].sales;
  const formatCents = (cents: number): string => formatMoney(cents, language);
  const formatCount = (count: number): string => count.toLocaleString(LOCALE_BY_LANGUAGE[language]);
  const methodLines = sales.byMethod.map<ReportLine>(({ method, saleCount, grossCents }) => ({
    label: `${SALE_EXPORT_TEXTS[language].methods[method]} (${formatCount(saleCount)})`,
    value: formatCents(grossCents),
    role: 'part',
  }));
  const lines: ReportLine[] = [
    { label: labels.saleCount, value: formatCount(sales.saleCount) },
    { label: labels.averageTicket, value: formatCents(sales.averageTicketCents) },
    { label: labels.gross, value: formatCents(sales.grossCents) },
    ...methodLines,
    { label: labels.merchantFee, value: formatCents(sales.merchantFeeCents), role: 'subtrahend' },
    { label: labels.net, value: formatCents(sales.netCents), role: 'total' },
  ];
  return { title, note, lines };
}

function buildReceivablesSection(report: MonthlyReport, language: Language): ReportSection {
  const { sales, receivables } = report;
  const { title, note, ...labels } = REPORT_TEXTS[language].receivables;
  const formatCents = (cents: number): string => formatMoney(cents, language);
  const lines: ReportLine[] = [
    { label: labels.opening, value: formatCents(receivables.openingCents) },
    { label: labels.buyerTotal, value: formatCents(receivables.buyerTotalCents), role: 'addend' },
    { label: labels.fee, value: formatCents(receivables.feeCents), role: 'subtrahend' },
    { label: labels.merchantFee, value: formatCents(sales.merchantFeeCents), role: 'part' },
    { label: labels.passedOnFee, value: formatCents(sales.passedOnFeeCents), role: 'part' },
    { label: labels.waivedFee, value: formatCents(receivables.waivedFeeCents), role: 'part' },
    {
      label: labels.refunded,
      value: formatCents(receivables.refundedNetCents),
      role: 'subtrahend',
    },
    { label: labels.settled, value: formatCents(receivables.settledNetCents), role: 'subtrahend' },
    { label: labels.closing, value: formatCents(receivables.closingCents), role: 'total' },
  ];
  return { title, note, lines };
}

function buildBalanceSection({ balance }: MonthlyReport, language: Language): ReportSection {
  const { title, note, ...labels } = REPORT_TEXTS[language].balance;
  const formatCents = (cents: number): string => formatMoney(cents, language);
  const lines: ReportLine[] = [
    { label: labels.opening, value: formatCents(balance.openingCents) },
    { label: labels.moneyIn, value: formatCents(balance.moneyInCents), role: 'addend' },
    { label: labels.moneyOut, value: formatCents(balance.moneyOutCents), role: 'subtrahend' },
    { label: labels.closing, value: formatCents(balance.closingCents), role: 'total' },
  ];
  return { title, note, lines };
}

export function buildReportSections(report: MonthlyReport, language: Language): ReportSection[] {
  return [
    buildSalesSection(report, language),
    buildReceivablesSection(report, language),
    buildBalanceSection(report, language),
  ];
}
