import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MAX_PAYER_NAME_LENGTH } from '../../../../../domain/chargeLimits';
import { addDays, getBusinessDate } from '../../../../../domain/isoDate';
import { Card, PageTitle, Screen } from '../../../../design-system';
import type { ChargeQuote } from '../../../../hooks/charge/chargeQuote';
import { openChargeOperation } from '../../../../hooks/charge/openChargeOperation';
import { useConfirmedQuote } from '../../../../hooks/charge/useConfirmedQuote';
import { useSubmitPayment } from '../../../../hooks/payments/useSubmitPayment';
import { useFormatters } from '../../../../hooks/useFormatters';
import { DiscardPrompt } from '../../../elements/DiscardPrompt';
import { getNextFieldProps } from '../../../elements/form/getNextFieldProps';
import { TaxIdField } from '../../../elements/form/TaxIdField';
import { FormField } from '../../../elements/FormField';
import { OnlineButton } from '../../../elements/OnlineButton';
import { ScreenHeader } from '../../../elements/ScreenHeader';
import { ChargeErrorBanner } from '../ChargeErrorBanner';
import { DueDateCard } from './DueDateCard';
import { createSlipSchema } from './slipSchema';

const DEFAULT_DUE_DAYS = 3;

export function SlipPayerScreen({
  route,
}: StaticScreenProps<{ quote: ChargeQuote }>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const submission = useSubmitPayment(openChargeOperation);
  const quote = useConfirmedQuote(route.params.quote, submission.error);
  const form = useForm({
    resolver: zodResolver(createSlipSchema(t)),
    mode: 'onTouched',
    defaultValues: {
      payerName: '',
      payerTaxId: '',
      dueDate: addDays(getBusinessDate(new Date()), DEFAULT_DUE_DAYS),
    },
  });
  const submitForm = form.handleSubmit(slipTerms => {
    Keyboard.dismiss();
    submission.run({ ...quote, terms: { method: 'slip', ...slipTerms } }, undefined);
  });

  return (
    <Screen
      width="form"
      header={
        <ScreenHeader
          title={t('sales.method.slip')}
          subtitle={formatMoney(quote.buyerTotalCents)}
        />
      }
      footer={
        <>
          <ChargeErrorBanner error={submission.error} quote={quote} />
          <OnlineButton
            label={t('charge.slip.submit')}
            isLoading={submission.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <PageTitle title={t('charge.slip.question')} />
      <Card gap="lg">
        <FormField
          control={form.control}
          name="payerName"
          label={t('charge.slip.payerName')}
          icon={User}
          maxLength={MAX_PAYER_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          {...getNextFieldProps(() => form.setFocus('payerTaxId'))}
        />
        <TaxIdField
          control={form.control}
          name="payerTaxId"
          label={t('charge.slip.payerTaxId')}
          returnKeyType="done"
        />
      </Card>
      <DueDateCard form={form} />
      <DiscardPrompt
        isEnabled={form.formState.isDirty && !submission.isPending}
        title={t('charge.slip.discardTitle')}
        message={t('charge.slip.discardMessage')}
        confirmLabel={t('charge.card.discard.confirm')}
        cancelLabel={t('charge.card.discard.cancel')}
      />
    </Screen>
  );
}
