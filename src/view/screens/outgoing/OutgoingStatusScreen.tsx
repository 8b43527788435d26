import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { outgoingOperation } from '../../../hooks/outgoing/outgoingOperation';
import type { OutgoingPayment } from '../../../hooks/outgoing/outgoingPayment';
import { useOutgoingSummary } from '../../../hooks/outgoing/useOutgoingSummary';
import { usePaymentStatus } from '../../../hooks/payments/usePaymentStatus';
import { usePinPrompt } from '../../../hooks/pin/usePinPrompt';
import type { PaymentAttempt } from '../../../shared/storage/paymentAttempts';
import { PaymentStatusView } from '../../elements/PaymentStatusView';
import { PinSheet } from '../../elements/PinSheet';

export function OutgoingStatusScreen({
  route,
}: StaticScreenProps<{ attempt: PaymentAttempt<OutgoingPayment> }>): ReactElement {
  const { attempt } = route.params;
  const summary = useOutgoingSummary(attempt.request);
  const status = usePaymentStatus(outgoingOperation, attempt);
  const pinPrompt = usePinPrompt(status.resend);

  return (
    <PaymentStatusView
      status={status}
      summary={summary}
      onResend={pinPrompt.open}
      resendError={pinPrompt.requestError}
    >
      {status.phase === 'notFound' && (
        <PinSheet prompt={pinPrompt} subtitle={summary} onSubmit={status.resend.run} />
      )}
    </PaymentStatusView>
  );
}
