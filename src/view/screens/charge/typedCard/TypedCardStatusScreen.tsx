import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAndroidBackButton } from '../../../../design-system';
import type { ChargeQuote } from '../../../../hooks/charge/chargeQuote';
import { typedChargeOperation } from '../../../../hooks/charge/typedChargeOperation';
import { useChargeTexts } from '../../../../hooks/charge/useChargeTexts';
import { usePaymentStatus } from '../../../../hooks/payments/usePaymentStatus';
import type { PaymentAttempt } from '../../../../shared/storage/paymentAttempts';
import { PaymentStatusView } from '../../../elements/PaymentStatusView';
import { CardFormView } from './CardFormView';
import { useCardForm } from './useCardForm';

/** The card is never stored, so a resend asks for it again. */
export function TypedCardStatusScreen({
  route,
}: StaticScreenProps<{ attempt: PaymentAttempt<ChargeQuote> }>): ReactElement {
  const { attempt } = route.params;
  const { formatChargeSummary } = useChargeTexts();
  const status = usePaymentStatus(typedChargeOperation, attempt);
  const form = useCardForm();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const isFormVisible = isFormOpen && status.phase === 'notFound';
  const closeForm = (): void => setIsFormOpen(false);
  useAndroidBackButton(closeForm, isFormVisible);

  if (isFormVisible) {
    return (
      <CardFormView
        quote={attempt.request}
        form={form}
        submission={status.resend}
        onSubmit={status.resend.run}
        onBack={closeForm}
      />
    );
  }
  return (
    <PaymentStatusView
      status={status}
      summary={formatChargeSummary(attempt.request)}
      onResend={() => setIsFormOpen(true)}
    />
  );
}
