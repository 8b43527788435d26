import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, StatPair, Text } from '../../../design-system';
import { useQueryAmountFormatter } from '../../../hooks/useQueryAmountFormatter';
import type { SalesSummary } from '../../../services/api/schema.generated';

export function SalesTotalsCard({ query }: { query: UseQueryResult<SalesSummary> }): ReactElement {
  const { t } = useTranslation();
  const formatQueryAmount = useQueryAmountFormatter();
  const summary = query.data;

  return (
    <Card gap="md">
      <Row justify="space-between">
        <Text variant="label">{t('sales.lastSevenDays')}</Text>
        {summary && (
          <Text variant="secondary" color="textSecondary">
            {t('sales.count', { count: summary.saleCount })}
          </Text>
        )}
      </Row>
      <StatPair
        left={{ label: t('sales.gross'), value: formatQueryAmount(query, summary?.grossCents) }}
        right={{ label: t('sales.net'), value: formatQueryAmount(query, summary?.netCents) }}
      />
    </Card>
  );
}
