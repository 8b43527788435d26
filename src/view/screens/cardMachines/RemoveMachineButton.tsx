import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../design-system';
import type { AsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { CardMachine } from '../../../services/api/schema.generated';
import { ErrorBanner } from '../../elements/ErrorBanner';

interface RemoveMachineButtonProps {
  machine: CardMachine;
  removal: AsyncAction<[machineId: string]>;
}

export function RemoveMachineButton({ machine, removal }: RemoveMachineButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmRemoval(): void {
    setIsSheetOpen(false);
    removal.run(machine.id);
  }

  return (
    <>
      <ErrorBanner error={removal.error} />
      <Button
        label={t('cardMachine.remove.action')}
        variant="danger"
        icon={Trash}
        isLoading={removal.isPending}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        isDestructive
        title={t('cardMachine.remove.question', { name: machine.name })}
        message={t('cardMachine.remove.message')}
        confirmLabel={t('cardMachine.remove.confirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={confirmRemoval}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
