import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonthRange } from '../../../../domain/periods';
import { Button } from '../../../design-system';
import { useFileExport } from '../../../hooks/useFileExport';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { exportMonthlyReport } from '../../../services/api/reports';
import { exportSales } from '../../../services/api/sales';
import { OnlineButton } from '../../elements/OnlineButton';

/** `month` is `YYYY-MM`. */
export function ReportActions({ month }: { month: string }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const pdfExport = useFileExport({
    baseName: `${t('report.fileName')}_${month}`,
    format: 'pdf',
    downloadContent: () => exportMonthlyReport(month),
  });
  const csvExport = useFileExport({
    baseName: `${t('sales.fileName')}_${month}`,
    format: 'csv',
    downloadContent: () => exportSales(getMonthRange(`${month}-01`)),
  });

  return (
    <>
      <OnlineButton
        icon={Share2}
        label={t('report.sharePdf')}
        isLoading={pdfExport.isPending}
        onPress={pdfExport.shareFile}
      />
      <Button
        variant="text"
        label={t('report.shareCsv')}
        isDisabled={isOffline}
        isLoading={csvExport.isPending}
        onPress={csvExport.shareFile}
      />
    </>
  );
}
