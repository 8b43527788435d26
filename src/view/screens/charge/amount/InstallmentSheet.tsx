import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_INSTALLMENT_CENTS } from '../../../../../domain/chargeLimits';
import { DividedList, RadioRow, Sheet, Text, type SheetProps } from '../../../../design-system';
import type { ChargeQuote } from '../../../../hooks/charge/chargeQuote';
import { useChargeTexts } from '../../../../hooks/charge/useChargeTexts';
import { useFormatters } from '../../../../hooks/useFormatters';

interface InstallmentOptionProps {
  option: ChargeQuote;
  isSelected: boolean;
  onPress: () => void;
}

function InstallmentOption({ option, ...rowProps }: InstallmentOptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatRate } = useFormatters();
  const title = useChargeTexts().formatInstallmentPlan(option);

  if (option.violation) {
    const reason =
      option.violation === 'installment_below_minimum'
        ? t('charge.installments.belowMinimum', { amount: formatMoney(MIN_INSTALLMENT_CENTS) })
        : t(`errors.${option.violation}`);
    return <RadioRow {...rowProps} title={title} subtitle={reason} isDisabled />;
  }
  const rate = formatRate(option.rateBasisPoints);
  return (
    <RadioRow
      {...rowProps}
      title={title}
      subtitle={
        option.feePassThrough
          ? t('charge.installments.rate', { rate })
          : t('charge.installments.rateAndNet', { rate, amount: formatMoney(option.netCents) })
      }
      trailing={
        <>
          <Text variant="bodyStrong">{formatMoney(option.buyerTotalCents)}</Text>
          <Text variant="secondary" color="textSecondary">
            {t('charge.installments.buyerTotal')}
          </Text>
        </>
      }
    />
  );
}

interface InstallmentSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  quote: ChargeQuote;
  options: ChargeQuote[];
  onSelect: (installments: number) => void;
}

export function InstallmentSheet({
  quote,
  options,
  onSelect,
  ...sheetProps
}: InstallmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const subtitle = quote.feePassThrough ? (
    <>
      {t('charge.installments.withPassThrough')}{' '}
      <Text variant="bodyStrong" color="success">
        {formatMoney(quote.netCents)}
      </Text>
      .
    </>
  ) : (
    t('charge.installments.withoutPassThrough')
  );

  return (
    <Sheet
      isHeightLimited
      {...sheetProps}
      title={t('charge.installments.question')}
      subtitle={subtitle}
      closeLabel={t('common.close')}
    >
      <DividedList>
        {options.map(option => (
          <InstallmentOption
            key={option.installments}
            option={option}
            isSelected={option.installments === quote.installments}
            onPress={() => onSelect(option.installments)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
