import { enqueueJobs } from '../../database/jobQueue';
import { executeStatement, type Statement } from '../../database/statements';
import type { Dependencies } from '../../dependencies';
import { getTedSchedule } from '../../formats/tedSchedule';
import type { MovementRow } from '../../ledger/movement';
import { buildCompletion, buildRelease, buildReversal } from '../../ledger/postings';
import {
  createPayout,
  findPayout,
  type PayoutRequest,
  type PayoutResult,
} from '../../processor/payouts';
import { callWithRecovery } from '../../processor/recovery';
import { getMerchant } from '../merchants/queries';
import { buildMovementNotification } from '../movements/notification';
import { lockMovement } from '../movements/queries';
import { findPendingPayout, listPendingPayoutIds, type Payout } from './queries';

/** Returns the statements that take `movement` to `result`; none for a repeated or stale result. */
function buildTransition(movement: MovementRow, result: PayoutResult, now: Date): Statement[] {
  const isPending = movement.status === 'pending';
  if (result.status === 'completed' && isPending) {
    return [buildCompletion(movement, now)];
  }
  if (result.status === 'failed' && isPending) {
    return [
      buildRelease(movement, 'failed', result.failureReason),
      buildMovementNotification(movement, 'transfer_failed', now),
    ];
  }
  if (result.status === 'reversed' && (isPending || movement.status === 'completed')) {
    return [
      // A reversal can arrive ahead of the completion that it implies.
      ...(isPending ? [buildCompletion(movement, now)] : []),
      ...buildReversal(movement, result.failureReason, now),
      buildMovementNotification(movement, 'transfer_reversed', now),
    ];
  }
  return [];
}

/** Only a movement that was sent to another bank has a result at the processor. */
function isPayout(movement: MovementRow): boolean {
  const { amountCents, destination, counterpartyAccountId, scheduledFor } = movement;
  return amountCents < 0 && destination !== null && !counterpartyAccountId && !scheduledFor;
}

/** Records a result from a response, a status lookup or a webhook. */
export async function applyPayoutResult(
  { database, clock }: Dependencies,
  result: PayoutResult,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const movement = await lockMovement(transaction, result.reference);
    if (!movement || !isPayout(movement)) {
      return;
    }
    for (const statement of buildTransition(movement, result, clock.now())) {
      await executeStatement(transaction, statement);
    }
  });
}

function buildPayoutRequest(payout: Payout): PayoutRequest {
  const { id, merchantId, amountCents, description, endToEndId, destination } = payout;
  return {
    reference: id,
    merchantId,
    amountCents: -amountCents,
    description,
    endToEndId,
    destination,
  };
}

async function sendPayout(dependencies: Dependencies, payout: Payout): Promise<void> {
  const result = await createPayout(dependencies.processor, buildPayoutRequest(payout));
  await applyPayoutResult(dependencies, result);
}

/** Sends a payout whose amount is already held, and records the result. */
export async function submitPayout(dependencies: Dependencies, payout: Payout): Promise<void> {
  await callWithRecovery(dependencies, { name: 'resolvePayout', subjectId: payout.id }, () =>
    sendPayout(dependencies, payout),
  );
}

async function canSendPayout({ database, clock }: Dependencies, payout: Payout): Promise<boolean> {
  const { status } = await getMerchant(database, payout.merchantId);
  const isWindowOpen = payout.type !== 'ted_out' || getTedSchedule(clock.now()).immediate;
  return status === 'active' && isWindowOpen;
}

/**
 * Asks for the result of a pending payout, and sends it if the processor never got it. One that may
 * not be sent now stays held instead of failing, because an earlier request can still arrive.
 */
export async function resolvePayout(dependencies: Dependencies, movementId: string): Promise<void> {
  const { database, processor } = dependencies;
  const payout = await findPendingPayout(database, movementId);
  if (!payout) {
    return;
  }
  const knownResult = await findPayout(processor, movementId);
  if (knownResult) {
    await applyPayoutResult(dependencies, knownResult);
  } else if (await canSendPayout(dependencies, payout)) {
    await sendPayout(dependencies, payout);
  }
}

export async function enqueuePendingPayouts({ database }: Dependencies): Promise<void> {
  await enqueueJobs(database, 'resolvePayout', await listPendingPayoutIds(database));
}
