import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { BUSINESS_TIME_ZONE, type IsoDate } from '../../../domain/isoDate';
import type { Language } from './language';
import { Download } from './route';

type CsvCell<Row> =
  | { type: 'text'; getValue(row: Row): string | null | undefined }
  | { type: 'date'; getValue(row: Row): IsoDate | null }
  | { type: 'time'; getValue(row: Row): Date }
  | { type: 'integer'; getValue(row: Row): number }
  | { type: 'hundredths'; getValue(row: Row): number | null };

/** A `hundredths` column writes cents as reais, and basis points as a percentage. */
export type CsvColumn<Row> = CsvCell<Row> & { header: string };

interface CsvExport<Row> {
  fileName: string;
  language: Language;
  columns: CsvColumn<Row>[];
  batches: AsyncIterable<Row[]>;
}

const SEPARATORS = {
  en: { field: ',', decimal: '.' },
  pt: { field: ';', decimal: ',' },
};

/** Spreadsheets also evaluate the full-width forms of these characters. */
const FORMULA_PREFIX = /^\s*[=+\-@\uff1d\uff0b\uff0d\uff20]/;

const timeFormatter = new Intl.DateTimeFormat('pt-BR', {
  timeZone: BUSINESS_TIME_ZONE,
  timeStyle: 'medium',
});

function escapeFormula(text: string): string {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

/** English keeps ISO dates, which spreadsheets read alike in every region. */
function formatDate(date: IsoDate | null, language: Language): string | null {
  return date && language === 'pt' ? date.split('-').reverse().join('/') : date;
}

function formatHundredths(hundredths: number | null, language: Language): string | null {
  if (hundredths === null) {
    return null;
  }
  const sign = hundredths < 0 ? '-' : '';
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  return `${sign}${digits.slice(0, -2)}${SEPARATORS[language].decimal}${digits.slice(-2)}`;
}

function formatCell<Row>(column: CsvColumn<Row>, row: Row, language: Language): string | null {
  switch (column.type) {
    case 'text':
      return escapeFormula(column.getValue(row) ?? '');
    case 'date':
      return formatDate(column.getValue(row), language);
    case 'time':
      return timeFormatter.format(column.getValue(row));
    case 'integer':
      return String(column.getValue(row));
    case 'hundredths':
      return formatHundredths(column.getValue(row), language);
  }
}

async function* generateChunks<Row>(csv: CsvExport<Row>): AsyncGenerator<string> {
  const { language, columns, batches } = csv;
  // A Brazilian spreadsheet splits at semicolons, also in a file that is delimited by commas.
  const options = { delimiter: SEPARATORS[language].field, quoted_match: /[;\r\n]/ };
  yield stringify([columns.map(column => column.header)], { ...options, bom: true });
  for await (const rows of batches) {
    const records = rows.map(row => columns.map(column => formatCell(column, row, language)));
    yield stringify(records, options);
  }
}

/** Reads the next batch only when the client has received the previous one. */
export function createCsvDownload<Row>(csv: CsvExport<Row>): Download {
  return new Download(csv.fileName, Readable.from(generateChunks(csv), { objectMode: false }));
}
