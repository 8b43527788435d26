import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Language } from '../http/language';
import { resolveServerPath } from '../paths';
import { LOCALE_BY_LANGUAGE } from './formatting';

export type PdfDocument = PDFKit.PDFDocument;

/** Values for `document.font()`. */
export const PDF_FONTS = {
  regular: resolveServerPath('public/fonts/DMSans-Regular.ttf'),
  bold: resolveServerPath('public/fonts/DMSans-Bold.ttf'),
  extraBold: resolveServerPath('public/fonts/DMSans-ExtraBold.ttf'),
};

export const PDF_COLORS = {
  text: '#0F172A',
  textSecondary: '#475569',
  accent: '#1E3A8A',
  navy: '#172E6E',
  gold: '#F5C451',
  white: '#FFFFFF',
  fill: '#F1F5F9',
  divider: '#CBD5E1',
  success: '#046C4E',
};

export const PDF_MARGIN = 40;

const MARK_GRID_SIZE = 48;
const MIN_FONT_SIZE = 5.5;

/** Returns an A4 document with what `drawContent` draws. Its units are points. */
export function renderPdf(
  { title, language }: { title: string; language: Language },
  drawContent: (document: PdfDocument) => void,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margin: PDF_MARGIN,
    font: PDF_FONTS.regular,
    lang: LOCALE_BY_LANGUAGE[language],
    displayTitle: true,
    info: { Title: title, Author: 'Tilim' },
  });
  drawContent(document.fillColor(PDF_COLORS.text));
  document.end();
  return buffer(document);
}

/** Draws the coin and the wordmark. `size` is the height. */
export function drawLogo(document: PdfDocument, x: number, y: number, size: number): void {
  document
    .save()
    .translate(x, y)
    .scale(size / MARK_GRID_SIZE);
  document.lineCap('round').lineJoin('round');
  document.circle(20, 28, 18).fill(PDF_COLORS.gold);
  document.path('M18.5 18v14.5q0 5 5 5h2M13 24h12').lineWidth(4).stroke(PDF_COLORS.navy);
  document
    .path('M32 8a20 20 0 0 1 8.5 9M36 2.5a27 27 0 0 1 10 10.5')
    .lineWidth(2.6)
    .stroke(PDF_COLORS.gold);
  document.font(PDF_FONTS.extraBold).fontSize(35).fillColor(PDF_COLORS.accent);
  document.text('tilim', 56, 3, { lineBreak: false });
  document.restore().font(PDF_FONTS.regular).fillColor(PDF_COLORS.text);
}

/** DM Sans has no emoji, and a missing glyph prints as a box. */
export function removeEmoji(text: string): string {
  return text
    .replace(/(?![©®™])\p{Extended_Pictographic}|(?![\d#*])\p{Emoji_Component}/gu, '')
    .replace(/ {2,}/g, ' ')
    .trim();
}

export interface TextBox {
  x: number;
  y: number;
  width: number;
  fontSize: number;
  align?: 'left' | 'center' | 'right';
}

/** Draws one line, shrunk to fit its box. Below the minimum size it ends in an ellipsis. */
export function drawFittedText(document: PdfDocument, text: string, box: TextBox): void {
  const { x, y, width, fontSize, align } = box;
  const printableText = removeEmoji(text);
  const scale = (width - 1) / document.fontSize(fontSize).widthOfString(printableText);
  document.fontSize(Math.max(MIN_FONT_SIZE, fontSize * Math.min(1, scale)));
  document.text(printableText, x, y, {
    width,
    height: document.currentLineHeight(),
    align,
    ellipsis: true,
  });
}
