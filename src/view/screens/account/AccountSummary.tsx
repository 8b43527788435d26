import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionTile,
  Column,
  HeroCard,
  Row,
  StatPair,
  useIsLargeText,
} from '../../../design-system';
import { usePreferences } from '../../../hooks/usePreferences';
import { useQueryAmountFormatter } from '../../../hooks/useQueryAmountFormatter';
import { useQuickActions } from '../../../hooks/useQuickActions';
import type { Account } from '../../../services/api/schema.generated';
import { BalanceMaskButton } from '../../elements/BalanceMaskButton';
import { MASKED_AMOUNT } from '../../elements/maskedAmount';

export function AccountSummary({ query }: { query: UseQueryResult<Account> }): ReactElement {
  const { t } = useTranslation();
  const formatQueryAmount = useQueryAmountFormatter();
  const { isBalanceMasked } = usePreferences().preferences;
  const formatAmount = isBalanceMasked ? () => MASKED_AMOUNT : formatQueryAmount;
  const actions = useQuickActions();
  const isLargeText = useIsLargeText();

  return (
    <>
      <HeroCard>
        <Row gap="sm">
          <Column flex>
            <StatPair
              left={{
                label: t('account.availableShort'),
                value: formatAmount(query, query.data?.availableCents),
              }}
              right={{
                label: t('account.blocked'),
                value: formatAmount(query, query.data?.blockedCents),
              }}
            />
          </Column>
          {isBalanceMasked && <BalanceMaskButton />}
        </Row>
      </HeroCard>
      <Row gap="sm">
        <ActionTile {...actions.pix} isInline={!isLargeText} />
        <ActionTile {...actions.payBill} label={t('account.payBill')} isInline={!isLargeText} />
        <ActionTile {...actions.transfer} isInline={!isLargeText} />
      </Row>
    </>
  );
}
