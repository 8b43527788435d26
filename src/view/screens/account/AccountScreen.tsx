import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../../../domain/isoDate';
import { Header } from '../../../design-system';
import { createEmptyFilter, isFilterActive } from '../../../hooks/account/statementFilter';
import { useAccount } from '../../../hooks/account/useAccount';
import { useStatement } from '../../../hooks/account/useStatement';
import { useStatementFile } from '../../../hooks/account/useStatementFile';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePreferences } from '../../../hooks/usePreferences';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import { DayGroupedListScreen } from '../../elements/DayGroupedListScreen';
import { ExportButton } from '../../elements/ExportButton';
import { MASKED_AMOUNT } from '../../elements/maskedAmount';
import { MovementRow } from '../../elements/MovementRow';
import { AccountSummary } from './AccountSummary';
import { EmptyStatement } from './EmptyStatement';
import { StatementControls } from './StatementControls';
import { TransferRow } from './TransferRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { isBalanceMasked } = usePreferences().preferences;
  const [filter, setFilter] = useState(createEmptyFilter('statement'));
  const accountQuery = useAccount();
  const statementQuery = useStatement(filter);
  const statementFile = useStatementFile(filter);
  const refresh = useScreenRefresh([accountQuery, statementQuery]);
  const account = accountQuery.data;
  const pages = statementQuery.data?.pages;
  const isEmpty = pages?.[0]?.items.length === 0;
  const isStatement = filter.view === 'statement';
  const hasNothingToFilter =
    (isEmpty || statementQuery.isLoadingError) && isStatement && !isFilterActive(filter);
  const ItemRow = isStatement ? MovementRow : TransferRow;

  function formatClosingBalance(date: IsoDate): string | undefined {
    const balance = pages?.flatMap(page => page.closingBalances).find(day => day.date === date);
    const amount = balance && (isBalanceMasked ? MASKED_AMOUNT : formatMoney(balance.balanceCents));
    return amount && t('account.closingBalance', { amount });
  }

  return (
    <DayGroupedListScreen
      query={statementQuery}
      header={
        <Header
          title={t('tabs.account')}
          subtitle={
            account &&
            t('account.branchAndNumber', { branch: account.branch, number: account.number })
          }
          trailing={
            <ExportButton label={t('account.export')} file={statementFile} isDisabled={isEmpty} />
          }
        />
      }
      summary={
        <>
          <AccountSummary query={accountQuery} />
          {!hasNothingToFilter && <StatementControls filter={filter} onChange={setFilter} />}
        </>
      }
      emptyState={<EmptyStatement filter={filter} onChange={setFilter} />}
      renderItem={movement => <ItemRow movement={movement} />}
      getDayCaption={isStatement ? formatClosingBalance : undefined}
      refresh={refresh}
    />
  );
}
