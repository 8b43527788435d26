import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../../design-system';
import type { OpenChargeSale } from '../../../../hooks/charge/openChargeOperation';
import { useCancelCharge } from '../../../../hooks/charge/useCancelCharge';
import { ErrorBanner } from '../../../elements/ErrorBanner';
import { OnlineButton } from '../../../elements/OnlineButton';

export function CancelChargeButton({ sale }: { sale: OpenChargeSale }): ReactElement {
  const { t } = useTranslation();
  const cancellation = useCancelCharge(sale.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`openCharge.${sale.method}.cancel`);

  function openSheet(): void {
    cancellation.reset();
    setIsSheetOpen(true);
  }

  return (
    <>
      <OnlineButton label={label} variant="danger" onPress={openSheet} />
      <ConfirmSheet
        isDestructive
        isOpen={isSheetOpen}
        isLoading={cancellation.isPending}
        title={t('openCharge.cancelTitle')}
        message={t('openCharge.cancelMessage')}
        confirmLabel={label}
        cancelLabel={t('openCharge.keep')}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={() => cancellation.mutate()}
      >
        <ErrorBanner error={cancellation.error} />
      </ConfirmSheet>
    </>
  );
}
