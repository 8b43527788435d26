import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  openChargeOperation,
  type OpenChargeRequest,
} from '../../../../hooks/charge/openChargeOperation';
import { useChargeTexts } from '../../../../hooks/charge/useChargeTexts';
import { usePaymentStatus } from '../../../../hooks/payments/usePaymentStatus';
import type { PaymentAttempt } from '../../../../shared/storage/paymentAttempts';
import { PaymentStatusView } from '../../../elements/PaymentStatusView';

export function OpenChargeStatusScreen({
  route,
}: StaticScreenProps<{ attempt: PaymentAttempt<OpenChargeRequest> }>): ReactElement {
  const { attempt } = route.params;
  const { t } = useTranslation();
  const { formatChargeSummary } = useChargeTexts();
  const status = usePaymentStatus(openChargeOperation, attempt);
  const methodName = t(`sales.method.${attempt.request.method}`);

  return (
    <PaymentStatusView
      status={status}
      summary={`${methodName} · ${formatChargeSummary(attempt.request)}`}
      onResend={() => status.resend.run(undefined)}
      resendError={status.resend.error}
    />
  );
}
