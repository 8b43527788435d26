import { sql, type Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import { createId } from '../../database/ids';
import type { Accounts } from '../../database/schema.generated';
import { formatAccountNumber, INSTITUTION } from './institution';

export async function insertAccount(
  transaction: DatabaseTransaction,
  merchantId: string,
): Promise<string> {
  const { serialNumber } = await transaction
    .selectNoFrom(sql<number>`nextval('account_numbers')`.as('serialNumber'))
    .executeTakeFirstOrThrow();
  const id = createId();
  const number = formatAccountNumber(serialNumber);
  await transaction
    .insertInto('accounts')
    .values({ id, merchantId, branch: INSTITUTION.branch, number })
    .execute();
  return id;
}

export function getAccount(
  database: Database,
  merchantId: string,
): Promise<Selectable<Accounts> & { availableCents: number }> {
  return database
    .selectFrom('accounts')
    .selectAll()
    .select(sql<number>`balance_cents - blocked_cents`.as('availableCents'))
    .where('merchantId', '=', merchantId)
    .executeTakeFirstOrThrow();
}
