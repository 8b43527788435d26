import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAndroidBackButton } from '../../../design-system';
import type { ChargeQuote } from '../../../hooks/charge/chargeQuote';
import { useChargeTexts } from '../../../hooks/charge/useChargeTexts';
import { usePaymentStatus } from '../../../hooks/payments/usePaymentStatus';
import { tapChargeOperation } from '../../../hooks/tap/tapChargeOperation';
import type { ContactlessCard } from '../../../services/api/schema.generated';
import type { PaymentAttempt } from '../../../shared/storage/paymentAttempts';
import { PaymentStatusView } from '../../elements/PaymentStatusView';
import { CardReaderView } from './CardReaderView';

/** The card is never stored, so a resend reads it again. */
export function TapStatusScreen({
  route,
}: StaticScreenProps<{ attempt: PaymentAttempt<ChargeQuote> }>): ReactElement {
  const { attempt } = route.params;
  const { formatChargeSummary } = useChargeTexts();
  const status = usePaymentStatus(tapChargeOperation, attempt);
  const [isReaderOpen, setIsReaderOpen] = useState(false);
  const isReaderVisible = isReaderOpen && status.phase === 'notFound';
  const closeReader = (): void => setIsReaderOpen(false);
  useAndroidBackButton(closeReader, isReaderVisible);

  function resendCharge(card: ContactlessCard): void {
    closeReader();
    status.resend.run(card);
  }

  if (isReaderVisible) {
    return (
      <CardReaderView quote={attempt.request} onCardRead={resendCharge} onClose={closeReader} />
    );
  }
  return (
    <PaymentStatusView
      status={status}
      summary={formatChargeSummary(attempt.request)}
      resendError={status.resend.error}
      onResend={() => setIsReaderOpen(true)}
    />
  );
}
