import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { SessionMerchant } from '../auth/queries';
import { findPinLockExpiry } from '../pin/queries';
import { getMerchant, type MerchantRow } from './queries';
import type { MerchantProfile } from './schemas';

export async function getProfile(
  { database, clock }: Dependencies,
  merchant: SessionMerchant,
): Promise<MerchantProfile> {
  return {
    ...(await getMerchant(database, merchant.id)),
    hasPin: merchant.pinHash !== null,
    pinLockedUntil: (await findPinLockExpiry(database, merchant.userId, clock.now())) ?? null,
  };
}

export function requireActiveMerchant({ status }: Pick<MerchantRow, 'status'>): void {
  if (status !== 'active') {
    throw new ApiError('merchant_not_active', `merchant status must be active, is ${status}`);
  }
}
