import {
  drawFittedText,
  PDF_COLORS,
  PDF_FONTS,
  PDF_MARGIN,
  removeEmoji,
  type PdfDocument,
} from '../../web/pdf';

export const GRID_WIDTH = 515;
const ROW_HEIGHT = 24;
const LINE_HEIGHT = 11;

const CELL_PADDING = 4;
const LABEL_FONT_SIZE = 6;
const VALUE_FONT_SIZE = 8.5;

export interface Cell {
  label: string;
  lines: string[];
  width: number;
  align?: 'left' | 'right';
  isHighlighted?: boolean;
}

function drawCell(
  document: PdfDocument,
  { label, lines, width, align, isHighlighted }: Cell,
  { x, y, height }: { x: number; y: number; height: number },
): void {
  const fill = isHighlighted ? PDF_COLORS.fill : PDF_COLORS.white;
  document.rect(x, y, width, height).lineWidth(0.5).fillAndStroke(fill, PDF_COLORS.text);

  const box = { x: x + CELL_PADDING, width: width - 2 * CELL_PADDING };
  document.font(PDF_FONTS.regular).fillColor(PDF_COLORS.textSecondary);
  drawFittedText(document, label, { ...box, y: y + 2, fontSize: LABEL_FONT_SIZE });

  document.font(isHighlighted ? PDF_FONTS.bold : PDF_FONTS.regular).fillColor(PDF_COLORS.text);
  for (const [index, line] of lines.entries()) {
    const lineY = y + (index + 1) * LINE_HEIGHT;
    drawFittedText(document, line, { ...box, y: lineY, fontSize: VALUE_FONT_SIZE, align });
  }
}

/** Draws a cell at the left margin whose lines wrap instead of shrinking. */
export function drawParagraphCell(
  document: PdfDocument,
  cell: Cell,
  { y, height }: { y: number; height: number },
): void {
  drawCell(document, { ...cell, lines: [] }, { x: PDF_MARGIN, y, height });
  document
    .fontSize(VALUE_FONT_SIZE)
    .text(removeEmoji(cell.lines.join('\n')), PDF_MARGIN + CELL_PADDING, y + LINE_HEIGHT, {
      width: cell.width - 2 * CELL_PADDING,
      height: height - LINE_HEIGHT,
      ellipsis: true,
    });
}

/** Draws rows of cells from `top` down, and returns the position below the last row. */
export function drawRows(
  document: PdfDocument,
  rows: Cell[][],
  top: number,
  left = PDF_MARGIN,
): number {
  let y = top;
  for (const cells of rows) {
    const lineCount = Math.max(...cells.map(cell => cell.lines.length));
    const height = ROW_HEIGHT + (lineCount - 1) * LINE_HEIGHT;
    let x = left;
    for (const cell of cells) {
      drawCell(document, cell, { x, y, height });
      x += cell.width;
    }
    y += height;
  }
  return y;
}
