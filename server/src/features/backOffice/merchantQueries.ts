import { sql, type Expression, type RawBuilder } from 'kysely';
import { normalizePastedText, normalizeTaxId } from '../../../../domain/pastedText';
import type { Database } from '../../database/connection';
import { parsePhone } from '../../formats/phone';
import type { MerchantRow } from '../merchants/queries';

export function listPendingApplications(database: Database, limit: number): Promise<MerchantRow[]> {
  return database
    .selectFrom('merchants')
    .selectAll()
    .where('status', '=', 'pending_review')
    .orderBy('submittedAt')
    .orderBy('id')
    .limit(limit)
    .execute();
}

export async function countPendingApplications(database: Database): Promise<number> {
  const { rowCount } = await database
    .selectFrom('merchants')
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .where('status', '=', 'pending_review')
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** Removes letter case, accents and apostrophes, so that `davila` matches `D'Ávila`. */
function foldText(text: Expression<unknown>): RawBuilder<string> {
  return sql`replace(normalize_search_text(${text}), '''', '')`;
}

/** Matches every word in the names and e-mail, or the whole tax ID or phone. Newest first. */
export function searchMerchants(
  database: Database,
  searchText: string,
  limit: number,
): Promise<MerchantRow[]> {
  const searchableText = foldText(sql`concat_ws(' ', legal_name, trade_name, email)`);
  const wordMatches = normalizePastedText(searchText)
    .split(' ')
    .map(word => sql<boolean>`strpos(${searchableText}, ${foldText(sql.val(word))}) > 0`);
  return database
    .selectFrom('merchants')
    .selectAll()
    .where(({ eb, or, and }) =>
      or([
        and(wordMatches),
        eb('taxId', '=', normalizeTaxId(searchText)),
        eb('phone', '=', parsePhone(searchText)),
      ]),
    )
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export function findMerchant(
  database: Database,
  merchantId: string,
): Promise<MerchantRow | undefined> {
  return database
    .selectFrom('merchants')
    .selectAll()
    .where('id', '=', merchantId)
    .executeTakeFirst();
}
