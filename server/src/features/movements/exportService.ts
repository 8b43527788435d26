import { getBusinessDate } from '../../../../domain/isoDate';
import type { Database } from '../../database/connection';
import { createCsvDownload, type CsvColumn } from '../../http/csv';
import type { Language } from '../../http/language';
import { iterateBatches } from '../../http/pagination';
import type { Download } from '../../http/route';
import type { SessionMerchant } from '../auth/queries';
import { EXPORT_LABELS } from './exportLabels';
import { listMovementRows } from './queries';
import type { Movement, MovementFilter } from './schemas';

function isPosted({ status }: Movement): boolean {
  return status === 'completed' || status === 'reversed';
}

/** A movement that did not change the balance has a column of its own, so "Amount" adds up. */
function listColumns(language: Language): CsvColumn<Movement>[] {
  const { headers, types, statuses } = EXPORT_LABELS[language];
  return [
    { header: headers.date, type: 'date', getValue: row => getBusinessDate(row.occurredAt) },
    { header: headers.time, type: 'time', getValue: row => row.occurredAt },
    { header: headers.type, type: 'text', getValue: row => types[row.type] },
    {
      header: headers.status,
      type: 'text',
      getValue: row => statuses[row.scheduledFor ? 'scheduled' : row.status],
    },
    {
      header: headers.amount,
      type: 'hundredths',
      getValue: row => (isPosted(row) ? row.amountCents : null),
    },
    {
      header: headers.undebitedAmount,
      type: 'hundredths',
      getValue: row => (isPosted(row) ? null : row.amountCents),
    },
    { header: headers.name, type: 'text', getValue: row => row.counterpartyName },
    { header: headers.taxId, type: 'text', getValue: row => row.counterpartyDoc },
    { header: headers.bank, type: 'text', getValue: row => row.counterpartyBank },
    { header: headers.description, type: 'text', getValue: row => row.description },
    { header: headers.transactionId, type: 'text', getValue: row => row.endToEndId ?? row.id },
  ];
}

export function exportStatement(
  database: Database,
  merchant: SessionMerchant,
  { filter, language }: { filter: MovementFilter; language: Language },
): Download {
  return createCsvDownload({
    fileName: EXPORT_LABELS[language].fileName,
    language,
    columns: listColumns(language),
    batches: iterateBatches(page => listMovementRows(database, merchant, { ...filter, ...page })),
  });
}
