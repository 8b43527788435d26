// The FEBRABAN layout: the payer's receipt, a cut line, and the "ficha de compensação".
import {
  drawFittedText,
  drawLogo,
  PDF_COLORS,
  PDF_FONTS,
  PDF_MARGIN,
  removeEmoji,
  renderPdf,
  type PdfDocument,
  type TextBox,
} from '../../web/pdf';
import { encodeBarcode } from './barcode';
import type { SlipFields } from './slipFields';
import { drawParagraphCell, drawRows, GRID_WIDTH, type Cell } from './slipGrid';

const POINTS_PER_MM = 72 / 25.4;
const BARCODE_WIDTH = 103 * POINTS_PER_MM;
const BARCODE_HEIGHT = 13 * POINTS_PER_MM;

const LEFT = PDF_MARGIN;
const RIGHT = LEFT + GRID_WIDTH;
const VALUE_COLUMN_WIDTH = 145;
const MAIN_COLUMN_WIDTH = GRID_WIDTH - VALUE_COLUMN_WIDTH;
const BANK_HEADER_HEIGHT = 26;
const WRAPPED_FONT_SIZE = 10.5;
const SUMMARY_TOP = 84;
const RECEIPT_TOP = 220;
const RECEIPT_BOTTOM = 412;
const CUT_LINE_Y = 452;
const CLEARING_FORM_TOP = 472;

function buildCell(label: string, value: string | string[], width = MAIN_COLUMN_WIDTH): Cell {
  return { label, lines: [value].flat(), width };
}

function buildValueCell(label: string, value = '', isHighlighted = false): Cell {
  return { ...buildCell(label, value, VALUE_COLUMN_WIDTH), align: 'right', isHighlighted };
}

function drawCaption(document: PdfDocument, text: string, y: number): void {
  document.font(PDF_FONTS.regular).fillColor(PDF_COLORS.textSecondary);
  drawFittedText(document, text, { x: LEFT, y, width: GRID_WIDTH, fontSize: 7, align: 'right' });
}

/** A text that is too wide for `box`, such as a long shop name, takes two smaller lines. */
function drawSummaryValue(document: PdfDocument, text: string, box: TextBox): void {
  const { x, y, width } = box;
  const printableText = removeEmoji(text);
  if (document.fontSize(WRAPPED_FONT_SIZE).widthOfString(printableText) <= width) {
    drawFittedText(document, printableText, box);
    return;
  }
  const height = 2 * document.currentLineHeight() + 1;
  document.text(printableText, x, y, { width, height, ellipsis: true });
}

function drawSummary(document: PdfDocument, fields: SlipFields): void {
  const x = LEFT + 20;
  const entries = [
    { label: 'Boleto de', value: fields.shopName, x, y: SUMMARY_TOP + 16, width: 220 },
    { label: 'Vencimento', value: fields.dueDate, x: x + 236, y: SUMMARY_TOP + 16, width: 100 },
    { label: 'Valor', value: fields.amount, x: x + 352, y: SUMMARY_TOP + 16, width: 124 },
    {
      label: 'Para pagar no app do seu banco, copie este código ou leia o código de barras',
      value: fields.formattedLine,
      x,
      y: SUMMARY_TOP + 64,
      width: 476,
    },
  ];
  drawLogo(document, LEFT, PDF_MARGIN, 30);
  document.roundedRect(LEFT, SUMMARY_TOP, GRID_WIDTH, 114, 14).fill(PDF_COLORS.fill);
  for (const { label, value, ...box } of entries) {
    document.font(PDF_FONTS.regular).fillColor(PDF_COLORS.textSecondary);
    drawFittedText(document, label, { ...box, fontSize: 9 });
    document.font(PDF_FONTS.bold).fillColor(PDF_COLORS.accent);
    drawSummaryValue(document, value, { ...box, y: box.y + 14, fontSize: 15 });
  }
}

/** Returns the position below the header. */
function drawBankHeader(document: PdfDocument, fields: SlipFields, top: number): number {
  const bottom = top + BANK_HEADER_HEIGHT;
  const bankCodeBox = { x: LEFT + 76, y: top + 5, width: 60 };
  const lineX = bankCodeBox.x + bankCodeBox.width;
  drawLogo(document, LEFT, top, 22);
  for (const x of [bankCodeBox.x, lineX]) {
    document.moveTo(x, top + 4).lineTo(x, bottom);
  }
  document.lineWidth(1.2).stroke(PDF_COLORS.text).font(PDF_FONTS.bold);
  drawFittedText(document, fields.bankCode, { ...bankCodeBox, fontSize: 15, align: 'center' });
  drawFittedText(document, fields.formattedLine, {
    x: lineX + 8,
    y: top + 8,
    width: RIGHT - lineX - 8,
    fontSize: 11.5,
    align: 'right',
  });
  return bottom;
}

