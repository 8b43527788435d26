import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import { selectNewestMovements } from '../movements/queries';
import type { Movement } from '../movements/schemas';

/** The app polls while it shows a code, so a payment of it is among the latest. */
const SEARCHED_PAYMENT_COUNT = 100;

export function listCodePayments(
  database: Database,
  accountId: string,
  txid: string,
): Promise<Movement[]> {
  return selectNewestMovements(database, accountId, {
    type: 'pix_in',
    limit: SEARCHED_PAYMENT_COUNT,
  })
    .where(sql<boolean>`destination ->> 'txid' = ${txid}`)
    .execute();
}

/** Returns false when another transaction has already handled the Pix `endToEndId`. */
export async function claimIncomingPix(
  transaction: DatabaseTransaction,
  endToEndId: string,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('incomingPixPayments')
    .values({ endToEndId })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}
