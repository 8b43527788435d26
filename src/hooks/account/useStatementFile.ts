import { useTranslation } from 'react-i18next';
import { getBusinessDate } from '../../../domain/isoDate';
import { exportMovements } from '../../services/api/movements';
import type { ExportedFile } from '../useFileExport';
import { toStatementQuery, type StatementFilter } from './statementFilter';

/** Describes the CSV file of every movement that passes `filter`, loaded or not. */
export function useStatementFile(filter: StatementFilter): ExportedFile {
  const { t } = useTranslation();

  return {
    baseName: t(`account.fileNames.${filter.view}`, { date: getBusinessDate(new Date()) }),
    format: 'csv',
    downloadContent: () => exportMovements(toStatementQuery(filter)),
  };
}
