import { randomBytes } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { createPixCode } from '../../formats/pixCode';
import { ApiError } from '../../http/ApiError';
import type { SessionMerchant } from '../auth/queries';
import { getMerchant } from '../merchants/queries';
import { requireActiveMerchant } from '../merchants/service';
import { listPixKeyRows } from '../pixKeys/queries';
import { TXID_LENGTH, type PixCodeRequest, type PixReceiveCode } from './schemas';

/** Returns a static code. Nothing is stored: each payment of it arrives with its `txid`. */
export async function createReceiveCode(
  { database }: Dependencies,
  merchant: SessionMerchant,
  { pixKeyId, amountCents, description }: PixCodeRequest,
): Promise<PixReceiveCode> {
  requireActiveMerchant(merchant);
  const keys = await listPixKeyRows(database, merchant.accountId);
  const pixKey = keys.find(key => key.confirmedAt && (!pixKeyId || key.id === pixKeyId));
  if (!pixKey) {
    throw pixKeyId
      ? new ApiError('not_found', `confirmed Pix key ${pixKeyId} was not found`)
      : new ApiError('pix_key_required', 'the account has no confirmed Pix key');
  }
  const { tradeName, legalName, address } = await getMerchant(database, merchant.id);
  const txid = randomBytes(TXID_LENGTH / 2).toString('hex');
  const pixCode = createPixCode({
    key: pixKey.value,
    merchantName: tradeName ?? legalName,
    merchantCity: address.city,
    amountCents,
    txid,
    description,
  });
  return { pixCode, pixKey, txid, amountCents: amountCents ?? null };
}
