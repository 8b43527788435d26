import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  ListScreen,
  ListSkeleton,
  Note,
  Spinner,
  type ListScreenProps,
} from '../../design-system';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenRefresh } from '../../hooks/useScreenRefresh';
import { getErrorMessage } from '../../shared/i18n/getErrorMessage';
import { OfflineBanner } from './OfflineBanner';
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
    <Column paddingY="xl">{query.isFetching && <Spinner label={t('common.loading')} />}</Column>
  );
}

export interface PagedListSlots {
  header: ReactNode;
  /** Scrolls with the list, above the first row. */
  summary: ReactNode;
  emptyState: ReactNode;
  refresh: ScreenRefresh;
}

type PagedListScreenProps<Row> = PagedListSlots &
  Pick<ListScreenProps<Row>, 'data' | 'keyExtractor' | 'getItemType' | 'renderItem'> & {
    query: PagedQuery<unknown>;
  };

/** A list that loads more on scroll, with its loading, empty, error and offline states. */
export function PagedListScreen<Row>({
  query,
  summary,
  emptyState,
  refresh,
  ...listProps
}: PagedListScreenProps<Row>): ReactElement {
  const { t } = useTranslation();

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) {
      return;
    }
    // A query runs one fetch at a time, and canceling a refetch would leave the rows out of date.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <ListScreen
      {...listProps}
      // The error card has its own retry.
      banner={
        query.isLoadingError ? (
          <OfflineBanner updatedAt={refresh.updatedAt} />
        ) : (
          <StaleDataBanner refresh={refresh} />
        )
      }
      ListHeaderComponent={<Column gap="md">{summary}</Column>}
      ListEmptyComponent={
        <Column paddingY="md">
          {query.isPending && (
            <ListSkeleton label={t('common.loading')} rowCount={6} hasSectionLabel />
          )}
          {query.isLoadingError && (
            <QueryError isCard error={query.error} onRetry={refresh.refetchQueries} />
          )}
          {query.data && emptyState}
        </Column>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onRefresh={refresh.refetchQueries}
    />
  );
}
