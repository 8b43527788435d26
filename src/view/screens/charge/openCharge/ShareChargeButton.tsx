import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DividedList, ListRow, Sheet, showToast } from '../../../../design-system';
import { getPayableCode, type OpenChargeSale } from '../../../../hooks/charge/openChargeOperation';
import { useMerchant } from '../../../../hooks/session/useMerchant';
import { useDeviceServices } from '../../../../hooks/useDeviceServices';
import { useFileExport } from '../../../../hooks/useFileExport';
import { useFormatters } from '../../../../hooks/useFormatters';
import { downloadSlip } from '../../../../services/api/charges';

/** Returns null until the charge has a code. */
function useChargeMessage(sale: OpenChargeSale): string | null {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { tradeName, legalName } = useMerchant();
  const { url, dueDate } = sale.charge;
  const code = getPayableCode(sale);
  // A Pix code has no page, and goes alone: the buyer pastes the whole message into a bank's app.
  if (!code || !url) {
    return code;
  }
  const values = { shop: tradeName ?? legalName, amount: formatMoney(sale.buyerTotalCents), url };
  return dueDate
    ? t('openCharge.slip.message', { ...values, code, dueDate: formatDate(dueDate, 'long') })
    : t('openCharge.link.message', values);
}

/** A slip asks first whether it goes as a PDF or as text. */
export function ShareChargeButton({ sale }: { sale: OpenChargeSale }): ReactElement | null {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const message = useChargeMessage(sale);
  const pdfExport = useFileExport({
    baseName: t('openCharge.slip.fileName'),
    format: 'pdf',
    downloadContent: () => downloadSlip(sale.id),
  });
  const label = t(`openCharge.${sale.method}.share`);

  function shareText(text: string): void {
    setIsSheetOpen(false);
    sharing.shareText(text).catch(() => showToast(t('openCharge.shareFailed')));
  }

  function sharePdf(): void {
    setIsSheetOpen(false);
    pdfExport.shareFile();
  }

  if (!message) {
    return null;
  }
  return (
    <>
      <Button
        label={label}
        icon={Share2}
        isLoading={pdfExport.isPending}
        onPress={() => (sale.method === 'slip' ? setIsSheetOpen(true) : shareText(message))}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        closeLabel={t('common.close')}
      >
        <DividedList>
          <ListRow
            icon={FileText}
            title={t('openCharge.slip.asPdf')}
            subtitle={t('openCharge.slip.pdfDescription')}
            hasChevron
            onPress={sharePdf}
          />
          <ListRow
            icon={MessageSquareText}
            title={t('receipt.asText')}
            subtitle={t('openCharge.slip.textDescription')}
            hasChevron
            onPress={() => shareText(message)}
          />
        </DividedList>
      </Sheet>
    </>
  );
}
