import type { DatabaseTransaction } from '../../database/connection';
import type { MerchantStatus } from '../../database/schema.generated';
import type { Dependencies } from '../../dependencies';
import { ApiError, createFieldError } from '../../http/ApiError';
import { consumeAttempt, type RateLimit } from '../../http/rateLimit';
import type { SessionMerchant } from '../auth/queries';
import { verifyPassword } from '../auth/secrets';
import { removeAllCardMachines } from '../cardMachines/queries';
import { findPasswordHash } from '../credentials/queries';
import { lockMerchant, type MerchantIds } from '../merchants/queries';
import { requireActiveMerchant } from '../merchants/service';
import { verifyPin } from '../pin/service';
import { removePixKeys } from '../pixKeys/queries';
import {
  closeMerchant,
  eraseContactDetails,
  listDeletionBlockers,
  lockAccount,
  removePhotoRecords,
} from './queries';

const APPLICANT_STATUSES: MerchantStatus[] = ['draft', 'pending_review', 'rejected'];

const APPLICATION_DELETION_RATE_LIMIT: RateLimit = {
  name: 'applicationDeletion',
  maxAttempts: 5,
  windowSeconds: 900,
};

/**
 * Requires the merchant's lock. A new sale takes that lock and a credit takes the account's. Each
 * therefore either commits first and is a blocker, or waits and finds the account closed.
 */
async function closeAccount(
  transaction: DatabaseTransaction,
  merchant: MerchantIds,
  closedAt: Date,
): Promise<void> {
  await lockAccount(transaction, merchant.accountId);
  const blockers = (await listDeletionBlockers(transaction, merchant)).map(({ type }) => type);
  if (blockers.length > 0) {
    throw new ApiError('deletion_refused', `the account has: ${blockers.join(', ')}`, {
      blockers,
    });
  }
  await removePixKeys(transaction, merchant.accountId);
  await removeAllCardMachines(transaction, merchant.id);
  await closeMerchant(transaction, merchant, closedAt);
}

export async function deleteAccount(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  pin: string,
): Promise<void> {
  await verifyPin(dependencies, merchant, pin);
  await dependencies.database.transaction().execute(async transaction => {
    // Deletion frees the tax ID, so a blocked merchant could otherwise register again.
    requireActiveMerchant(await lockMerchant(transaction, merchant.id));
    await closeAccount(transaction, merchant, dependencies.clock.now());
  });
}

/** An applicant has no PIN, and no financial record for which the photos must be retained. */
export async function deleteApplication(
  { pool, database, documentStore, clock }: Dependencies,
  merchant: SessionMerchant,
  password: string,
): Promise<void> {
  await consumeAttempt(pool, APPLICATION_DELETION_RATE_LIMIT, merchant.userId);
  const passwordHash = await findPasswordHash(database, merchant.userId);
  if (!passwordHash || !(await verifyPassword(passwordHash, password))) {
    throw createFieldError('password', 'wrong_password');
  }
  const storagePaths = await database.transaction().execute(async transaction => {
    const { status } = await lockMerchant(transaction, merchant.id);
    if (!APPLICANT_STATUSES.includes(status)) {
      throw new ApiError('deletion_refused', `the application was approved: status is ${status}`);
    }
    await closeAccount(transaction, merchant, clock.now());
    await eraseContactDetails(transaction, merchant.id);
    return removePhotoRecords(transaction, merchant.id);
  });
  await Promise.all(storagePaths.map(storagePath => documentStore.deleteFile(storagePath)));
}
