import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../../../../design-system';
import type { ChargeQuote } from '../../../../hooks/charge/chargeQuote';
import { useChargeTexts } from '../../../../hooks/charge/useChargeTexts';
import { useFormatters } from '../../../../hooks/useFormatters';

interface InstallmentsRowProps {
  quote: ChargeQuote;
  /** Leaves out the visible label, to fit half a row or large text. */
  isCompact: boolean;
  onPress: () => void;
}

export function InstallmentsRow({ quote, isCompact, onPress }: InstallmentsRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatInstallmentPlan } = useChargeTexts();
  const label = t('charge.installments.label');
  const plan = formatInstallmentPlan(quote);
  const lastInstallment =
    quote.lastInstallmentCents === quote.installmentCents
      ? t('charge.installments.equal', { count: quote.installments })
      : t('charge.installments.last', { amount: formatMoney(quote.lastInstallmentCents) });
  const rowProps = {
    'aria-label': `${label}: ${plan}, ${lastInstallment}`,
    isDisabled: quote.violation === 'amount_out_of_range',
    isDimmed: false,
    hasChevron: true,
    onPress,
  };

  if (isCompact) {
    return (
      <ListRow {...rowProps} title={plan} titleVariant="bodyStrong" subtitle={lastInstallment} />
    );
  }
  return (
    <ListRow
      {...rowProps}
      title={label}
      titleVariant="body"
      trailing={
        <>
          <Text variant="bodyStrong">{plan}</Text>
          <Text variant="secondary" color="textSecondary">
            {lastInstallment}
          </Text>
        </>
      }
    />
  );
}
