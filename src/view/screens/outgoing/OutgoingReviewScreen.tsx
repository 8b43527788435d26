import type { StaticScreenProps } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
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
import { useOutgoingDetails } from '../../../hooks/outgoing/useOutgoingDetails';
import { useOutgoingSummary } from '../../../hooks/outgoing/useOutgoingSummary';
import { useSubmitPayment } from '../../../hooks/payments/useSubmitPayment';
import { usePinPrompt } from '../../../hooks/pin/usePinPrompt';
import { useFormatters } from '../../../hooks/useFormatters';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { OnlineButton } from '../../elements/OnlineButton';
import { PinSheet } from '../../elements/PinSheet';
import { RecipientRow } from '../../elements/RecipientRow';
import { ScreenHeader } from '../../elements/ScreenHeader';

function PaymentCard({ payment }: { payment: OutgoingPayment }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { reviewRows } = useOutgoingDetails(payment.target);
  return (
    <Card gap="sm">
      <Column>
        <Text color="textSecondary">{t('outgoing.reviewAmount')}</Text>
        <Amount>{formatMoney(payment.amountCents)}</Amount>
      </Column>
      <Divider />
      <Column>
        <RecipientRow recipient={payment.recipient} />
        {reviewRows.map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
      </Column>
    </Card>
  );
}

export function OutgoingReviewScreen({
  route,
}: StaticScreenProps<{ payment: OutgoingPayment }>): ReactElement {
  const { payment } = route.params;
  const { t } = useTranslation();
  const { reviewTitle, notice, acceptsDescription } = useOutgoingDetails(payment.target);
  const summary = useOutgoingSummary(payment);
  const { isInsufficient } = useBalanceCheck(payment.amountCents);
  const submission = useSubmitPayment(outgoingOperation);
  const pinPrompt = usePinPrompt(submission);
  const [description, setDescription] = useState(payment.description ?? '');

  function submitPayment(pin: string): void {
    submission.run({ ...payment, description: normalizePastedText(description) || undefined }, pin);
  }

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={reviewTitle} subtitle={t('outgoing.reviewSubtitle')} />}
      footer={
        <OnlineButton
          label={t('outgoing.confirm')}
          isDisabled={isInsufficient}
          onPress={pinPrompt.open}
        />
      }
    >
      {isInsufficient ? (
        <Banner tone="error" icon={CircleAlert} title={t('errors.insufficient_balance')} />
      ) : (
        <ErrorBanner error={pinPrompt.requestError} />
      )}
      {notice && <Banner tone="warning" icon={Info} {...notice} />}
      <PaymentCard payment={payment} />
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
