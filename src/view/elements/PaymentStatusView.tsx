import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  PageTitle,
  Screen,
  Text,
  useAnnouncement,
  useIsCompactHeight,
  WaitingMark,
} from '../../design-system';
import type { PaymentStatus } from '../../hooks/payments/usePaymentStatus';
import { BackToHomeButton } from './BackToHomeButton';
import { ErrorBanner } from './ErrorBanner';
import { OfflineBanner } from './OfflineBanner';

interface PaymentStatusViewProps {
  status: PaymentStatus<never>;
  /** Identifies the payment, such as "R$480.00 to Carla Tavares". */
  summary: string;
  /** Asks for the PIN or the card again, and passes it to `status.resend.run`. */
  onResend: () => void;
  /** A failed resend that the PIN sheet or the card form does not show itself. */
  resendError?: Error | null;
  children?: ReactNode;
}

function StatusActions({
  status: { phase, canLeave, resend, cancel },
  onResend,
}: Pick<PaymentStatusViewProps, 'status' | 'onResend'>): ReactElement | null {
  const { t } = useTranslation();
  if (phase !== 'notFound') {
    return canLeave ? <BackToHomeButton /> : null;
  }
  return (
    <>
      <Button
        label={t('paymentStatus.resend')}
        isLoading={resend.isPending}
        isDisabled={cancel.isPending}
        onPress={onResend}
      />
      <Button
        label={t('paymentStatus.cancel')}
        variant="danger"
        isLoading={cancel.isPending}
        isDisabled={resend.isPending}
        onPress={cancel.run}
      />
    </>
  );
}

/** The whole "Checking status…" screen, for any payment. */
export function PaymentStatusView({
  status,
  summary,
  onResend,
  resendError = null,
  children,
}: PaymentStatusViewProps): ReactElement {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  const message = t(`paymentStatus.messages.${status.phase}`);
  useAnnouncement(message);

  if (status.phase === 'canceled') {
    return (
      <Screen width="form" isCentered footer={<BackToHomeButton variant="primary" />}>
        <EmptyState
          illustration="canceled"
          title={t('paymentStatus.canceledTitle')}
          message={message}
        />
      </Screen>
    );
  }
  return (
    <Screen
      width="form"
      isCentered
      banner={<OfflineBanner />}
      footer={<StatusActions status={status} onResend={onResend} />}
    >
      <WaitingMark icon={Hourglass} size={isCompactHeight ? 168 : 240} />
      <PageTitle title={t('paymentStatus.title')} description={message} align="center" />
      <Text variant="rowTitle" align="center">
        {summary}
      </Text>
      {status.phase === 'notFound' && <ErrorBanner error={status.cancel.error ?? resendError} />}
      {children}
    </Screen>
  );
}
