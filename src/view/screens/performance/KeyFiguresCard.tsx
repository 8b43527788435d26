import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, StatPair } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { SalesSummary } from '../../../services/api/schema.generated';

/** `summary` is undefined while it loads. */
export function KeyFiguresCard({ summary }: { summary?: SalesSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <Card gap="md">
      <StatPair
        left={{ label: t('sales.net'), value: summary && formatMoney(summary.netCents) }}
        right={{
          label: t('performance.averageTicket'),
          value: summary && formatMoney(summary.averageTicketCents),
        }}
      />
      <Divider />
      <StatPair
        left={{
          label: t('performance.feesPaid'),
          value: summary && formatMoney(summary.merchantFeeCents),
        }}
        right={{
          label: t('performance.feesPassedOn'),
          value: summary && formatMoney(summary.passedOnFeeCents),
        }}
      />
    </Card>
  );
}
