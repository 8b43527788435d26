import type { Database } from '../../database/connection';
import { createId } from '../../database/ids';
import type { SaleStatus } from '../../database/schema.generated';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import {
  insertAuthorization,
  listLatestAuthorizations,
  type AuthorizationRow,
} from '../authorizations/queries';
import { submitAuthorization } from '../authorizations/service';
import { parseTypedCard, type TypedCard } from '../authorizations/typedCard';
import { getMerchant, type MerchantRow } from '../merchants/queries';
import { lockSale, type SaleRow } from '../sales/queries';
import type { Sale } from '../sales/schemas';
import { getSale } from '../sales/service';
import { findChargeRowByToken, type ChargeRow } from './queries';

type PublicChargeState =
  'open' | 'processing' | 'paid' | 'refunded' | 'expired' | 'canceled' | 'unavailable';

/** A link or slip, for the holder of its URL. A page shows only the fields that a buyer needs. */
export interface PublicCharge {
  state: PublicChargeState;
  sale: Sale;
  charge: ChargeRow;
  merchant: MerchantRow;
  latestAuthorization?: AuthorizationRow;
}

const TOKEN_PATTERN = /^[0-9a-f]{32}$/;
const MAX_LINK_ATTEMPTS = 5;
const LINK_ATTEMPT_WINDOW_MS = 60 * 60_000;

const STATE_BY_CLOSED_STATUS: Record<Exclude<SaleStatus, 'pending'>, PublicChargeState> = {
  approved: 'paid',
  paid: 'paid',
  refunded: 'refunded',
  expired: 'expired',
  canceled: 'canceled',
  declined: 'unavailable',
};

function getState(
  { sale, charge, merchant, latestAuthorization }: Omit<PublicCharge, 'state'>,
  now: Date,
): PublicChargeState {
  // An approval also pays a link that has expired or was canceled meanwhile.
  if (latestAuthorization?.status === 'pending') {
    return 'processing';
  }
  if (sale.status !== 'pending') {
    return STATE_BY_CLOSED_STATUS[sale.status];
  }
  if (charge.expiresAt <= now) {
    return 'expired';
  }
  return merchant.status === 'active' ? 'open' : 'unavailable';
}

export async function findChargeByToken(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  token: string,
): Promise<PublicCharge | undefined> {
  const charge = TOKEN_PATTERN.test(token) && (await findChargeRowByToken(database, token));
  if (!charge) {
    return undefined;
  }
  // Read before the sale: an authorization is saved as approved only after its sale is paid.
  const [latestAuthorization] = await listLatestAuthorizations(database, charge.saleId, 1);
  const sale = await getSale(database, charge.merchantId, charge.saleId);
  const merchant = await getMerchant(database, charge.merchantId);
  const records = { sale, charge, merchant, latestAuthorization };
  return { ...records, state: getState(records, clock.now()) };
}

/** Counts authorizations and not requests, so a double tap or a mistyped number costs no attempt. */
async function requireRemainingAttempt(
  database: Database,
  saleId: string,
  now: Date,
): Promise<void> {
  const attempts = await listLatestAuthorizations(database, saleId, MAX_LINK_ATTEMPTS);
  const oldestAttempt = attempts[MAX_LINK_ATTEMPTS - 1];
  if (!oldestAttempt) {
    return;
  }
  const retryAfterMs = oldestAttempt.createdAt.getTime() + LINK_ATTEMPT_WINDOW_MS - now.getTime();
  if (retryAfterMs > 0) {
    throw new ApiError('rate_limited', `a link allows ${MAX_LINK_ATTEMPTS} attempts in an hour`, {
      retryAfterSeconds: Math.ceil(retryAfterMs / 1000),
    });
  }
}

/** Commits a pending authorization, unless the link is no longer open once it is locked. */
function openLinkAttempt(
  { database, clock }: Dependencies,
  { saleId, token }: { saleId: string; token: string },
): Promise<{ authorizationId: string; sale: SaleRow } | undefined> {
  return database.transaction().execute(async transaction => {
    const sale = await lockSale(transaction, saleId);
    const link = await findChargeByToken({ database: transaction, clock }, token);
    if (link?.state !== 'open') {
      return undefined;
    }
    const createdAt = clock.now();
    await requireRemainingAttempt(transaction, saleId, createdAt);
    const authorizationId = createId();
    await insertAuthorization(transaction, { id: authorizationId, saleId, createdAt });
    return { authorizationId, sale };
  });
}

/** Returns the ID of the attempt's authorization, or undefined when the link was not open. */
export async function payLink(
  dependencies: Dependencies,
  token: string,
  typedCard: TypedCard,
): Promise<string | undefined> {
  const link = await findChargeByToken(dependencies, token);
  if (link?.sale.method !== 'link') {
    throw new ApiError('not_found', 'no payment link has this token');
  }
  if (link.state !== 'open') {
    return undefined;
  }
  const card = parseTypedCard(typedCard, dependencies.clock.now());
  const attempt = await openLinkAttempt(dependencies, { saleId: link.sale.id, token });
  if (attempt) {
    await submitAuthorization(dependencies, { ...attempt, card });
  }
  return attempt?.authorizationId;
}
