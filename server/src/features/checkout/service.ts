import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { consumeAttempt, restoreAttempt, type RateLimit } from '../../http/rateLimit';
import type { TypedCard } from '../authorizations/typedCard';
import { findChargeByToken, payLink, type PublicCharge } from '../charges/publicService';

/** Slows the testing of stolen cards across many links. `payLink` limits each link. */
const ADDRESS_RATE_LIMIT: RateLimit = {
  name: 'checkoutByAddress',
  maxAttempts: 30,
  windowSeconds: 3_600,
};

export interface AttemptOutcome {
  isApproved: boolean;
  declineReason: string | null;
}

export async function requirePublicCharge(
  dependencies: Dependencies,
  method: 'link' | 'slip',
  token: string,
): Promise<PublicCharge> {
  const publicCharge = await findChargeByToken(dependencies, token);
  if (publicCharge?.sale.method !== method) {
    throw new ApiError('not_found', `no ${method} has this token`);
  }
  return publicCharge;
}

/** Only the buyer who made an attempt has its ID, so nobody else learns why it was declined. */
export function getAttemptOutcome(
  { latestAuthorization }: PublicCharge,
  attemptId: string,
): AttemptOutcome {
  if (latestAuthorization?.id !== attemptId) {
    return { isApproved: false, declineReason: null };
  }
  const { status, declineReason } = latestAuthorization;
  return { isApproved: status === 'approved', declineReason };
}

/** Returns the ID of the attempt, or undefined when the link was not open and nothing was charged. */
export async function submitCheckout(
  dependencies: Dependencies,
  token: string,
  card: TypedCard,
  clientAddress: string,
): Promise<string | undefined> {
  await consumeAttempt(dependencies.pool, ADDRESS_RATE_LIMIT, clientAddress);
  const attemptId = await payLink(dependencies, token, card);
  const link = await requirePublicCharge(dependencies, 'link', token);
  // Mobile carriers put many buyers behind one address, so only failed authorizations count.
  if (!attemptId || getAttemptOutcome(link, attemptId).isApproved) {
    await restoreAttempt(dependencies.pool, ADDRESS_RATE_LIMIT, clientAddress);
  }
  return attemptId;
}
