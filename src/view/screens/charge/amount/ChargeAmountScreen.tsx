import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MIN_CHARGE_CENTS } from '../../../../../domain/chargeLimits';
import { Screen, useIsCompactHeight } from '../../../../design-system';
import type { ChargeQuote, Pricing } from '../../../../hooks/charge/chargeQuote';
import { useChargeQuote } from '../../../../hooks/charge/useChargeQuote';
import { usePricing } from '../../../../hooks/charge/usePricing';
import { useFormatters } from '../../../../hooks/useFormatters';
import { getErrorMessage } from '../../../../shared/i18n/getErrorMessage';
import type { ChargeDraft } from '../../../../shared/redux/chargeDraftSlice';
import { useAppSelector } from '../../../../shared/redux/hooks';
import { AmountArea } from '../../../elements/AmountArea';
import { AmountDisplay } from '../../../elements/AmountDisplay';
import { AmountKeypad } from '../../../elements/AmountKeypad';
import { OnlineButton } from '../../../elements/OnlineButton';
import { ScreenHeader } from '../../../elements/ScreenHeader';
import { useAvailableMethods } from '../methods/useAvailableMethods';
import { PricingPlaceholder } from '../PricingPlaceholder';
import { DraftChips } from './DraftChips';
import { QuoteCard } from './QuoteCard';
import { useAmountSubmission, type AmountSubmission } from './useAmountSubmission';

function AmountHeader(): ReactElement {
  const { t } = useTranslation();
  const method = useAppSelector(state => state.chargeDraft.method);
  return (
    <ScreenHeader title={t(`sales.method.${method}`)} subtitle={t('charge.step', { step: 2 })} />
  );
}

interface ChargeButtonProps {
  quote: ChargeQuote;
  submission: AmountSubmission;
}

function ChargeButton({ quote, submission }: ChargeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const method = useAvailableMethods()?.find(({ id }) => id === quote.method);

  return (
    <OnlineButton
      label={
        quote.grossCents < MIN_CHARGE_CENTS
          ? t('charge.amount.enterMinimum', { amount: formatMoney(MIN_CHARGE_CENTS) })
          : t('charge.amount.submit', { amount: formatMoney(quote.buyerTotalCents) })
      }
      isDisabled={!method || quote.violation !== null}
      disabledReason={method ? undefined : t('errors.method_disabled')}
      isLoading={submission.isPending}
      onPress={() => method && submission.run(method, quote)}
    />
  );
}

function AmountForm({ pricing }: { pricing: Pricing }): ReactElement {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const draftQuote = useChargeQuote(pricing);
  const { quote } = draftQuote;
  const submission = useAmountSubmission();
  const submissionError = submission.error ? getErrorMessage(submission.error, t) : undefined;
  // Every amount is below the minimum while its first digits are typed, which is no error.
  const violation = quote.grossCents < MIN_CHARGE_CENTS ? null : quote.violation;

  function updateDraft(changes: Partial<ChargeDraft>): void {
    if (!submission.isPending) {
      submission.clearError();
      draftQuote.updateDraft(changes);
    }
  }

  return (
    <Screen
      width="form"
      header={<AmountHeader />}
      footer={
        <>
          {!isKeyboardVisible && (
            <AmountKeypad
              amountCents={quote.grossCents}
              onChange={grossCents => updateDraft({ grossCents })}
            />
          )}
          <ChargeButton quote={quote} submission={submission} />
        </>
      }
    >
      <AmountArea justify="center" gap={isCompactHeight ? 'xs' : 'md'}>
        <AmountDisplay
          label={t('charge.amount.label')}
          amountCents={quote.grossCents}
          error={violation ? t(`errors.${violation}`) : submissionError}
        />
        <DraftChips draft={quote} onChange={updateDraft} />
      </AmountArea>
      <QuoteCard {...draftQuote} updateDraft={updateDraft} />
    </Screen>
  );
}

export function ChargeAmountScreen(): ReactElement {
  const pricingQuery = usePricing();
  if (!pricingQuery.pricing) {
    return (
      <Screen width="form" header={<AmountHeader />}>
        <PricingPlaceholder query={pricingQuery} />
      </Screen>
    );
  }
  return <AmountForm pricing={pricingQuery.pricing} />;
}
