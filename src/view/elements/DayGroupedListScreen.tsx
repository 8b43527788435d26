import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../../domain/isoDate';
import {
  Button,
  Column,
  GroupedRow,
  ListScreen,
  ListSkeleton,
  Note,
  SectionLabel,
  Spinner,
} from '../../design-system';
import { useFormatters } from '../../hooks/useFormatters';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenRefresh } from '../../hooks/useScreenRefresh';
import { getErrorMessage } from '../../shared/i18n/getErrorMessage';
import { groupRowsByDay, type DatedItem, type DayRow } from './groupRowsByDay';
import { QueryError } from './QueryError';
import { StaleDataBanner } from './StaleDataBanner';

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();

  if (!query.hasNextPage) {
    return null;
  }
  if (query.isError && !query.isFetching) {
    return (
      <Column paddingY="lg">
        <Note align="center">{getErrorMessage(query.error, t)}</Note>
        <Button variant="text" label={t('common.retry')} onPress={query.fetchNextPage} />
      </Column>
    );
  }
  return (
    <Column paddingY="xl">
      <Spinner label={t('common.loading')} />
    </Column>
  );
}

interface DayGroupedListScreenProps<Item> {
  query: PagedQuery<{ items: Item[] }>;
  header: ReactNode;
  /** Scrolls with the list, above the first day. */
  summary: ReactNode;
  emptyState: ReactNode;
  renderItem: (item: Item) => ReactNode;
  /** Returns the text opposite a day's heading. */
  getDayCaption: (date: IsoDate) => string | undefined;
  refresh: ScreenRefresh;
}

/** A paged list with one card for each day, and its loading, empty, error and offline states. */
export function DayGroupedListScreen<Item extends DatedItem>({
  query,
  header,
  summary,
  emptyState,
  renderItem,
  getDayCaption,
  refresh,
}: DayGroupedListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const pages = query.data?.pages;
  const rows = useMemo(() => groupRowsByDay(pages?.flatMap(page => page.items) ?? []), [pages]);

  function renderRow({ item, date, isFirst, isLast }: DayRow<Item>): ReactElement {
    return (
      <>
        {isFirst && (
          <Column paddingY="md">
            <SectionLabel label={formatRelativeDate(date)} trailing={getDayCaption(date)} />
          </Column>
        )}
        <GroupedRow isFirst={isFirst} isLast={isLast}>
          {renderItem(item)}
        </GroupedRow>
      </>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <ListScreen
      header={header}
      banner={<StaleDataBanner refresh={refresh} />}
      data={rows}
      keyExtractor={row => row.item.id}
      getItemType={row => (row.isFirst ? 'rowWithHeading' : 'row')}
      renderItem={({ item: row }) => renderRow(row)}
      ListHeaderComponent={<Column gap="md">{summary}</Column>}
      ListEmptyComponent={
        <Column paddingY="lg">
          {query.isPending && <ListSkeleton label={t('common.loading')} rowCount={6} />}
          {query.isLoadingError && (
            <QueryError error={query.error} onRetry={refresh.refetchQueries} />
          )}
          {pages && emptyState}
        </Column>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onRefresh={refresh.refetchQueries}
    />
  );
}
