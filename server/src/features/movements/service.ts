import type { Database } from '../../database/connection';
import { requireFound } from '../../http/ApiError';
import { listPageDates } from '../../http/pagination';
import { getClosingBalances } from '../../ledger/balances';
import type { SessionMerchant } from '../auth/queries';
import { findMovement, listMovementRows } from './queries';
import type { Movement, MovementListQuery, MovementPage } from './schemas';

export async function getMovement(
  database: Database,
  accountId: string,
  movementId: string,
): Promise<Movement> {
  return requireFound(
    await findMovement(database, accountId, movementId),
    `movement ${movementId}`,
  );
}

export async function listMovements(
  database: Database,
  merchant: SessionMerchant,
  query: MovementListQuery,
): Promise<MovementPage> {
  const page = await listMovementRows(database, merchant, query);
  const dates = listPageDates(page);
  return {
    ...page,
    closingBalances: await getClosingBalances(database, merchant.accountId, dates),
  };
}
