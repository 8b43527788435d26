import type { UseQueryResult } from '@tanstack/react-query';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  IconTile,
  Row,
  StatPair,
  Text,
  TextSkeleton,
  useIsLargeText,
} from '../../../design-system';
import { useSaleCountFormatter } from '../../../hooks/sales/useSaleCountFormatter';
import { useQueryAmountFormatter } from '../../../hooks/useQueryAmountFormatter';
import type { SaleStatus, SalesTotals } from '../../../services/api/schema.generated';
import { capitalizeText } from '../../../shared/formatting/capitalizeText';

interface SalesTotalsCardProps {
  query: UseQueryResult<SalesTotals>;
  status: SaleStatus | undefined;
}

export function SalesTotalsCard({ query, status }: SalesTotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const formatQueryAmount = useQueryAmountFormatter();
  const formatSaleCount = useSaleCountFormatter();
  const isLargeText = useIsLargeText();
  const totals = query.data;

  if (totals?.grossCents === null || totals?.netCents === null) {
    return (
      <Card>
        <Row gap="md">
          <IconTile icon={CalendarSearch} />
          <Column accessible flex gap="xs">
            <Text variant="rowTitle">
              {t('sales.tooManyMatches.title', { sales: formatSaleCount(totals.saleCount) })}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {t('sales.tooManyMatches.message')}
            </Text>
          </Column>
        </Row>
      </Card>
    );
  }

  // "Gross" always means approved and paid sales, so the sum of another status takes its name.
  const isGross = status === undefined || status === 'approved' || status === 'paid';
  const name = isGross ? t('sales.gross') : t(`sales.status.${status}`);
  // With large text the count has its own line: in the label it would wrap, and move the list.
  const label =
    totals?.saleCount && !isLargeText ? `${name} · ${formatSaleCount(totals.saleCount)}` : name;

  return (
    <Card gap="xs" paddingY={isLargeText ? 'md' : 'lg'}>
      {isLargeText && query.isPending && <TextSkeleton variant="label" width="30%" />}
      {isLargeText && totals && (
        <Text variant="label">{capitalizeText(formatSaleCount(totals.saleCount))}</Text>
      )}
      <StatPair
        left={{ label, value: formatQueryAmount(query, totals?.grossCents) }}
        right={{ label: t('sales.net'), value: formatQueryAmount(query, totals?.netCents) }}
      />
    </Card>
  );
}
