import { enqueueJobs } from '../../database/jobQueue';
import { executeStatement } from '../../database/statements';
import type { Dependencies } from '../../dependencies';
import { maskTaxId } from '../../formats/taxId';
import { getTedSchedule } from '../../formats/tedSchedule';
import { ApiError } from '../../http/ApiError';
import { buildRelease } from '../../ledger/postings';
import type { SessionMerchant } from '../auth/queries';
import { lockMerchant } from '../merchants/queries';
import { buildMovementNotification } from '../movements/notification';
import { lockMovement } from '../movements/queries';
import type { Movement } from '../movements/schemas';
import { getMovement } from '../movements/service';
import { sendPayment } from '../outgoing/service';
import { findBank } from './banks';
import { listDueTeds, setScheduledTime, type ScheduledTed } from './queries';
import type { TedRequest } from './schemas';

export function sendTed(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  request: TedRequest,
): Promise<Movement> {
  const { idempotencyKey, pin, amountCents, description, ...bankAccount } = request;
  return sendPayment(dependencies, merchant, {
    type: 'ted_out',
    request,
    resolvePayment: async () => ({
      amountCents,
      description,
      scheduledFor: getTedSchedule(dependencies.clock.now()).scheduledFor,
      payee: {
        counterpartyName: bankAccount.holderName,
        counterpartyDoc: maskTaxId(bankAccount.holderTaxId),
        counterpartyBank: findBank(bankAccount.bankCode)?.name ?? null,
        destination: { kind: 'ted', ...bankAccount },
      },
    }),
  });
}

/** Competes with `dispatchTed` for the movement's lock, so a TED is either canceled or sent. */
export async function cancelTed(
  { database }: Dependencies,
  { accountId }: SessionMerchant,
  movementId: string,
): Promise<Movement> {
  await database.transaction().execute(async transaction => {
    const movement = await lockMovement(transaction, movementId);
    if (movement?.accountId !== accountId) {
      throw new ApiError('not_found', `movement ${movementId} was not found`);
    }
    if (movement.status === 'canceled') {
      return;
    }
    if (!movement.scheduledFor) {
      throw new ApiError('ted_not_cancelable', `movement ${movementId} is not a scheduled TED`);
    }
    await executeStatement(transaction, buildRelease(movement, 'canceled', null));
  });
  return getMovement(database, accountId, movementId);
}

/**
 * Turns a due TED into a pending payout, or moves it to the next window if this one has closed.
 * The TED of a merchant who is no longer active fails.
 */
async function dispatchTed({ database, clock }: Dependencies, ted: ScheduledTed): Promise<void> {
  await database.transaction().execute(async transaction => {
    const merchant = await lockMerchant(transaction, ted.merchantId);
    const movement = await lockMovement(transaction, ted.movementId);
    const now = clock.now();
    if (!movement?.scheduledFor) {
      return;
    }
    if (merchant.status === 'active') {
      await setScheduledTime(transaction, movement.id, getTedSchedule(now).scheduledFor);
      return;
    }
    await executeStatement(transaction, buildRelease(movement, 'failed', 'merchant_not_active'));
    await executeStatement(
      transaction,
      buildMovementNotification(movement, 'transfer_failed', now),
    );
  });
}

export async function dispatchDueTeds(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  for (const ted of await listDueTeds(database, clock.now())) {
    await dispatchTed(dependencies, ted);
    await enqueueJobs(database, 'resolvePayout', [ted.movementId]);
  }
}
