import { sql, type NotNull } from 'kysely';
import type { Database } from '../../database/connection';
import type { PixDestination } from '../../ledger/destination';
import { selectNewestMovements } from '../movements/queries';
import type { Counterparty } from '../outgoing/payee';

const RECENT_PAYMENT_COUNT = 100;

/** Returns the latest completed payments to a key, newest first, without those of dynamic codes. */
export function listRecentKeyPayments(
  database: Database,
  accountId: string,
): Promise<(Counterparty & { destination: PixDestination })[]> {
  return selectNewestMovements(database, accountId, {
    type: 'pix_out',
    limit: RECENT_PAYMENT_COUNT,
  })
    .where('status', '=', 'completed')
    .where('deduplicationKey', 'is', null)
    .$narrowType<{ counterpartyName: NotNull; destination: PixDestination }>()
    .execute();
}

/** Returns the Tilim account that paid a Pix code with the payment `endToEndId`. */
export function findCodePayer(
  database: Database,
  endToEndId: string,
): Promise<{ accountId: string; legalName: string; taxId: string } | undefined> {
  return database
    .selectFrom('movements')
    .innerJoin('accounts', 'accounts.id', 'movements.accountId')
    .innerJoin('merchants', 'merchants.id', 'accounts.merchantId')
    .select(['accountId', 'legalName', 'taxId'])
    .where('endToEndId', '=', endToEndId)
    .where(sql<boolean>`type = 'pix_out' and destination ->> 'txid' is not null`)
    .executeTakeFirst();
}
