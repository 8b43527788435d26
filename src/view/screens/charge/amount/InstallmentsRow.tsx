import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { allowsInstallments } from '../../../../../domain/saleMethods';
import { Amount, Icon, ListRow, Row, SPACING, Text, Touchable } from '../../../../design-system';
import type { ChargeQuote } from '../../../../hooks/charge/chargeQuote';
import { useChargeTexts } from '../../../../hooks/charge/useChargeTexts';
import { useFormatters } from '../../../../hooks/useFormatters';

const CompactButton = styled(Touchable)`
  flex: 1;
  align-self: stretch;
  gap: ${SPACING.xs}px;
  padding-top: ${SPACING.xxs}px;
`;

interface InstallmentsRowProps {
  quote: ChargeQuote;
  /** Leaves out the visible label, to share a row. */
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
  const isSelectable = allowsInstallments(quote.method, quote.cardFunding);
  const buttonProps = {
    'aria-label': `${label}: ${plan}, ${lastInstallment}`,
    isDisabled: !isSelectable || quote.violation === 'amount_out_of_range',
    isDimmed: false,
    onPress,
  };

  if (isCompact) {
    return (
      <CompactButton {...buttonProps}>
        <Row>
          <Amount variant="bodyStrong">{plan}</Amount>
          {isSelectable && <Icon icon={ChevronDown} size={16} color="textSecondary" />}
        </Row>
        <Amount variant="secondary" color="textSecondary">
          {lastInstallment}
        </Amount>
      </CompactButton>
    );
  }
  return (
    <ListRow
      {...buttonProps}
      hasChevron={isSelectable}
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
