import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { calculateFees, type FeeRate } from '../../../../domain/fees';
import { ListCard, Row, Text } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';

/** Large enough for every number of installments. */
export const EXAMPLE_GROSS_CENTS = 100_000;

const COLUMN_WEIGHTS = { terms: 9, fee: 6, net: 10 };

const Cell = styled(Text)<{ $column: keyof typeof COLUMN_WEIGHTS }>`
  flex: ${({ $column }) => COLUMN_WEIGHTS[$column]};
`;

function FeeRow({ rate }: { rate: FeeRate }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatRate } = useFormatters();
  const { method, cardFunding, installments, rateBasisPoints, fixedFeeCents } = rate;
  const example = calculateFees({
    ...rate,
    grossCents: EXAMPLE_GROSS_CENTS,
    feePassThrough: false,
  });
  const feeParts = [
    rateBasisPoints > 0 && formatRate(rateBasisPoints),
    fixedFeeCents > 0 && formatMoney(fixedFeeCents),
  ];

  return (
    <Row accessible gap="sm" paddingY="md">
      <Cell $column="terms">
        {cardFunding
          ? t(`sales.terms.${cardFunding}`, { count: installments })
          : t(`sales.method.${method}`)}
      </Cell>
      <Cell $column="fee" variant="bodyStrong" align="right">
        {feeParts.filter(Boolean).join(' + ') || t('sales.detail.free')}
      </Cell>
      <Cell $column="net" color="textSecondary" align="right">
        {formatMoney(example.netCents)}
      </Cell>
    </Row>
  );
}

export function FeeTable({ rates }: { rates: FeeRate[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <Row accessible gap="sm" paddingY="md">
        <Cell $column="terms" variant="label" color="textSecondary">
          {t('sales.detail.terms')}
        </Cell>
        <Cell $column="fee" variant="label" color="textSecondary" align="right">
          {t('sales.detail.fee')}
        </Cell>
        <Cell $column="net" variant="label" color="textSecondary" align="right">
          {t('sales.detail.net')}
        </Cell>
      </Row>
      {rates.map(rate => (
        <FeeRow key={`${rate.method}-${rate.cardFunding}-${rate.installments}`} rate={rate} />
      ))}
    </ListCard>
  );
}
