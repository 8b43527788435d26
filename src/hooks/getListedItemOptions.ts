import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

interface InitialDataOptions<Item> {
  initialData(): Item | undefined;
  initialDataUpdatedAt(): number | undefined;
}

/** Returns the options that start a detail query from its row in a cached list, so it opens offline. */
export function getListedItemOptions<Item extends { id: string }>(
  queryClient: QueryClient,
  listQueryKey: QueryKey,
  itemId: string,
): InitialDataOptions<Item> {
  /** Prefers the most recently fetched list, since an older one may hold an earlier status. */
  function findListedItem(): { item: Item; updatedAt: number } | undefined {
    return queryClient
      .getQueriesData<InfiniteData<{ items: Item[] }>>({ queryKey: listQueryKey })
      .flatMap(([queryKey, list]) => {
        const item = list?.pages.flatMap(page => page.items).find(({ id }) => id === itemId);
        const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
        return item ? [{ item, updatedAt }] : [];
      })
      .sort((first, second) => second.updatedAt - first.updatedAt)[0];
  }

  return {
    initialData: () => findListedItem()?.item,
    initialDataUpdatedAt: () => findListedItem()?.updatedAt,
  };
}
