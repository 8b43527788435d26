import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePixLookup } from '../../../hooks/pix/usePixLookup';
import { CodeScannerView } from '../../elements/scanner/CodeScannerView';
import { PixRecipientSheet } from './PixRecipientSheet';

export function PixScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const pixLookup = usePixLookup();
  return (
    <>
      <CodeScannerView
        format="qr"
        lookup={pixLookup}
        title={t('pix.scan.title')}
        hint={t('pix.scan.hint')}
        permissionMessage={t('pix.scan.permissionMessage')}
        manualEntryLabel={t('pix.scan.manualEntry')}
      />
      <PixRecipientSheet pixLookup={pixLookup} />
    </>
  );
}
