import type { MovementType } from '../../database/schema.generated';
import { executeAtomically, violatesConstraint, type Statement } from '../../database/statements';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { buildMovement, type MovementRow } from '../../ledger/movement';
import { buildHold, buildTransfer } from '../../ledger/postings';
import type { SessionMerchant } from '../auth/queries';
import { buildKeyInsert, type KeyClaim } from '../idempotency/queries';
import { runIdempotently } from '../idempotency/service';
import { requireActiveMerchant } from '../merchants/service';
import { buildMovementNotification } from '../movements/notification';
import type { Movement } from '../movements/schemas';
import { getMovement } from '../movements/service';
import { verifyPin } from '../pin/service';
import { describeAccountHolder, type Payee } from './payee';
import { submitPayout } from './payoutService';
import type { Confirmation } from './schemas';

export interface OutgoingPayment {
  amountCents: number;
  payee: Payee;
  description?: string;
  endToEndId?: string;
  /** When set, the amount is held until a job sends the payment at that time. */
  scheduledFor?: Date | null;
}

interface OutgoingOperation {
  type: Extract<MovementType, 'pix_out' | 'ted_out' | 'p2p_out' | 'bill' | 'refund'>;
  /** Everything but the PIN identifies the request under its idempotency key. */
  request: Confirmation;
  /** Called after the PIN is verified, also for a repeat, so it only reads. */
  resolvePayment(): Promise<OutgoingPayment>;
}

/** A return is a `refund` on both sides, so that it cannot be returned in turn. */
const CREDIT_TYPE_BY_DEBIT_TYPE: Partial<Record<MovementType, MovementType>> = {
  p2p_out: 'p2p_in',
  pix_out: 'pix_in',
};

function requireOtherAccount(merchant: SessionMerchant, accountId: string | undefined): void {
  if (accountId === merchant.accountId) {
    throw new ApiError('transfer_to_self', "the recipient is the sender's own account");
  }
}

export function buildInternalTransfer(
  sender: Pick<SessionMerchant, 'accountId' | 'legalName' | 'taxId'>,
  debit: MovementRow,
  recipientAccountId: string,
): Statement[] {
  const credit = buildMovement({
    counterpartyAccountId: sender.accountId,
    accountId: recipientAccountId,
    type: CREDIT_TYPE_BY_DEBIT_TYPE[debit.type] ?? debit.type,
    amountCents: -debit.amountCents,
    description: debit.description,
    endToEndId: debit.endToEndId,
    destination: debit.type === 'pix_out' ? debit.destination : null,
    createdAt: debit.createdAt,
    ...describeAccountHolder(sender),
  });
  const notification = buildMovementNotification(credit, 'money_received', credit.createdAt);
  return [...buildTransfer(debit, credit), notification];
}

/** The balance is checked by a constraint under the account's row lock, never by a prior read. */
function translateConstraintError(error: unknown, type: MovementType): never {
  if (violatesConstraint(error, 'accounts_sufficient_balance')) {
    throw new ApiError('insufficient_balance', 'amountCents exceeds the available balance');
  }
  if (violatesConstraint(error, 'accounts_empty_when_closed')) {
    throw new ApiError('recipient_not_found', "the recipient's account is closed");
  }
  if (violatesConstraint(error, 'movements_deduplication')) {
    const code = type === 'refund' ? 'pix_already_returned' : 'already_paid';
    throw new ApiError(code, 'a pending or completed movement already pays this');
  }
  throw error;
}

async function executePayment(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  { type, claim, payment }: { type: MovementType; claim: KeyClaim; payment: OutgoingPayment },
): Promise<Movement> {
  const { payee } = payment;
  const internalAccountId = payee.counterpartyAccountId;
  requireOtherAccount(merchant, internalAccountId);
  const debit = buildMovement({
    accountId: merchant.accountId,
    type,
    status: internalAccountId ? 'completed' : 'pending',
    amountCents: -payment.amountCents,
    counterpartyName: payee.counterpartyName,
    counterpartyDoc: payee.counterpartyDoc,
    counterpartyBank: payee.counterpartyBank,
    counterpartyAccountId: internalAccountId ?? null,
    destination: payee.destination,
    deduplicationKey: payee.deduplicationKey ?? null,
    description: payment.description || null,
    endToEndId: payment.endToEndId ?? null,
    scheduledFor: payment.scheduledFor ?? null,
    idempotencyKey: claim.key,
    createdAt: dependencies.clock.now(),
  });
  const postings = internalAccountId
    ? buildInternalTransfer(merchant, debit, internalAccountId)
    : [buildHold(debit)];
  const statements = [buildKeyInsert(claim, { movementId: debit.id }), ...postings];
  await executeAtomically(dependencies.pool, statements).catch(error =>
    translateConstraintError(error, type),
  );

  if (debit.status === 'completed' || debit.scheduledFor) {
    return { saleCount: null, returnMovementId: null, ...debit };
  }
  await submitPayout(dependencies, { ...debit, merchantId: merchant.id });
  return getMovement(dependencies.database, merchant.accountId, debit.id);
}

/** The one path of every outgoing payment. */
export function sendPayment(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  { type, request, resolvePayment }: OutgoingOperation,
): Promise<Movement> {
  const { idempotencyKey, pin, ...terms } = request;
  return runIdempotently(dependencies, {
    merchantId: merchant.id,
    idempotencyKey,
    requestIdentity: { type, terms },
    loadResult: movementId => getMovement(dependencies.database, merchant.accountId, movementId),
    createResult: async claim => {
      requireActiveMerchant(merchant);
      await verifyPin(dependencies, merchant, pin);
      return executePayment(dependencies, merchant, {
        type,
        claim,
        payment: await resolvePayment(),
      });
    },
  });
}
