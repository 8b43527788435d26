import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, showToast } from '../../../design-system';
import { useCancelTed } from '../../../hooks/account/useCancelTed';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Movement } from '../../../services/api/schema.generated';
import { getErrorMessage } from '../../../shared/i18n/getErrorMessage';
import { OnlineButton } from '../../elements/OnlineButton';

export function CancelTedButton({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cancellation = useCancelTed(movement.id);

  function reportFailure(error: Error): void {
    setIsSheetOpen(false);
    showToast(getErrorMessage(error, t));
  }

  return (
    <>
      <OnlineButton
        variant="danger"
        label={t('receipt.cancelTed.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('receipt.cancelTed.title')}
        message={t('receipt.cancelTed.message', { amount: formatMoney(-movement.amountCents) })}
        confirmLabel={t('receipt.cancelTed.action')}
        cancelLabel={t('receipt.cancelTed.keep')}
        isDestructive
        isLoading={cancellation.isPending}
        onConfirm={() => cancellation.mutate(undefined, { onError: reportFailure })}
      />
    </>
  );
}
