import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refundOperation, type SaleRefund } from '../../../../hooks/charge/refundOperation';
import { usePaymentStatus } from '../../../../hooks/payments/usePaymentStatus';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { PaymentAttempt } from '../../../../shared/storage/paymentAttempts';
import { PinPaymentStatusView } from '../../../elements/PinPaymentStatusView';

export function RefundStatusScreen({
  route,
}: StaticScreenProps<{ attempt: PaymentAttempt<SaleRefund> }>): ReactElement {
  const { attempt } = route.params;
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(attempt.request.amountCents);
  const status = usePaymentStatus(refundOperation, attempt);

  return <PinPaymentStatusView status={status} summary={t('refund.summary', { amount })} />;
}
