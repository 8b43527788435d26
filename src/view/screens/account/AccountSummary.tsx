import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile, HeroCard, Row, StatPair } from '../../../design-system';
import { useQueryAmountFormatter } from '../../../hooks/useQueryAmountFormatter';
import { useQuickActions } from '../../../hooks/useQuickActions';
import type { Account } from '../../../services/api/schema.generated';

export function AccountSummary({ query }: { query: UseQueryResult<Account> }): ReactElement {
  const { t } = useTranslation();
  const formatQueryAmount = useQueryAmountFormatter();
  const actions = useQuickActions();

  return (
    <>
      <HeroCard>
        <StatPair
          left={{
            label: t('account.available'),
            value: formatQueryAmount(query, query.data?.availableCents),
          }}
          right={{
            label: t('account.blocked'),
            value: formatQueryAmount(query, query.data?.blockedCents),
          }}
        />
      </HeroCard>
      <Row gap="sm">
        <ActionTile {...actions.pix} isInline />
        <ActionTile {...actions.charge} isInline />
      </Row>
    </>
  );
}
