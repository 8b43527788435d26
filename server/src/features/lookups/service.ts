import { createId } from '../../database/ids';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { consumeAttempt, type RateLimit } from '../../http/rateLimit';
import type { Destination } from '../../ledger/destination';
import type { SessionMerchant } from '../auth/queries';
import { requireActiveMerchant } from '../merchants/service';
import type { Payee } from '../outgoing/payee';
import { deleteLookupsExpiredBefore, findLookup, insertLookup, type LookupRow } from './queries';

const LOOKUP_LIFETIME_MS = 60 * 60_000;
/** An expired lookup is kept for a while, so that a late resend is told why it is refused. */
const EXPIRED_LOOKUP_RETENTION_MS = 30 * 24 * 60 * 60_000;
const LOOKUP_RATE_LIMIT: RateLimit = { name: 'lookup', maxAttempts: 120, windowSeconds: 600 };

export const LOOKUP_ERROR_CODES = ['merchant_not_active', 'rate_limited'] as const;
export const CONFIRMED_PAYEE_ERROR_CODES = [
  'not_found',
  'lookup_expired',
  'amount_is_fixed',
] as const;

/** Lookups reveal other people's names, so only active merchants get them, at a limited rate. */
export async function authorizeLookup(
  { pool }: Dependencies,
  merchant: SessionMerchant,
): Promise<void> {
  requireActiveMerchant(merchant);
  await consumeAttempt(pool, LOOKUP_RATE_LIMIT, merchant.id);
}

/**
 * Stores the payee that a merchant is about to be shown, and returns its `lookupId`. The lookup
 * expires after an hour, or at `validUntil` if that is earlier.
 */
export async function saveLookup(
  { database, clock }: Dependencies,
  lookup: Pick<LookupRow, 'merchantId' | 'payee' | 'fixedAmountCents'>,
  validUntil?: Date,
): Promise<string> {
  const id = createId();
  const lifetimeEnd = new Date(clock.now().getTime() + LOOKUP_LIFETIME_MS);
  const expiresAt = validUntil && validUntil < lifetimeEnd ? validUntil : lifetimeEnd;
  await insertLookup(database, { ...lookup, id, expiresAt });
  return id;
}

/** Returns exactly the payee that the merchant confirmed, if `amountCents` may be paid to it. */
export async function getConfirmedPayee(
  { database, clock }: Dependencies,
  merchantId: string,
  {
    lookupId,
    amountCents,
    kind,
  }: { lookupId: string; amountCents: number; kind: Destination['kind'] },
): Promise<Payee> {
  const lookup = await findLookup(database, merchantId, lookupId);
  if (lookup?.payee.destination.kind !== kind) {
    throw new ApiError('not_found', `${kind} lookup ${lookupId} was not found`);
  }
  if (lookup.expiresAt <= clock.now()) {
    throw new ApiError('lookup_expired', `lookup ${lookupId} has expired`);
  }
  if (lookup.fixedAmountCents !== null && lookup.fixedAmountCents !== amountCents) {
    throw new ApiError(
      'amount_is_fixed',
      `amountCents must be ${lookup.fixedAmountCents}, received ${amountCents}`,
    );
  }
  return lookup.payee;
}

export async function deleteExpiredLookups({ database, clock }: Dependencies): Promise<void> {
  const retentionStart = new Date(clock.now().getTime() - EXPIRED_LOOKUP_RETENTION_MS);
  await deleteLookupsExpiredBefore(database, retentionStart);
}
