import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { outgoingOperation } from '../../../hooks/outgoing/outgoingOperation';
import type { OutgoingPayment } from '../../../hooks/outgoing/outgoingPayment';
import { useOutgoingSummary } from '../../../hooks/outgoing/useOutgoingSummary';
import { usePaymentStatus } from '../../../hooks/payments/usePaymentStatus';
import type { PaymentAttempt } from '../../../shared/storage/paymentAttempts';
import { PinPaymentStatusView } from '../../elements/PinPaymentStatusView';

export function OutgoingStatusScreen({
  route,
}: StaticScreenProps<{ attempt: PaymentAttempt<OutgoingPayment> }>): ReactElement {
  const { attempt } = route.params;
  const summary = useOutgoingSummary(attempt.request);
  const status = usePaymentStatus(outgoingOperation, attempt);
  return <PinPaymentStatusView status={status} summary={summary} />;
}
