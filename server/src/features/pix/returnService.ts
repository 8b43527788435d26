import { isPixReturnPeriodOpen, PIX_RETURN_PERIOD_DAYS } from '../../../../domain/pixReturns';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createPixReturnId } from '../../formats/endToEndId';
import { ApiError, requireFound } from '../../http/ApiError';
import type { SessionMerchant } from '../auth/queries';
import { findMovement, PIX_RETURN_KEY_PREFIX } from '../movements/queries';
import type { Movement } from '../movements/schemas';
import { describeAccountHolder, type Payee } from '../outgoing/payee';
import { sendPayment, type OutgoingPayment } from '../outgoing/service';
import { findSale } from '../sales/queries';
import { findCodePayer } from './queries';
import type { PixReturnRequest } from './schemas';

type Payer = Omit<Payee, 'destination'>;

interface ReceivedPix {
  endToEndId: string;
  amountCents: number;
  receivedAt: Date;
  payer: Payer;
}

async function getMovementPix(
  database: Database,
  { accountId }: SessionMerchant,
  movementId: string,
): Promise<ReceivedPix> {
  const resourceName = `movement ${movementId}`;
  const movement = requireFound(await findMovement(database, accountId, movementId), resourceName);
  const { type, endToEndId, amountCents, occurredAt } = movement;
  if (type !== 'pix_in' || !endToEndId) {
    throw new ApiError('pix_not_returnable', `${resourceName} must be a pix_in, is ${type}`);
  }
  const payer = {
    counterpartyName: movement.counterpartyName,
    counterpartyDoc: movement.counterpartyDoc,
    counterpartyBank: movement.counterpartyBank,
    counterpartyAccountId: movement.counterpartyAccountId ?? undefined,
  };
  return { endToEndId, amountCents, receivedAt: occurredAt, payer };
}

/** The processor does not name the buyer of a sale, so only a Tilim account is known. */
async function getSalePayer(database: Database, endToEndId: string): Promise<Payer> {
  const holder = await findCodePayer(database, endToEndId);
  return holder
    ? { ...describeAccountHolder(holder), counterpartyAccountId: holder.accountId }
    : { counterpartyName: null, counterpartyDoc: null, counterpartyBank: null };
}

async function getSalePix(
  database: Database,
  merchant: SessionMerchant,
  saleId: string,
): Promise<ReceivedPix> {
  const sale = requireFound(await findSale(database, merchant.id, saleId), `sale ${saleId}`);
  const { method, status, processorRef, paidAt } = sale;
  if (method !== 'pix' || status !== 'paid' || !processorRef || !paidAt) {
    throw new ApiError(
      'pix_not_returnable',
      `sale ${saleId} must be a paid pix sale, is a ${status} ${method} sale`,
    );
  }
  return {
    endToEndId: processorRef,
    amountCents: sale.buyerTotalCents,
    receivedAt: paidAt,
    payer: await getSalePayer(database, processorRef),
  };
}

async function resolveReturn(
  { database, clock, institutionCode }: Dependencies,
  merchant: SessionMerchant,
  { source }: PixReturnRequest,
): Promise<OutgoingPayment> {
  const getPix = source.type === 'sale' ? getSalePix : getMovementPix;
  const pix = await getPix(database, merchant, source.id);
  if (!isPixReturnPeriodOpen(pix.receivedAt, clock.now())) {
    throw new ApiError(
      'pix_return_expired',
      `Pix ${pix.endToEndId} was received more than ${PIX_RETURN_PERIOD_DAYS} days ago`,
    );
  }
  return {
    amountCents: pix.amountCents,
    endToEndId: createPixReturnId(institutionCode, clock.now()),
    payee: {
      ...pix.payer,
      destination: { kind: 'pixReturn', originalEndToEndId: pix.endToEndId },
      deduplicationKey: PIX_RETURN_KEY_PREFIX + pix.endToEndId,
    },
  };
}

/** Sends a received Pix back to its payer, whole and at most once. */
export function returnPix(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  request: PixReturnRequest,
): Promise<Movement> {
  return sendPayment(dependencies, merchant, {
    type: 'refund',
    request,
    resolvePayment: () => resolveReturn(dependencies, merchant, request),
  });
}
