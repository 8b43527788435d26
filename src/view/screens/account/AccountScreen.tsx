import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../../../domain/isoDate';
import { EmptyState, Header } from '../../../design-system';
import { useAccount } from '../../../hooks/account/useAccount';
import { useStatement } from '../../../hooks/account/useStatement';
import { useFormatters } from '../../../hooks/useFormatters';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import { DayGroupedListScreen } from '../../elements/DayGroupedListScreen';
import { MovementRow } from '../../elements/MovementRow';
import { AccountSummary } from './AccountSummary';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const accountQuery = useAccount();
  const statementQuery = useStatement();
  const refresh = useScreenRefresh([accountQuery, statementQuery]);
  const account = accountQuery.data;
  const subtitle =
    account && t('account.branchAndNumber', { branch: account.branch, number: account.number });
  const closingBalances = statementQuery.data?.pages.flatMap(page => page.closingBalances);

  function formatClosingBalance(date: IsoDate): string | undefined {
    const balance = closingBalances?.find(day => day.date === date);
    return balance && t('account.closingBalance', { amount: formatMoney(balance.balanceCents) });
  }

  return (
    <DayGroupedListScreen
      query={statementQuery}
      header={<Header title={t('tabs.account')} subtitle={subtitle} />}
      summary={<AccountSummary query={accountQuery} />}
      emptyState={
        <EmptyState title={t('account.empty.title')} message={t('account.empty.message')} />
      }
      renderItem={movement => <MovementRow movement={movement} />}
      getDayCaption={formatClosingBalance}
      refresh={refresh}
    />
  );
}
