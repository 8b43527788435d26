import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Note, Screen } from '../../../../design-system';
import type { ChargeQuote } from '../../../../hooks/charge/chargeQuote';
import { useChargeTexts } from '../../../../hooks/charge/useChargeTexts';
import type { AsyncAction } from '../../../../hooks/useAsyncAction';
import type { TypedCard } from '../../../../services/api/schema.generated';
import { OnlineButton } from '../../../elements/OnlineButton';
import { ScreenHeader } from '../../../elements/ScreenHeader';
import { ChargeErrorBanner } from '../ChargeErrorBanner';
import { CardFields } from './CardFields';
import { LiveCard } from './LiveCard';
import type { CardForm } from './useCardForm';

interface CardFormViewProps {
  quote: ChargeQuote;
  form: CardForm;
  submission: Pick<AsyncAction<[]>, 'isPending' | 'error'>;
  onSubmit: (card: TypedCard) => void;
  onBack?: () => void;
}

/** The whole card screen, for a new charge and for a resend. */
export function CardFormView({
  quote,
  form,
  submission,
  onSubmit,
  onBack,
}: CardFormViewProps): ReactElement {
  const { t } = useTranslation();
  const summary = useChargeTexts().formatChargeSummary(quote);
  const [isCvvFocused, setIsCvvFocused] = useState(false);
  const { card, firstInvalidField } = form;
  const submitForm = form.handleSubmit(validCard => {
    Keyboard.dismiss();
    onSubmit(validCard);
  });

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('charge.card.title')} subtitle={summary} onBack={onBack} />}
      footer={
        <>
          <ChargeErrorBanner error={submission.error} quote={quote} />
          <OnlineButton
            label={t('charge.card.submit')}
            isLoading={submission.isPending}
            isDisabled={firstInvalidField !== undefined}
            disabledReason={firstInvalidField && t(`charge.card.required.${firstInvalidField}`)}
            onPress={submitForm}
          />
        </>
      }
    >
      <LiveCard card={card} isCvvFocused={isCvvFocused} />
      <CardFields
        form={form}
        isReadOnly={submission.isPending}
        onCvvFocusChange={setIsCvvFocused}
        onSubmit={submitForm}
      />
      <Note icon={ShieldCheck} align="center">
        {t('charge.card.privacy')}
      </Note>
    </Screen>
  );
}
