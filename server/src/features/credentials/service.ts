import type { Dependencies } from '../../dependencies';
import { ApiError, createFieldError } from '../../http/ApiError';
import { consumeAttempt, type RateLimit } from '../../http/rateLimit';
import type { SessionMerchant } from '../auth/queries';
import { hashPassword, verifyPassword } from '../auth/secrets';
import { hashPin } from '../pin/pinHash';
import { verifyPin } from '../pin/service';
import { deleteOtherSessions } from '../sessions/queries';
import { findPasswordHash, replaceHash } from './queries';
import type { PasswordChangeRequest, PinChangeRequest } from './schemas';

const PASSWORD_CHANGE_RATE_LIMIT: RateLimit = {
  name: 'passwordChange',
  maxAttempts: 5,
  windowSeconds: 900,
};

export async function changePin(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  { currentPin, newPin }: PinChangeRequest,
): Promise<void> {
  await verifyPin(dependencies, merchant, currentPin);
  const isReplaced = await replaceHash(dependencies.database, merchant.userId, {
    column: 'pinHash',
    verifiedHash: merchant.pinHash,
    newHash: hashPin(dependencies.pinKeys, newPin),
  });
  if (!isReplaced) {
    throw new ApiError('wrong_pin', 'currentPin was changed by another request');
  }
}

/** Also signs out every other device. */
export async function changePassword(
  { pool, database }: Dependencies,
  { userId, sessionId }: SessionMerchant,
  { currentPassword, newPassword }: PasswordChangeRequest,
): Promise<void> {
  await consumeAttempt(pool, PASSWORD_CHANGE_RATE_LIMIT, userId);
  const verifiedHash = await findPasswordHash(database, userId);
  if (!verifiedHash || !(await verifyPassword(verifiedHash, currentPassword))) {
    throw createFieldError('currentPassword', 'wrong_password');
  }
  const newHash = await hashPassword(newPassword);
  await database.transaction().execute(async transaction => {
    if (
      !(await replaceHash(transaction, userId, { column: 'passwordHash', verifiedHash, newHash }))
    ) {
      throw createFieldError('currentPassword', 'wrong_password');
    }
    await deleteOtherSessions(transaction, userId, sessionId);
  });
}
