import { hash } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { ApiError, requireFound } from '../../http/ApiError';
import {
  findKeyRecord,
  insertCanceledKey,
  type KeyClaim,
  type KeyRecord,
  type KeyResult,
} from './queries';

interface IdempotentOperation<Result> {
  merchantId: string;
  idempotencyKey: string;
  /** What makes two requests the same. It must not contain a PIN or card data. */
  requestIdentity: object;
  /**
   * Writes the result in one transaction that starts with `buildKeyInsert(claim, …)`. A repeat also
   * calls it, so it must not call the processor before that transaction commits.
   */
  createResult(claim: KeyClaim): Promise<Result>;
  /** Reads the current state of the sale or movement that the first request created. */
  loadResult(resultId: string): Promise<Result>;
}

export const IDEMPOTENCY_ERROR_CODES = [
  'idempotency_key_reused',
  'idempotency_key_canceled',
] as const;

function getResultId(record: KeyRecord, { key, fingerprint }: KeyClaim): string {
  const resultId = record.saleId ?? record.movementId;
  if (resultId === null) {
    throw new ApiError('idempotency_key_canceled', `idempotencyKey ${key} was canceled`);
  }
  if (record.fingerprint !== fingerprint) {
    throw new ApiError(
      'idempotency_key_reused',
      `idempotencyKey ${key} belongs to another request`,
    );
  }
  return resultId;
}

/** Runs `operation` at most once for its key. A repeat returns the first result. */
export async function runIdempotently<Result>(
  { pool }: Dependencies,
  operation: IdempotentOperation<Result>,
): Promise<Result> {
  const { merchantId, idempotencyKey: key } = operation;
  const fingerprint = hash('sha256', JSON.stringify(operation.requestIdentity), 'base64url');
  const claim = { merchantId, key, fingerprint };

  try {
    return await operation.createResult(claim);
  } catch (error) {
    // A repeat fails on the key insert, or on a check that precedes it. Either way the first result
    // is the answer: a refusal would tell the client that nothing was paid.
    const record = await findKeyRecord(pool, merchantId, key);
    if (!record) {
      throw error;
    }
    return operation.loadResult(getResultId(record, claim));
  }
}

/** Consumes `key` so that a delayed request cannot use it, unless that request has arrived. */
export async function cancelKey(
  { pool, database }: Dependencies,
  merchantId: string,
  key: string,
): Promise<KeyResult & { canceled: boolean }> {
  await insertCanceledKey(database, merchantId, key);
  const record = requireFound(await findKeyRecord(pool, merchantId, key), `idempotencyKey ${key}`);
  return { ...record, canceled: record.fingerprint === null };
}
