import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { getBusinessDate, type IsoDate } from '../../../domain/isoDate';
import {
  getPresetRange,
  PERIOD_PRESETS,
  type DateRange,
  type PeriodFilter,
} from '../../../domain/periods';
import { getStartOfDay, getStartOfNextDay, type Clock } from '../clock';
import { ApiError } from './ApiError';
import { isoDateSchema } from './validation';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
/** The rows of a larger batch outlive two minor collections and accumulate in the old generation. */
const EXPORT_BATCH_SIZE = 200;
const CURSOR_PATTERN = /^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** The sort key of a list row. Lists are ordered by it, newest first. */
interface Cursor {
  occurredAt: Date;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function encodeCursor({ occurredAt, id }: Cursor): string {
  return `${occurredAt.getTime()}_${id}`;
}

function decodeCursor(text: string): Cursor {
  const separatorIndex = text.indexOf('_');
  return {
    occurredAt: new Date(Number(text.slice(0, separatorIndex))),
    id: text.slice(separatorIndex + 1),
  };
}

export const pageQuerySchema = z.object({
  cursor: z.string().regex(CURSOR_PATTERN).transform(decodeCursor).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const periodSchema = z.object({
  period: z.enum(PERIOD_PRESETS).meta({ id: 'PeriodPreset' }).optional(),
  startDate: isoDateSchema.optional(),
  endDate: isoDateSchema.optional(),
});
type Period = Partial<DateRange>;

/** Returns `filter` with the dates that its `period` preset has today. */
export function resolvePeriod<Filter extends PeriodFilter>(filter: Filter, clock: Clock): Filter {
  const { period, startDate, endDate } = filter;
  if (period && (startDate || endDate)) {
    throw new ApiError('validation_failed', 'period cannot be combined with startDate or endDate');
  }
  if (startDate && endDate && startDate > endDate) {
    throw new ApiError('validation_failed', `endDate ${endDate} precedes startDate ${startDate}`);
  }
  return period ? { ...filter, ...getPresetRange(period, getBusinessDate(clock.now())) } : filter;
}

/** Matches rows whose `occurred_at` is on a business date within the inclusive period. */
export function isInPeriod({ startDate, endDate }: Period): RawBuilder<boolean> {
  return sql`
    occurred_at >= ${startDate ? getStartOfDay(startDate) : '-infinity'}
    and occurred_at < ${endDate ? getStartOfNextDay(endDate) : 'infinity'}`;
}

/** Runs `query`, on a table with `occurred_at` and `id`, for the page that follows `cursor`. */
export async function fetchPage<Schema, Table extends keyof Schema, Item extends Cursor>(
  query: SelectQueryBuilder<Schema, Table, Item>,
  { cursor, limit }: PageQuery,
): Promise<Page<Item>> {
  // PostgreSQL seeks the index to a row comparison, but scans it for the equivalent `OR`.
  const pageQuery = cursor
    ? query.where(sql<boolean>`(occurred_at, id) < (${cursor.occurredAt}, ${cursor.id})`)
    : query;
  const rows = await pageQuery
    .orderBy(sql`occurred_at desc, id desc`)
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: rows.length > limit && lastItem ? encodeCursor(lastItem) : null };
}

/** Yields every page of a list. No connection is held while a slow client reads a batch. */
export async function* iterateBatches<Item>(
  fetchBatch: (pageQuery: PageQuery) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: Cursor | undefined;
  do {
    const { items, nextCursor } = await fetchBatch({ cursor, limit: EXPORT_BATCH_SIZE });
    yield items;
    cursor = nextCursor ? decodeCursor(nextCursor) : undefined;
  } while (cursor);
}

/** Returns the business dates that `page` touches, newest first. */
export function listPageDates(page: Page<Cursor>): IsoDate[] {
  return [...new Set(page.items.map(item => getBusinessDate(item.occurredAt)))];
}
