import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/connection';
import { createId } from '../../database/ids';
import { violatesConstraint } from '../../database/statements';
import type { Dependencies } from '../../dependencies';
import { parsePixKey, type PixKey } from '../../formats/pixKey';
import { ApiError, createFieldError, requireFound } from '../../http/ApiError';
import { consumeAttempt, type RateLimit } from '../../http/rateLimit';
import {
  registerPixKey,
  submitConfirmationCode,
  unregisterPixKey,
} from '../../processor/pixDirectory';
import { getAccount } from '../accounts/queries';
import type { SessionMerchant } from '../auth/queries';
import { getMerchant, lockMerchant, type MerchantRow } from '../merchants/queries';
import { requireActiveMerchant } from '../merchants/service';
import {
  deletePixKeyRemoval,
  findKeyHolder,
  listPixKeyRows,
  listRemovedPixKeyIds,
  removePixKeys,
  setPixKeyConfirmed,
  upsertPixKey,
  type PixKeyRow,
} from './queries';
import type { AccountPixKey, PixKeyList, PixKeyRequest } from './schemas';

/** The Central Bank's limits for one account. */
const MAX_KEY_COUNT_BY_TAX_TYPE = { CPF: 5, CNPJ: 20 };
const CREATION_LIMIT: RateLimit = { name: 'pixKey', maxAttempts: 30, windowSeconds: 3600 };
const CONFIRMATION_LIMIT: RateLimit = { name: 'pixKeyCode', maxAttempts: 10, windowSeconds: 3600 };

function toAccountPixKey(row: PixKeyRow): AccountPixKey {
  return { ...row, isConfirmed: row.confirmedAt !== null };
}

function createKeyTakenError(): ApiError {
  return createFieldError('value', 'pix_key_taken');
}

function translateKeyConflict(error: unknown): never {
  throw violatesConstraint(error, 'pix_keys_confirmed_unique') ? createKeyTakenError() : error;
}

function resolveRequestedKey(holder: MerchantRow, request: PixKeyRequest): PixKey {
  if (!('value' in request)) {
    return request.type === 'random'
      ? { type: 'random', value: randomUUID() }
      : { type: holder.taxType === 'CPF' ? 'cpf' : 'cnpj', value: holder.taxId };
  }
  const result = parsePixKey(request.value);
  const pixKey = result.valid && result.candidates.find(({ type }) => type === request.type);
  if (!pixKey) {
    throw createFieldError('value', 'invalid_pix_key');
  }
  return pixKey;
}

async function requireKeyAllowance(
  database: Database,
  holder: MerchantRow,
  { accountId, value }: Pick<PixKeyRow, 'accountId' | 'value'>,
): Promise<void> {
  requireActiveMerchant(holder);
  const maxKeyCount = MAX_KEY_COUNT_BY_TAX_TYPE[holder.taxType];
  const keys = await listPixKeyRows(database, accountId);
  if (keys.filter(key => key.value !== value).length >= maxKeyCount) {
    throw new ApiError('pix_key_limit_reached', `the account already has ${maxKeyCount} keys`);
  }
}

export async function listPixKeys(
  { database }: Dependencies,
  merchant: SessionMerchant,
): Promise<PixKeyList> {
  const { taxType } = await getMerchant(database, merchant.id);
  const rows = await listPixKeyRows(database, merchant.accountId);
  return { items: rows.map(toAccountPixKey), maxKeyCount: MAX_KEY_COUNT_BY_TAX_TYPE[taxType] };
}

/**
 * The directory is written first. If its response is lost, a retry replaces the registration, and
 * until then a Pix to the key goes back to its payer.
 */
export async function createPixKey(
  { pool, database, processor, clock }: Dependencies,
  merchant: SessionMerchant,
  request: PixKeyRequest,
): Promise<AccountPixKey> {
  const holder = await getMerchant(database, merchant.id);
  const pixKey = resolveRequestedKey(holder, request);
  const key = { ...pixKey, id: createId(), accountId: merchant.accountId, createdAt: clock.now() };
  await requireKeyAllowance(database, holder, key);
  await consumeAttempt(pool, CREATION_LIMIT, merchant.id);
  if (await findKeyHolder(database, pixKey)) {
    throw createKeyTakenError();
  }
  const { branch, number } = await getAccount(database, merchant.id);
  const { status } = await registerPixKey(processor, {
    reference: key.id,
    merchantId: merchant.id,
    pixKey,
    holder: { name: holder.legalName, taxId: holder.taxId, branch, accountNumber: number },
  });
  if (status === 'taken') {
    throw createKeyTakenError();
  }
  const row = { ...key, confirmedAt: status === 'confirmed' ? key.createdAt : null };
  await database.transaction().execute(async transaction => {
    await requireKeyAllowance(transaction, await lockMerchant(transaction, merchant.id), row);
    await upsertPixKey(transaction, row).catch(translateKeyConflict);
  });
  return toAccountPixKey(row);
}

export async function confirmPixKey(
  { pool, database, processor, clock }: Dependencies,
  merchant: SessionMerchant,
  { pixKeyId, code }: { pixKeyId: string; code: string },
): Promise<AccountPixKey> {
  requireActiveMerchant(merchant);
  const resourceName = `Pix key ${pixKeyId}`;
  const keys = await listPixKeyRows(database, merchant.accountId);
  const key = requireFound(
    keys.find(({ id }) => id === pixKeyId),
    resourceName,
  );
  if (key.confirmedAt) {
    return toAccountPixKey(key);
  }
  await consumeAttempt(pool, CONFIRMATION_LIMIT, merchant.id);
  const confirmation = { reference: key.id, merchantId: merchant.id, code };
  const { status } = await submitConfirmationCode(processor, confirmation);
  if (status === 'taken') {
    throw createKeyTakenError();
  }
  if (status === 'unconfirmed') {
    throw createFieldError('code', 'wrong_confirmation_code');
  }
  const row = await setPixKeyConfirmed(database, key.id, clock.now()).catch(translateKeyConflict);
  return toAccountPixKey(requireFound(row, resourceName));
}

export async function deletePixKey(
  { database }: Dependencies,
  merchant: SessionMerchant,
  pixKeyId: string,
): Promise<void> {
  if ((await removePixKeys(database, merchant.accountId, pixKeyId)) === 0) {
    throw new ApiError('not_found', `Pix key ${pixKeyId} was not found`);
  }
}

export async function unregisterRemovedPixKeys({
  database,
  processor,
}: Dependencies): Promise<void> {
  for (const pixKeyId of await listRemovedPixKeyIds(database)) {
    await unregisterPixKey(processor, pixKeyId);
    await deletePixKeyRemoval(database, pixKeyId);
  }
}
