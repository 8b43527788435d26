import type { StaticScreenProps } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DESCRIPTION_LENGTH } from '../../../../domain/chargeLimits';
import { normalizePastedText } from '../../../../domain/pastedText';
import {
  Amount,
  Banner,
  Card,
  Column,
  DetailRow,
  Divider,
  Screen,
  Text,
  TextField,
} from '../../../design-system';
import { outgoingOperation } from '../../../hooks/outgoing/outgoingOperation';
import type { OutgoingPayment } from '../../../hooks/outgoing/outgoingPayment';
import { useBalanceCheck } from '../../../hooks/outgoing/useBalanceCheck';
import {
  useOutgoingDetails,
  type OutgoingDetails,
} from '../../../hooks/outgoing/useOutgoingDetails';
import { useOutgoingSummary } from '../../../hooks/outgoing/useOutgoingSummary';
import { useSubmitPayment } from '../../../hooks/payments/useSubmitPayment';
import { usePinPrompt } from '../../../hooks/pin/usePinPrompt';
import { useFormatters } from '../../../hooks/useFormatters';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { OnlineButton } from '../../elements/OnlineButton';
import { PinSheet } from '../../elements/PinSheet';
import { RecipientRow } from '../../elements/RecipientRow';
import { ScreenHeader } from '../../elements/ScreenHeader';

interface PaymentCardProps {
  payment: OutgoingPayment;
  details: OutgoingDetails;
}

function PaymentCard({ payment, details }: PaymentCardProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <Card gap="sm">
      <Column>
        <Text color="textSecondary">{details.reviewAmountLabel}</Text>
        <Amount>{formatMoney(payment.amountCents)}</Amount>
      </Column>
      <Divider />
      <Column>
        <RecipientRow recipient={payment.recipient} icon={details.recipientIcon} />
        {details.reviewRows.map(({ label, value }) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </Column>
    </Card>
  );
}

export function OutgoingReviewScreen({
  route,
}: StaticScreenProps<{ payment: OutgoingPayment }>): ReactElement {
  const { payment } = route.params;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const details = useOutgoingDetails(payment.target);
  const { reviewTitle, reviewSubtitle, notice, acceptsDescription } = details;
  const summary = useOutgoingSummary(payment);
  const { availableCents = 0, isInsufficient } = useBalanceCheck(payment.amountCents);
  const submission = useSubmitPayment(outgoingOperation);
  const pinPrompt = usePinPrompt(submission);
  const [description, setDescription] = useState(payment.description ?? '');

  function submitPayment(pin: string): void {
    submission.run({ ...payment, description: normalizePastedText(description) || undefined }, pin);
  }

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={reviewTitle} subtitle={reviewSubtitle} />}
      footer={
        <OnlineButton
          label={t('outgoing.confirm')}
          isLoading={details.isLoading}
          isDisabled={isInsufficient || details.error !== null}
          onPress={pinPrompt.open}
        />
      }
    >
      {isInsufficient ? (
        <Banner
          tone="error"
          icon={CircleAlert}
          title={t('errors.insufficient_balance')}
          message={t('outgoing.available', { amount: formatMoney(availableCents) })}
        />
      ) : (
        <ErrorBanner error={pinPrompt.requestError ?? details.error} />
      )}
      {notice && <Banner tone="warning" icon={CalendarClock} {...notice} />}
      <PaymentCard payment={payment} details={details} />
      {acceptsDescription && (
        <Card>
          <TextField
            label={t('outgoing.description')}
            placeholder={t('outgoing.descriptionPlaceholder')}
            icon={MessageSquareText}
            value={description}
            onChangeText={setDescription}
            maxLength={MAX_DESCRIPTION_LENGTH}
            returnKeyType="done"
          />
        </Card>
      )}
      <PinSheet prompt={pinPrompt} subtitle={summary} onSubmit={submitPayment} />
    </Screen>
  );
}
