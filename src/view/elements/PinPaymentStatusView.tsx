import type { ReactElement } from 'react';
import type { PaymentStatus } from '../../hooks/payments/usePaymentStatus';
import { usePinPrompt } from '../../hooks/pin/usePinPrompt';
import { PaymentStatusView } from './PaymentStatusView';
import { PinSheet } from './PinSheet';

interface PinPaymentStatusViewProps {
  status: PaymentStatus<string>;
  summary: string;
}

/** "Checking status…" for a request whose resend asks for the PIN again. */
export function PinPaymentStatusView({ status, summary }: PinPaymentStatusViewProps): ReactElement {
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
