import type { ReactElement } from 'react';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useRefreshControl, type RefreshHandler } from '../behavior/useRefreshControl';
import { HEADER_OVERLAP, ScreenFrame, useBodyPadding, type ScreenSlots } from './ScreenFrame';

export type ListScreenProps<Item> = Omit<ScreenSlots, 'footer'> &
  Omit<FlashListProps<Item>, 'onRefresh'> & { onRefresh?: RefreshHandler };

/** A `Screen` whose body is a virtualized list. */
export function ListScreen<Item>({
  header,
  banner,
  width,
  onRefresh,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const slots = { header, banner, width };
  const bodyPadding = useBodyPadding(slots);
  const refreshControl = useRefreshControl(onRefresh, HEADER_OVERLAP);

  return (
    <ScreenFrame {...slots}>
      <FlashList
        contentContainerStyle={bodyPadding}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Lists are newest first; anchoring the visible rows would push a new row out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        {...listProps}
      />
    </ScreenFrame>
  );
}
