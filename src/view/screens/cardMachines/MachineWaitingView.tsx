import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Screen } from '../../../design-system';
import { useCardMachines } from '../../../hooks/cardMachines/useCardMachines';
import type { SaleCancellation } from '../../../hooks/cardMachines/useMachineSale';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePreventBack } from '../../../hooks/usePreventBack';
import type { Sale } from '../../../services/api/schema.generated';
import { CardPaymentHeader } from '../../elements/CardPaymentHeader';
import { CardPrompt } from '../../elements/CardPrompt';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { OnlineButton } from '../../elements/OnlineButton';
import { SALE_METHOD_ICONS } from '../../elements/saleDisplay';

interface MachineWaitingViewProps {
  sale: Sale;
  cancellation: SaleCancellation;
}

export function MachineWaitingView({ sale, cancellation }: MachineWaitingViewProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const machine = useCardMachines().data?.find(({ id }) => id === sale.charge?.cardMachineId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Going back would leave the charge on the machine. That is allowed when it cannot be canceled.
  usePreventBack(!isOffline && !cancellation.isError, () => setIsSheetOpen(true));

  function cancelSale(): void {
    setIsSheetOpen(false);
    cancellation.mutate();
  }

  return (
    <Screen
      width="form"
      isCentered
      header={<CardPaymentHeader terms={sale} />}
      banner={<OfflineBanner />}
      footer={
        <>
          <ErrorBanner error={cancellation.error} />
          <OnlineButton
            label={t('cardMachine.cancel.action')}
            variant="outline"
            isLoading={cancellation.isPending}
            onPress={cancelSale}
          />
        </>
      }
    >
      <CardPrompt
        icon={SALE_METHOD_ICONS.machine}
        amountCents={sale.buyerTotalCents}
        title={t('cardMachine.waiting.title')}
        message={t('cardMachine.waiting.message', {
          name: machine?.name ?? t('sales.method.machine'),
        })}
      />
      <ConfirmSheet
        isOpen={isSheetOpen && sale.status === 'pending'}
        isDestructive
        title={t('cardMachine.cancel.question')}
        message={t('cardMachine.cancel.message')}
        confirmLabel={t('cardMachine.cancel.action')}
        cancelLabel={t('cardMachine.cancel.keepWaiting')}
        onConfirm={cancelSale}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
