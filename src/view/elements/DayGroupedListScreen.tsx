import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { IsoDate } from '../../../domain/isoDate';
import { Column, GroupedRow, SectionLabel } from '../../design-system';
import { useFormatters } from '../../hooks/useFormatters';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { groupRowsByDay, type DatedItem, type DayRow } from './groupRowsByDay';
import { PagedListScreen, type PagedListSlots } from './PagedListScreen';

interface DayGroupedListScreenProps<Item> extends PagedListSlots {
  query: PagedQuery<{ items: Item[] }>;
  renderItem: (item: Item) => ReactNode;
  /** Returns the text opposite a day's heading. */
  getDayCaption?: (date: IsoDate) => string | undefined;
}

/** A paged list with one card for each day. */
export function DayGroupedListScreen<Item extends DatedItem>({
  query,
  renderItem,
  getDayCaption,
  ...slots
}: DayGroupedListScreenProps<Item>): ReactElement {
  const { formatRelativeDate } = useFormatters();
  const pages = query.data?.pages;
  const rows = useMemo(() => groupRowsByDay(pages?.flatMap(page => page.items) ?? []), [pages]);

  function renderRow({ item, date, isFirst, isLast }: DayRow<Item>): ReactElement {
    return (
      <>
        {isFirst && (
          <Column paddingY="md">
            <SectionLabel label={formatRelativeDate(date)} trailing={getDayCaption?.(date)} />
          </Column>
        )}
        <GroupedRow isFirst={isFirst} isLast={isLast}>
          {renderItem(item)}
        </GroupedRow>
      </>
    );
  }

  return (
    <PagedListScreen
      {...slots}
      query={query}
      data={rows}
      keyExtractor={row => row.item.id}
      getItemType={row => (row.isFirst ? 'rowWithHeading' : 'row')}
      renderItem={({ item: row }) => renderRow(row)}
    />
  );
}
