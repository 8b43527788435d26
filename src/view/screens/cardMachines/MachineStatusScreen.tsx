import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  machineChargeOperation,
  type MachineCharge,
} from '../../../hooks/cardMachines/machineChargeOperation';
import { useChargeTexts } from '../../../hooks/charge/useChargeTexts';
import { usePaymentStatus } from '../../../hooks/payments/usePaymentStatus';
import type { PaymentAttempt } from '../../../shared/storage/paymentAttempts';
import { PaymentStatusView } from '../../elements/PaymentStatusView';

export function MachineStatusScreen({
  route,
}: StaticScreenProps<{ attempt: PaymentAttempt<MachineCharge> }>): ReactElement {
  const { attempt } = route.params;
  const { formatChargeSummary } = useChargeTexts();
  const status = usePaymentStatus(machineChargeOperation, attempt);

  return (
    <PaymentStatusView
      status={status}
      summary={formatChargeSummary(attempt.request)}
      resendError={status.resend.error}
      onResend={() => status.resend.run(undefined)}
    />
  );
}
