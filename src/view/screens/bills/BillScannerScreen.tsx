import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBillLookup } from '../../../hooks/bills/useBillLookup';
import { CodeScannerView } from '../../elements/scanner/CodeScannerView';

export function BillScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const billLookup = useBillLookup();
  return (
    <CodeScannerView
      format="itf"
      lookup={billLookup}
      title={t('bills.scan.title')}
      hint={t('bills.scan.hint')}
      permissionMessage={t('bills.scan.permissionMessage')}
      manualEntryLabel={t('bills.scan.manualEntry')}
    />
  );
}
