import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { Column } from '../components/Flex';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      subtitle={message}
      closeLabel={cancelLabel}
      isLocked={isLoading}
      isCentered
    >
      {children}
      <Column gap="xs" paddingY="xs">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel}
          variant="text"
          isDisabled={isLoading}
          onPress={sheetProps.onClose}
        />
      </Column>
    </Sheet>
  );
}
