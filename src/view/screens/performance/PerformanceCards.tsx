import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Column, Row, StatPair, Text } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { SalesSummary } from '../../../services/api/schema.generated';
import { NoSalesState } from '../../elements/NoSalesState';
import { GrossChange } from './GrossChange';
import { KeyFiguresCard } from './KeyFiguresCard';
import { MethodSplitCard } from './MethodSplitCard';
import { SalesBarChart } from './SalesBarChart';

function EmptyPeriod({ summary }: { summary: SalesSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <>
      <Card>
        <StatPair
          left={{ label: t('sales.gross'), value: formatMoney(summary.grossCents) }}
          right={{ label: t('sales.net'), value: formatMoney(summary.netCents) }}
        />
      </Card>
      <NoSalesState
        isBelowContent
        illustration="chart"
        title={t(summary.firstSaleDate ? 'performance.noSalesInPeriod' : 'sales.empty.title')}
        message={t(
          summary.firstSaleDate ? 'performance.emptyPeriodMessage' : 'performance.emptyMessage',
        )}
      />
    </>
  );
}

export function PerformanceCards({ summary }: { summary: SalesSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  if (summary.saleCount === 0) {
    return <EmptyPeriod summary={summary} />;
  }
  return (
    <>
      <Card paddingY="md">
        <Row gap="sm" paddingY="xs">
          <Column accessible flex>
            <Text variant="secondary" color="textSecondary">
              {t('performance.grossSales')}
            </Text>
            <Amount variant="title">{formatMoney(summary.grossCents)}</Amount>
          </Column>
          <GrossChange summary={summary} />
        </Row>
        <SalesBarChart key={`${summary.interval} ${summary.startDate}`} summary={summary} />
      </Card>
      <KeyFiguresCard summary={summary} />
      <MethodSplitCard summary={summary} />
    </>
  );
}
