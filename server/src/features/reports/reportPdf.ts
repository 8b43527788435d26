import { getTaxType } from '../../../../domain/identity';
import type { Language } from '../../http/language';
import { formatDateTime, formatMoney, formatMonth } from '../../web/formatting';
import { formatTaxId } from '../../web/identityFormatting';
import {
  drawFittedText,
  drawLogo,
  PDF_COLORS,
  PDF_FONTS,
  PDF_MARGIN,
  renderPdf,
  type PdfDocument,
} from '../../web/pdf';
import { buildReportSections, type ReportLine, type ReportSection } from './reportSections';
import type { MonthlyReport } from './schemas';
import { REPORT_TEXTS } from './texts';

interface ReportDocument {
  report: MonthlyReport;
  merchant: { legalName: string; taxId: string };
  language: Language;
  issuedAt: Date;
}

const LOGO_HEIGHT = 30;
const CELL_PADDING = 10;
const SECTION_GAP = 16;
const SUMMARY_HEIGHT = 104;
const SUMMARY_PADDING = 20;

const TERM_STYLE = {
  sign: '',
  font: PDF_FONTS.regular,
  fontSize: 10,
  color: PDF_COLORS.text,
  indent: 0,
  height: 19,
};
const LINE_STYLES = {
  addend: { ...TERM_STYLE, sign: '+ ' },
  subtrahend: { ...TERM_STYLE, sign: '\u2212 ' },
  part: { ...TERM_STYLE, fontSize: 8.5, color: PDF_COLORS.textSecondary, indent: 14, height: 14 },
  total: {
    ...TERM_STYLE,
    font: PDF_FONTS.bold,
    fontSize: 11,
    color: PDF_COLORS.accent,
    height: 24,
  },
};

function getContentWidth(document: PdfDocument): number {
  return document.page.width - 2 * PDF_MARGIN;
}

function drawHeader(document: PdfDocument, { report, language }: ReportDocument): void {
  const texts = REPORT_TEXTS[language];
  const month = formatMonth(report.startDate, language).replace(/^./, letter =>
    letter.toUpperCase(),
  );
  drawLogo(document, PDF_MARGIN, PDF_MARGIN, LOGO_HEIGHT);
  document.font(PDF_FONTS.extraBold).fontSize(16);
  document.text(texts.title, PDF_MARGIN, PDF_MARGIN, { align: 'right' });
  document.font(PDF_FONTS.regular).fontSize(11);
  document.text(report.isClosed ? month : `${month} (${texts.inProgress})`, { align: 'right' });
}

/** Draws the merchant and the total of each section on a navy card. */
function drawSummary(document: PdfDocument, { report, merchant, language }: ReportDocument): void {
  const texts = REPORT_TEXTS[language];
  const totals = [
    { label: texts.netSales, amountCents: report.sales.netCents },
    { label: texts.receivables.closing, amountCents: report.receivables.closingCents },
    { label: texts.balance.closing, amountCents: report.balance.closingCents },
  ];
  const top = document.y + SECTION_GAP;
  const x = PDF_MARGIN + SUMMARY_PADDING;
  const width = getContentWidth(document) - 2 * SUMMARY_PADDING;
  const taxId = `${getTaxType(merchant.taxId)} ${formatTaxId(merchant.taxId)}`;

  document
    .roundedRect(PDF_MARGIN, top, getContentWidth(document), SUMMARY_HEIGHT, 14)
    .fill(PDF_COLORS.navy);
  document.font(PDF_FONTS.bold).fillColor(PDF_COLORS.white);
  drawFittedText(document, merchant.legalName, { x, y: top + 14, width, fontSize: 13 });
  document
    .font(PDF_FONTS.regular)
    .fontSize(9)
    .text(taxId, x, top + 32);
  for (const [index, { label, amountCents }] of totals.entries()) {
    const columnX = x + (index * width) / totals.length;
    document.font(PDF_FONTS.regular).fontSize(9).fillColor(PDF_COLORS.white);
    document.text(label, columnX, top + 56);
    document.font(PDF_FONTS.extraBold).fontSize(16).fillColor(PDF_COLORS.gold);
    document.text(formatMoney(amountCents, language), columnX, top + 68);
  }
  document.y = top + SUMMARY_HEIGHT;
}

function drawLine(document: PdfDocument, { label, value, role }: ReportLine): void {
  const { sign, font, fontSize, color, indent, height } = role ? LINE_STYLES[role] : TERM_STYLE;
  const top = document.y;
  if (role === 'total') {
    document
      .roundedRect(PDF_MARGIN, top, getContentWidth(document), height, 6)
      .fill(PDF_COLORS.fill);
  }
  document.font(font).fontSize(fontSize).fillColor(color);
  const left = PDF_MARGIN + CELL_PADDING;
  const textTop = top + (height - document.currentLineHeight()) / 2;
  const width = getContentWidth(document) - 2 * CELL_PADDING;
  document.text(label, left + indent, textTop);
  // Parts end at an inner column, so the outer column holds only the terms of the total.
  document.text(`${sign}${value}`, left, textTop, {
    width: role === 'part' ? 0.7 * width : width,
    align: 'right',
  });
  document.y = top + height;
}

function drawSection(document: PdfDocument, { title, note, lines }: ReportSection): void {
  const top = document.y + SECTION_GAP;
  document
    .font(PDF_FONTS.bold)
    .fontSize(13)
    .fillColor(PDF_COLORS.text)
    .text(title, PDF_MARGIN, top);
  const ruleTop = document.y + 3;
  document.font(PDF_FONTS.regular).fontSize(8).fillColor(PDF_COLORS.textSecondary);
  document.text(note, PDF_MARGIN, top + 5, { align: 'right' });
  document.rect(PDF_MARGIN, ruleTop, getContentWidth(document), 0.75).fill(PDF_COLORS.divider);
  document.y = ruleTop + 4;
  for (const line of lines) {
    drawLine(document, line);
  }
}

export function renderReportPdf(reportDocument: ReportDocument): Promise<Buffer> {
  const { report, language, issuedAt } = reportDocument;
  const texts = REPORT_TEXTS[language];
  const title = `${texts.title}, ${formatMonth(report.startDate, language)}`;
  return renderPdf({ title, language }, document => {
    drawHeader(document, reportDocument);
    drawSummary(document, reportDocument);
    for (const section of buildReportSections(report, language)) {
      drawSection(document, section);
    }
    const footer = `${texts.issuedAt} ${formatDateTime(issuedAt, language)} (${texts.timeZone})`;
    document.font(PDF_FONTS.regular).fontSize(8).fillColor(PDF_COLORS.textSecondary);
    document.text(footer, PDF_MARGIN, document.y + SECTION_GAP);
  });
}
