import type { DatabaseTransaction } from '../../database/connection';
import { createId } from '../../database/ids';
import { enqueueJobs } from '../../database/jobQueue';
import type { Dependencies } from '../../dependencies';
import { ApiError, createFieldError, requireFound } from '../../http/ApiError';
import { consumeAttempt, type RateLimit } from '../../http/rateLimit';
import { createPairing, voidPairing } from '../../processor/machines';
import { callWithRecovery } from '../../processor/recovery';
import type { SessionMerchant } from '../auth/queries';
import { cancelCharge } from '../charges/lifecycleService';
import { findPendingMachineSaleId } from '../charges/queries';
import { requireActiveMerchant } from '../merchants/service';
import {
  claimRemovableMachineIds,
  findPairedCardMachine,
  insertCardMachine,
  markCardMachinePaired,
  setCardMachineStatus,
  type CardMachineKey,
} from './queries';
import type { CardMachine, PairCardMachineRequest } from './schemas';

const PAIRING_LIMIT: RateLimit = {
  name: 'cardMachinePairing',
  maxAttempts: 10,
  windowSeconds: 900,
};
const PAIRING_TIMEOUT_MS = 2 * 60_000;

export async function unpairCardMachine(
  { database, processor }: Dependencies,
  cardMachineId: string,
): Promise<void> {
  await voidPairing(processor, cardMachineId);
  await setCardMachineStatus(database, cardMachineId, 'removed');
}

/** A pairing with an unknown outcome is undone, so that the machine shows a code again. */
export async function pairCardMachine(
  { pool, database, processor, clock }: Dependencies,
  merchant: Pick<SessionMerchant, 'id' | 'status'>,
  { pairingCode, name }: PairCardMachineRequest,
): Promise<CardMachine> {
  requireActiveMerchant(merchant);
  await consumeAttempt(pool, PAIRING_LIMIT, merchant.id);
  const id = createId();
  await insertCardMachine(database, { id, merchantId: merchant.id, name, createdAt: clock.now() });
  const request = { reference: id, merchantId: merchant.id, pairingCode };
  const details = await createPairing(processor, request).catch(async (error: unknown) => {
    await enqueueJobs(database, 'unpairCardMachine', [id]);
    throw error;
  });
  if (!details) {
    await setCardMachineStatus(database, id, 'removed');
    throw createFieldError('pairingCode', 'invalid_pairing_code');
  }
  return markCardMachinePaired(database, id, details);
}

/** Also cancels the sale that is waiting on the machine. */
export async function removeCardMachine(
  dependencies: Dependencies,
  key: CardMachineKey,
): Promise<void> {
  const { database } = dependencies;
  const { id } = requireFound(await findPairedCardMachine(database, key), 'the card machine');
  await setCardMachineStatus(database, id, 'removing');
  const pendingSaleId = await findPendingMachineSaleId(database, id);
  if (pendingSaleId) {
    await cancelCharge(dependencies, key.merchantId, pendingSaleId);
  }
  await callWithRecovery(dependencies, { name: 'unpairCardMachine', subjectId: id }, () =>
    unpairCardMachine(dependencies, id),
  );
}

/** Call it under the merchant's lock, so that a machine never has two pending sales. */
export async function requireIdleCardMachine(
  transaction: DatabaseTransaction,
  key: CardMachineKey,
): Promise<void> {
  const { cardMachineId } = key;
  if (!(await findPairedCardMachine(transaction, key))) {
    throw new ApiError('card_machine_not_found', `card machine ${cardMachineId} is not paired`);
  }
  if (await findPendingMachineSaleId(transaction, cardMachineId)) {
    throw new ApiError('card_machine_busy', `card machine ${cardMachineId} has a pending sale`);
  }
}

export async function enqueueCardMachineRemovals({ database, clock }: Dependencies): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - PAIRING_TIMEOUT_MS);
  await enqueueJobs(
    database,
    'unpairCardMachine',
    await claimRemovableMachineIds(database, cutoff),
  );
}
