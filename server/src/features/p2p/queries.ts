import type { Pool } from 'pg';
import type { Database } from '../../database/connection';
import { queryRow } from '../../database/statements';

/** One owner may register several businesses with the same phone. */
const MAX_MATCH_COUNT = 10;

interface ActiveHolder {
  accountId: string;
  legalName: string;
  taxId: string;
}

/** Returns the active merchants whose phone or tax ID is exactly one of `identifiers`. */
export function searchActiveHolders(
  database: Database,
  identifiers: string[],
): Promise<(ActiveHolder & { tradeName: string | null })[]> {
  return database
    .selectFrom('merchants')
    .innerJoin('accounts', 'accounts.merchantId', 'merchants.id')
    .select(['accounts.id as accountId', 'legalName', 'tradeName', 'taxId'])
    .where('status', '=', 'active')
    .where(({ eb, or }) => or([eb('phone', 'in', identifiers), eb('taxId', 'in', identifiers)]))
    .orderBy('accounts.id')
    .limit(MAX_MATCH_COUNT)
    .execute();
}

export function findActiveHolder(pool: Pool, accountId: string): Promise<ActiveHolder | undefined> {
  return queryRow(pool, {
    name: 'findActiveHolder',
    text: `
      select accounts.id as "accountId", legal_name as "legalName", tax_id as "taxId"
      from accounts join merchants on merchants.id = accounts.merchant_id
      where accounts.id = $1 and status = 'active'`,
    values: [accountId],
  });
}
