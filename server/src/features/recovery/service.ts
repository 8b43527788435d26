import { createId } from '../../database/ids';
import { executeStatement } from '../../database/statements';
import type { Dependencies } from '../../dependencies';
import { ApiError, requireFound } from '../../http/ApiError';
import { consumeAttempt, type RateLimit } from '../../http/rateLimit';
import type { SessionToken } from '../auth/schemas';
import { createToken, hashPassword, hashToken } from '../auth/secrets';
import { createSession } from '../auth/service';
import { storePhoto } from '../documents/photo';
import { lockMerchant } from '../merchants/queries';
import { buildNotificationInsert } from '../notifications/queries';
import { hashPin } from '../pin/pinHash';
import {
  cancelOpenRecoveries,
  deleteExpiredUnmatchedRecoveries,
  findRecovery,
  insertRecovery,
  lockRecoverableMerchant,
  resetCredentials,
  transitionRecovery,
} from './queries';
import { getRecoveryExpiry } from './reviewService';
import type { RecoveryCompletion, RecoveryProgress, RecoveryUpload } from './schemas';

const IDENTITY_RATE_LIMIT: RateLimit = {
  name: 'recoveryByIdentity',
  maxAttempts: 5,
  windowSeconds: 3600,
};

/** Stores the photo and a request whether or not an account matches `email` and `taxId`. */
export async function requestRecovery(
  { pool, database, documentStore, clock }: Dependencies,
  { email, taxId, deviceName, file }: RecoveryUpload,
): Promise<{ secret: string }> {
  await consumeAttempt(pool, IDENTITY_RATE_LIMIT, `${taxId}:${email}`);
  const secret = createToken();
  const createdAt = clock.now();
  await storePhoto(documentStore, file, storagePath =>
    database.transaction().execute(async transaction => {
      const account = await lockRecoverableMerchant(transaction, { email, taxId });
      await insertRecovery(transaction, {
        id: createId(),
        merchantId: account?.merchantId ?? null,
        tokenHash: hashToken(secret),
        deviceName: deviceName || null,
        storagePath,
        status: 'pending',
        createdAt,
        expiresAt: getRecoveryExpiry(createdAt),
      });
      if (account) {
        const { accountId } = account;
        await executeStatement(
          transaction,
          buildNotificationInsert({ accountId, type: 'recovery_requested', createdAt }),
        );
      }
    }),
  );
  return { secret };
}

/**
 * Only a request for a real account can be rejected or canceled, so the requester sees either as
 * `pending` until it expires, exactly like a request that matched no account.
 */
export async function getRecoveryProgress(
  { database, clock }: Dependencies,
  secret: string,
): Promise<RecoveryProgress> {
  const recovery = await findRecovery(database, { tokenHash: hashToken(secret) });
  if (!recovery || recovery.expiresAt <= clock.now() || recovery.status === 'completed') {
    return { status: 'expired' };
  }
  const { id, status, expiresAt } = recovery;
  return { id, status: status === 'approved' ? 'approved' : 'pending', expiresAt };
}

export async function cancelRecovery(
  { database }: Dependencies,
  merchantId: string,
  recoveryId: string,
): Promise<void> {
  const filter = { merchantId, id: recoveryId };
  requireFound(await findRecovery(database, filter), 'the recovery request');
  await cancelOpenRecoveries(database, filter);
}

function rejectUnapprovedRecovery(): never {
  throw new ApiError('recovery_not_approved', 'secret does not belong to an approved request');
}

export async function completeRecovery(
  { database, clock, pinKeys }: Dependencies,
  { secret, password, pin }: RecoveryCompletion,
): Promise<SessionToken> {
  const recovery = await findRecovery(database, { tokenHash: hashToken(secret) });
  if (recovery?.status !== 'approved' || recovery.merchantId === null) {
    rejectUnapprovedRecovery();
  }
  const { id: recoveryId, merchantId, deviceName } = recovery;
  const hashes = { passwordHash: await hashPassword(password), pinHash: hashPin(pinKeys, pin) };

  return database.transaction().execute(async transaction => {
    const { userId } = await lockMerchant(transaction, merchantId);
    const condition = { recoveryId, fromStatus: 'approved', now: clock.now() } as const;
    if (!userId || !(await transitionRecovery(transaction, condition, { status: 'completed' }))) {
      rejectUnapprovedRecovery();
    }
    await cancelOpenRecoveries(transaction, { merchantId });
    await resetCredentials(transaction, userId, hashes);
    return createSession({ database: transaction, clock }, userId, deviceName ?? undefined);
  });
}

/** Deletes the expired requests that matched no account, with their photos. */
export async function purgeUnmatchedRecoveries({
  database,
  documentStore,
  clock,
}: Dependencies): Promise<void> {
  for (const { storagePath } of await deleteExpiredUnmatchedRecoveries(database, clock.now())) {
    await documentStore.deleteFile(storagePath);
  }
}
