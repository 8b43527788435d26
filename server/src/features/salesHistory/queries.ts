import {
  expressionBuilder,
  sql,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { parseSaleSearch } from '../../../../domain/saleSearch';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema.generated';
import { fetchPage, isInPeriod, type Page } from '../../http/pagination';
import type { SaleRow } from '../sales/queries';
import type { SaleFilter, SaleListQuery } from './schemas';

/** The trigram index finds one or two characters only at the start of a word. */
const SHORT_WORD = /^[\p{L}\p{N}]{1,2}[^\p{L}\p{N}]*$/u;

/** The trigram index ignores every other character. */
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/**
 * Matches the words in order. With one pattern for each word, the planner would expect many matches
 * for two common words that never occur together, and scan every sale instead of the index.
 */
function buildLikePattern(words: string[]): string {
  const parts = words.map(word =>
    SHORT_WORD.test(word) ? ` ${word}` : word.replace(/[\\%_]/g, '\\$&'),
  );
  return `%${parts.join('%')}%`;
}

/** Returns a time that follows every sale whose text matches `pattern`, or null if none does. */
async function findMatchUpperBound(
  database: Database,
  merchantId: string,
  pattern: Expression<string>,
): Promise<Date | null> {
  const { usedUntil } = await database
    .selectFrom('saleSearchTexts')
    .select(({ fn }) => fn.max<Date | null>('usedUntil').as('usedUntil'))
    .where('merchantId', '=', merchantId)
    .where('searchText', 'like', pattern)
    .executeTakeFirstOrThrow();
  return usedUntil;
}

async function buildSearchCondition(
  database: Database,
  merchantId: string,
  searchText: string,
): Promise<Expression<SqlBool>> {
  if (!LETTER_OR_DIGIT.test(searchText)) {
    return sql`false`;
  }
  const { words, amountCents, last4 } = parseSaleSearch(searchText);
  const { eb, or } = expressionBuilder<DB, 'sales'>();
  const pattern = sql<string>`normalize_search_text(${buildLikePattern(words)})`;
  const upperBound = await findMatchUpperBound(database, merchantId, pattern);
  const conditions: Expression<SqlBool>[] = [];
  if (upperBound) {
    conditions.push(eb('searchText', 'like', pattern).and('occurredAt', '<', upperBound));
  }
  if (amountCents) {
    conditions.push(or({ grossCents: amountCents, buyerTotalCents: amountCents }));
  }
  if (last4) {
    conditions.push(eb('last4', '=', last4));
  }
  return or(conditions);
}

export async function selectMatchingSales(
  database: Database,
  merchantId: string,
  { method, status, search, ...period }: SaleFilter,
): Promise<SelectQueryBuilder<DB, 'sales', object>> {
  const query = database
    .selectFrom('sales')
    .where(({ and }) => and({ merchantId, method, status }))
    .where(isInPeriod(period));
  return search ? query.where(await buildSearchCondition(database, merchantId, search)) : query;
}

export async function listSaleRows(
  database: Database,
  merchantId: string,
  { idempotencyKey, ...filter }: SaleListQuery,
): Promise<Page<SaleRow>> {
  let query = (await selectMatchingSales(database, merchantId, filter)).selectAll();
  if (idempotencyKey) {
    const saleId = database
      .selectFrom('idempotencyKeys')
      .select('saleId')
      .where(({ and }) => and({ merchantId, key: idempotencyKey }));
    query = query.where('id', '=', saleId);
  }
  return fetchPage(query, filter);
}
