import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChargeQuote } from '../../../../hooks/charge/chargeQuote';
import { typedChargeOperation } from '../../../../hooks/charge/typedChargeOperation';
import { useConfirmedQuote } from '../../../../hooks/charge/useConfirmedQuote';
import { useSubmitPayment } from '../../../../hooks/payments/useSubmitPayment';
import { DiscardPrompt } from '../../../elements/DiscardPrompt';
import { CardFormView } from './CardFormView';
import { useCardForm } from './useCardForm';

export function TypedCardScreen({
  route,
}: StaticScreenProps<{ quote: ChargeQuote }>): ReactElement {
  const { t } = useTranslation();
  const form = useCardForm();
  const submission = useSubmitPayment(typedChargeOperation);
  const quote = useConfirmedQuote(route.params.quote, submission.error);

  return (
    <>
      <CardFormView
        quote={quote}
        form={form}
        submission={submission}
        onSubmit={card => submission.run(quote, card)}
      />
      <DiscardPrompt
        isEnabled={form.formState.isDirty && !submission.isPending}
        title={t('charge.card.discard.title')}
        message={t('charge.card.discard.message')}
        confirmLabel={t('charge.card.discard.confirm')}
        cancelLabel={t('charge.card.discard.cancel')}
      />
    </>
  );
}
