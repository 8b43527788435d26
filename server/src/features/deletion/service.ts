import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { SessionMerchant } from '../auth/queries';
import { removeAllCardMachines } from '../cardMachines/queries';
import { lockMerchant } from '../merchants/queries';
import { requireActiveMerchant } from '../merchants/service';
import { verifyPin } from '../pin/service';
import { removePixKeys } from '../pixKeys/queries';
import { closeMerchant, listDeletionObstacles, lockAccount } from './queries';

/**
 * A new sale takes the merchant's lock and a credit takes the account's. Each therefore either
 * commits first and is an obstacle, or waits and finds the account closed.
 */
export async function deleteAccount(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  pin: string,
): Promise<void> {
  await verifyPin(dependencies, merchant, pin);
  await dependencies.database.transaction().execute(async transaction => {
    // Deletion frees the tax ID, so a blocked merchant could otherwise register again.
    requireActiveMerchant(await lockMerchant(transaction, merchant.id));
    await lockAccount(transaction, merchant.accountId);
    const obstacles = (await listDeletionObstacles(transaction, merchant)).map(({ type }) => type);
    if (obstacles.length > 0) {
      throw new ApiError('deletion_refused', `the account has: ${obstacles.join(', ')}`, {
        obstacles,
      });
    }
    await removePixKeys(transaction, merchant.accountId);
    await removeAllCardMachines(transaction, merchant.id);
    await closeMerchant(transaction, merchant, dependencies.clock.now());
  });
}
