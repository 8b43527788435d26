import { getBusinessDate, type IsoDate } from '../../../domain/isoDate';

export interface DatedItem {
  id: string;
  occurredAt: string;
}

export interface DayRow<Item> {
  item: Item;
  date: IsoDate;
  isFirst: boolean;
  isLast: boolean;
}

/** Marks the first and last item of each business date. `items` must be sorted by `occurredAt`. */
export function groupRowsByDay<Item extends DatedItem>(items: Item[]): DayRow<Item>[] {
  const rows = items.map(item => ({ item, date: getBusinessDate(new Date(item.occurredAt)) }));

  return rows.map((row, index) => ({
    ...row,
    isFirst: row.date !== rows[index - 1]?.date,
    isLast: row.date !== rows[index + 1]?.date,
  }));
}
