import { getBusinessDate } from '../../../../domain/isoDate';
import type { Database } from '../../database/connection';
import { createCsvDownload, type CsvColumn } from '../../http/csv';
import type { Language } from '../../http/language';
import { iterateBatches } from '../../http/pagination';
import type { Download } from '../../http/route';
import { PAID_STATUSES } from '../sales/dailyTotalsQueries';
import type { SaleRow } from '../sales/queries';
import { SALE_EXPORT_TEXTS } from './exportTexts';
import { calculateFigures } from './figures';
import { listSaleRows } from './queries';
import type { SaleFilter, SalesFigures } from './schemas';

/** The cell is empty unless the sale is approved or paid, so the column adds up to the app's total. */
function buildFigureColumn(header: string, figure: keyof SalesFigures): CsvColumn<SaleRow> {
  return {
    header,
    type: 'hundredths',
    getValue: ({ status, grossCents, buyerTotalCents, netCents }) =>
      PAID_STATUSES.includes(status)
        ? calculateFigures({ saleCount: 1, grossCents, buyerTotalCents, netCents })[figure]
        : null,
  };
}

function buildColumns(language: Language): CsvColumn<SaleRow>[] {
  const { headers, methods, cardFundings, statuses } = SALE_EXPORT_TEXTS[language];
  return [
    { header: headers.date, type: 'date', getValue: sale => getBusinessDate(sale.occurredAt) },
    { header: headers.time, type: 'time', getValue: sale => sale.occurredAt },
    { header: headers.method, type: 'text', getValue: sale => methods[sale.method] },
    {
      header: headers.cardFunding,
      type: 'text',
      getValue: sale => sale.cardFunding && cardFundings[sale.cardFunding],
    },
    { header: headers.installments, type: 'integer', getValue: sale => sale.installments },
    { header: headers.status, type: 'text', getValue: sale => statuses[sale.status] },
    { header: headers.description, type: 'text', getValue: sale => sale.description },
    { header: headers.payer, type: 'text', getValue: sale => sale.chargePayerName },
    {
      header: headers.card,
      type: 'text',
      getValue: sale => sale.last4 && `${sale.cardBrand?.toUpperCase() ?? ''} •••• ${sale.last4}`,
    },
    { header: headers.amount, type: 'hundredths', getValue: sale => sale.grossCents },
    { header: headers.rate, type: 'hundredths', getValue: sale => sale.rateBasisPoints },
    buildFigureColumn(headers.gross, 'grossCents'),
    buildFigureColumn(headers.merchantFee, 'merchantFeeCents'),
    buildFigureColumn(headers.net, 'netCents'),
    buildFigureColumn(headers.passedOnFee, 'passedOnFeeCents'),
    {
      header: headers.expectedDate,
      type: 'date',
      getValue: sale => (sale.settlementId || sale.refundedAt ? null : sale.settlementDate),
    },
    {
      header: headers.settlementDate,
      type: 'date',
      getValue: sale => (sale.settlementId ? sale.settlementDate : null),
    },
    {
      header: headers.refundDate,
      type: 'date',
      getValue: sale => sale.refundedAt && getBusinessDate(sale.refundedAt),
    },
    { header: headers.saleId, type: 'text', getValue: sale => sale.id },
  ];
}

export function exportSales(
  database: Database,
  merchantId: string,
  filter: SaleFilter,
  language: Language,
): Download {
  return createCsvDownload({
    fileName: SALE_EXPORT_TEXTS[language].fileName,
    language,
    columns: buildColumns(language),
    batches: iterateBatches(page => listSaleRows(database, merchantId, { ...filter, ...page })),
  });
}
