import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, showToast } from '../../design-system';
import { useDeviceServices } from '../../hooks/useDeviceServices';

export function PasteButton({ onPaste }: { onPaste: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useDeviceServices();

  async function pasteText(): Promise<void> {
    const text = (await clipboard.getText()).trim();
    if (text) {
      onPaste(text);
    } else {
      showToast(t('common.clipboardEmpty'));
    }
  }

  return (
    <IconButton
      icon={ClipboardPaste}
      label={t('common.paste')}
      color="accent"
      onPress={pasteText}
    />
  );
}
