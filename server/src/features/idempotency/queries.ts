import type { Pool } from 'pg';
import type { Database } from '../../database/connection';
import { queryRow, type Statement } from '../../database/statements';

/** What a key produced. Both are null for a canceled key. */
export interface KeyResult {
  saleId: string | null;
  movementId: string | null;
}

export interface KeyRecord extends KeyResult {
  fingerprint: string | null;
}

export interface KeyClaim {
  merchantId: string;
  key: string;
  fingerprint: string;
}

export function findKeyRecord(
  pool: Pool,
  merchantId: string,
  key: string,
): Promise<KeyRecord | undefined> {
  return queryRow(pool, {
    name: 'findKeyRecord',
    text: `
      select fingerprint, sale_id as "saleId", movement_id as "movementId"
      from idempotency_keys where merchant_id = $1 and key = $2`,
    values: [merchantId, key],
  });
}

/**
 * Run it first in the transaction that writes `result`. A concurrent request with the same key
 * waits for that transaction, and fails on the unique constraint if it commits.
 */
export function buildKeyInsert(claim: KeyClaim, result: Partial<KeyResult>): Statement {
  return {
    name: 'insertKey',
    text: `
      insert into idempotency_keys (merchant_id, key, fingerprint, sale_id, movement_id)
      values ($1, $2, $3, $4, $5)`,
    values: [claim.merchantId, claim.key, claim.fingerprint, result.saleId, result.movementId],
  };
}

export async function insertCanceledKey(
  database: Database,
  merchantId: string,
  key: string,
): Promise<void> {
  await database
    .insertInto('idempotencyKeys')
    .values({ merchantId, key })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