/** The rows that both parts of the slip have. */
function buildIdentificationRows(fields: SlipFields): Cell[][] {
  return [
    [
      buildCell('Beneficiário', fields.beneficiary),
      buildValueCell('Agência / Código do beneficiário', fields.beneficiaryCode),
    ],
    [
      buildCell('Data do documento', fields.issueDate, 85),
      buildCell('Nº do documento', fields.documentNumber, 95),
      buildCell('Espécie doc.', 'DM', 55),
      buildCell('Aceite', 'N', 50),
      buildCell('Data do processamento', fields.issueDate, 85),
      buildValueCell('Nosso número', fields.issuerNumber),
    ],
  ];
}

function drawPayerReceipt(document: PdfDocument, fields: SlipFields): void {
  const rows = [
    ...buildIdentificationRows(fields),
    [
      buildCell('Pagador', fields.payer, MAIN_COLUMN_WIDTH - 85),
      { ...buildValueCell('Vencimento', fields.dueDate, true), width: 85 },
      buildValueCell('(=) Valor do documento', fields.amount, true),
    ],
  ];
  const y = drawRows(document, rows, drawBankHeader(document, fields, RECEIPT_TOP));
  const details = buildCell('Demonstrativo', fields.instructions, GRID_WIDTH);
  drawParagraphCell(document, details, { y, height: RECEIPT_BOTTOM - y });
  drawCaption(document, 'Autenticação mecânica - Recibo do Pagador', RECEIPT_BOTTOM + 4);
}

function drawCutLine(document: PdfDocument): void {
  drawCaption(document, 'Corte na linha pontilhada', CUT_LINE_Y - 12);
  document.moveTo(LEFT, CUT_LINE_Y).lineTo(RIGHT, CUT_LINE_Y);
  document.dash(3, { space: 3 }).stroke(PDF_COLORS.textSecondary).undash();
}

/** Draws the instructions beside the cells that a cashier fills in. Returns the position below. */
function drawInstructions(document: PdfDocument, fields: SlipFields, top: number): number {
  const cashierRows = ['(-) Desconto / Abatimento', '(+) Juros / Multa', '(=) Valor cobrado'].map(
    label => [buildValueCell(label)],
  );
  const bottom = drawRows(document, cashierRows, top, LEFT + MAIN_COLUMN_WIDTH);
  const cell = buildCell(
    'Instruções (texto de responsabilidade do beneficiário)',
    fields.instructions,
  );
  drawParagraphCell(document, cell, { y: top, height: bottom - top });
  return bottom;
}

function drawBarcode(document: PdfDocument, digits: string, top: number): void {
  const { width, bars } = encodeBarcode(digits);
  const scale = BARCODE_WIDTH / width;
  for (const bar of bars) {
    document.rect(LEFT + bar.x * scale, top, bar.width * scale, BARCODE_HEIGHT).fill('black');
  }
}

function drawClearingForm(document: PdfDocument, fields: SlipFields): void {
  const rows = [
    [
      buildCell('Local de pagamento', 'Pagável em qualquer banco, app de banco ou lotérica'),
      buildValueCell('Vencimento', fields.dueDate, true),
    ],
    ...buildIdentificationRows(fields),
    [
      buildCell('Uso do banco', '', 85),
      buildCell('Carteira', '', 95),
      buildCell('Espécie', 'R$', 55),
      buildCell('Quantidade', '', 50),
      buildCell('Valor', '', 85),
      buildValueCell('(=) Valor do documento', fields.amount, true),
    ],
  ];
  const gridTop = drawBankHeader(document, fields, CLEARING_FORM_TOP);
  const instructionsTop = drawRows(document, rows, gridTop);
  const payerTop = drawInstructions(document, fields, instructionsTop);
  const bottom = drawRows(document, [[buildCell('Pagador', fields.payer, GRID_WIDTH)]], payerTop);
  drawCaption(document, 'Autenticação mecânica - Ficha de Compensação', bottom + 4);
  drawBarcode(document, fields.barcode, bottom + 12);
}

export function renderSlipPdf(fields: SlipFields): Promise<Buffer> {
  return renderPdf({ title: `Boleto de ${fields.shopName}`, language: 'pt' }, document => {
    drawSummary(document, fields);
    drawPayerReceipt(document, fields);
    drawCutLine(document);
    drawClearingForm(document, fields);
  });
}
