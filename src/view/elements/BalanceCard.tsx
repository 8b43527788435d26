import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBusinessDate } from '../../../domain/isoDate';
import {
  Amount,
  Column,
  Divider,
  HeroCard,
  Row,
  StatPair,
  Text,
  TextSkeleton,
} from '../../design-system';
import { usePreferences } from '../../hooks/usePreferences';
import { useQueryAmountFormatter } from '../../hooks/useQueryAmountFormatter';
import type { Account, SalesSummary } from '../../services/api/schema.generated';
import { BalanceMaskButton } from './BalanceMaskButton';
import { MASKED_AMOUNT } from './maskedAmount';

interface BalanceCardProps {
  accountQuery: UseQueryResult<Account>;
  summaryQuery: UseQueryResult<SalesSummary>;
}

export function BalanceCard({ accountQuery, summaryQuery }: BalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const formatQueryAmount = useQueryAmountFormatter();
  const { isBalanceMasked } = usePreferences().preferences;
  const formatAmount = isBalanceMasked ? () => MASKED_AMOUNT : formatQueryAmount;
  const today = getBusinessDate(new Date());
  const todayTotals = summaryQuery.data?.series.find(day => day.startDate === today);
  const balance = formatAmount(accountQuery, accountQuery.data?.availableCents);

  return (
    <HeroCard gap="md">
      <Row gap="sm">
        <Column flex gap="xxs">
          <Text variant="section" color="textSecondary">
            {t('account.available')}
          </Text>
          {balance === undefined ? (
            <TextSkeleton variant="amount" width="70%" />
          ) : (
            <Amount>{balance}</Amount>
          )}
        </Column>
        <BalanceMaskButton />
      </Row>
      <Divider />
      <StatPair
        left={{
          label: t('home.grossToday'),
          value: formatAmount(summaryQuery, todayTotals?.grossCents),
        }}
        right={{
          label: t('home.netToday'),
          value: formatAmount(summaryQuery, todayTotals?.netCents),
        }}
      />
    </HeroCard>
  );
}
