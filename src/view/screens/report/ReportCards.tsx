import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  Card,
  DetailRow,
  Divider,
  getColor,
  Row,
  SectionLabel,
  SPACING,
  Text,
  WrappingText,
} from '../../../design-system';
import { useSaleCountFormatter } from '../../../hooks/sales/useSaleCountFormatter';
import { useFormatters } from '../../../hooks/useFormatters';
import type { MonthlyReport } from '../../../services/api/schema.generated';

const IndentedRow = styled(Row)`
  padding: ${SPACING.xxs}px ${SPACING.md}px;
  border-left-width: 2px;
  border-left-color: ${getColor('divider')};
`;

function FeePart({ label, amountCents }: { label: string; amountCents: number }): ReactElement {
  const { formatMoney } = useFormatters();

  return (
    <IndentedRow accessible gap="md" justify="space-between">
      <WrappingText variant="secondary" color="textSecondary">
        {label}
      </WrappingText>
      <Text variant="secondary" color="textSecondary">
        {formatMoney(amountCents)}
      </Text>
    </IndentedRow>
  );
}

function SalesCard({ sales }: MonthlyReport): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <Card paddingY="md">
      <DetailRow label={t('sales.gross')} value={formatMoney(sales.grossCents)} />
      <DetailRow label={t('performance.feesPaid')} value={formatMoney(-sales.merchantFeeCents)} />
      <Divider isDashed />
      <DetailRow isTotal label={t('sales.net')} value={formatMoney(sales.netCents)} />
    </Card>
  );
}

function ReceivablesCard({ sales, receivables }: MonthlyReport): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatters();
  const {
    openingCents,
    buyerTotalCents,
    feeCents,
    waivedFeeCents,
    refundedNetCents,
    settledNetCents,
    closingCents,
  } = receivables;

  return (
    <Card paddingY="md">
      <DetailRow label={t('report.openingReceivables')} value={formatMoney(openingCents)} />
      <DetailRow label={t('report.buyerTotal')} value={formatSignedMoney(buyerTotalCents)} />
      <DetailRow label={t('receivables.fees')} value={formatMoney(-feeCents)} />
      <FeePart label={t('report.merchantFee')} amountCents={sales.merchantFeeCents} />
      <FeePart label={t('report.passedOnFee')} amountCents={sales.passedOnFeeCents} />
      {waivedFeeCents > 0 && <FeePart label={t('report.waivedFee')} amountCents={waivedFeeCents} />}
      <DetailRow label={t('report.refunded')} value={formatMoney(-refundedNetCents)} />
      <DetailRow label={t('report.settled')} value={formatMoney(-settledNetCents)} />
      <Divider isDashed />
      <DetailRow isTotal label={t('report.closingReceivables')} value={formatMoney(closingCents)} />
    </Card>
  );
}

function AccountCard({ balance }: MonthlyReport): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatters();

  return (
    <Card paddingY="md">
      <DetailRow label={t('report.openingBalance')} value={formatMoney(balance.openingCents)} />
      <DetailRow label={t('report.moneyIn')} value={formatSignedMoney(balance.moneyInCents)} />
      <DetailRow label={t('report.moneyOut')} value={formatMoney(-balance.moneyOutCents)} />
      <Divider isDashed />
      <DetailRow
        isTotal
        label={t('report.closingBalance')}
        value={formatMoney(balance.closingCents)}
      />
    </Card>
  );
}

export function ReportCards({ report }: { report: MonthlyReport }): ReactElement {
  const { t } = useTranslation();
  const formatSaleCount = useSaleCountFormatter();

  return (
    <>
      <SectionLabel label={t('tabs.sales')} trailing={formatSaleCount(report.sales.saleCount)} />
      <SalesCard {...report} />
      <SectionLabel label={t('receivables.title')} />
      <ReceivablesCard {...report} />
      <SectionLabel label={t('tabs.account')} />
      <AccountCard {...report} />
    </>
  );
}
