import ImageIcon from 'lucide-react-native/icons/image';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import {
  Button,
  DividedList,
  ListRow,
  Sheet,
  showToast,
  type ButtonProps,
} from '../../design-system';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { formatReceiptText, type Receipt } from './ReceiptCard';

interface ShareReceiptButtonProps extends Pick<ButtonProps, 'variant'> {
  receipt: Receipt;
  /** The ref of a mounted `ReceiptCard`. */
  cardRef: RefObject<View | null>;
}

export function ShareReceiptButton({
  receipt,
  cardRef,
  variant,
}: ShareReceiptButtonProps): ReactElement {
  const { t } = useTranslation();
  const { sharing, viewCapture } = useDeviceServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function shareReceipt(format: 'image' | 'text'): Promise<void> {
    setIsSheetOpen(false);
    try {
      if (format === 'text') {
        await sharing.shareText(formatReceiptText(receipt));
        return;
      }
      const uri = await viewCapture.captureView(cardRef);
      await sharing.shareFile({ uri, fileName: t('receipt.fileName'), mimeType: 'image/png' });
    } catch {
      showToast(t('receipt.shareFailed'));
    }
  }

  return (
    <>
      <Button
        label={t('receipt.share')}
        icon={Share2}
        variant={variant}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('receipt.share')}
        closeLabel={t('common.close')}
      >
        <DividedList>
          <ListRow
            icon={ImageIcon}
            title={t('receipt.asImage')}
            hasChevron
            onPress={() => shareReceipt('image')}
          />
          <ListRow
            icon={MessageSquareText}
            title={t('receipt.asText')}
            hasChevron
            onPress={() => shareReceipt('text')}
          />
        </DividedList>
      </Sheet>
    </>
  );
}
