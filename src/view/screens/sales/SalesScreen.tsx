import type { ReactElement } from 'react';
import type { IsoDate } from '../../../../domain/isoDate';
import { useSaleFilter } from '../../../hooks/sales/useSaleFilter';
import { useSales, useSalesTotals } from '../../../hooks/sales/useSales';
import { useFormatters } from '../../../hooks/useFormatters';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import { DayGroupedListScreen } from '../../elements/DayGroupedListScreen';
import { NoSalesState } from '../../elements/NoSalesState';
import { SaleRow } from '../../elements/SaleRow';
import { NoMatchState } from './NoMatchState';
import { SaleFilterChips, SaleSearchField } from './SaleFilterControls';
import { SalesHeader } from './SalesHeader';
import { SalesTotalsCard } from './SalesTotalsCard';

export function SalesScreen(): ReactElement {
  const { formatMoney } = useFormatters();
  const filterState = useSaleFilter();
  const salesQuery = useSales(filterState.filter);
  const totalsQuery = useSalesTotals(filterState.filter);
  const refresh = useScreenRefresh([salesQuery, totalsQuery]);
  const dayTotals = salesQuery.data?.pages.flatMap(page => page.dayTotals);
  const isSearchOpen = filterState.searchText !== undefined;
  const hasNoSales = totalsQuery.data?.firstSaleDate === null;
  const hasMatches = Boolean(salesQuery.data?.pages[0]?.items.length);
  const isNoMatch =
    !hasNoSales && !hasMatches && salesQuery.isSuccess && totalsQuery.data?.saleCount === 0;
  const emptyState = hasNoSales ? <NoSalesState /> : <NoMatchState {...filterState} />;

  function formatDayTotal(date: IsoDate): string | undefined {
    const totals = dayTotals?.find(day => day.date === date);
    return totals && formatMoney(totals.grossCents);
  }

  return (
    <DayGroupedListScreen
      // A new list starts at the top, where the search field is.
      key={isSearchOpen ? 'search' : 'list'}
      query={salesQuery}
      header={<SalesHeader {...filterState} isExportable={hasMatches} />}
      summary={
        <>
          {isSearchOpen && <SaleSearchField {...filterState} />}
          {!hasNoSales && <SaleFilterChips {...filterState} />}
          {!isNoMatch && <SalesTotalsCard query={totalsQuery} status={filterState.filter.status} />}
        </>
      }
      emptyState={!totalsQuery.isPending && emptyState}
      renderItem={sale => <SaleRow sale={sale} />}
      getDayCaption={formatDayTotal}
      refresh={refresh}
    />
  );
}
