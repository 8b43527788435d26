import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { calculateFees, type FeeRate } from '../../../../domain/fees';
import { ListCard, Row, Text } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';

/** Large enough for every number of installments. */
export const EXAMPLE_GROSS_CENTS = 100_000;

const Cell = styled(Text)<{ $weight: number }>`
  flex: ${({ $weight }) => $weight};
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
      <Cell $weight={4}>
        {cardFunding
          ? t(`sales.terms.${cardFunding}`, { count: installments })
          : t(`sales.method.${method}`)}
      </Cell>
      <Cell $weight={3} variant="bodyStrong" align="right">
        {feeParts.filter(Boolean).join(' + ') || t('sales.detail.free')}
      </Cell>
      <Cell $weight={4} color="textSecondary" align="right">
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
        <Cell $weight={4} variant="label" color="textSecondary">
          {t('sales.detail.terms')}
        </Cell>
        <Cell $weight={3} variant="label" color="textSecondary" align="right">
          {t('sales.detail.fee')}
        </Cell>
        <Cell $weight={4} variant="label" color="textSecondary" align="right">
          {t('sales.detail.net')}
        </Cell>
      </Row>
      {rates.map(rate => (
        <FeeRow key={`${rate.method}-${rate.cardFunding}-${rate.installments}`} rate={rate} />
      ))}
    </ListCard>
  );
}
