// The seed runs before the simulator answers, so it writes past payments straight to the ledger.
import { executeAtomically } from '../../src/database/statements';
import type { Dependencies } from '../../src/dependencies';
import { getAccount } from '../../src/features/accounts/queries';
import { getMerchant } from '../../src/features/merchants/queries';
import { describeAccountHolder, type Payee } from '../../src/features/outgoing/payee';
import { buildInternalTransfer } from '../../src/features/outgoing/service';
import { searchActiveHolders } from '../../src/features/p2p/queries';
import { receivePix } from '../../src/features/pixReceive/service';
import { createEndToEndId } from '../../src/formats/endToEndId';
import { buildMovement } from '../../src/ledger/movement';
import { buildCompletion, buildHold, buildRelease, buildReversal } from '../../src/ledger/postings';
import { createIncomingPix } from '../processor-simulator/incomingPix';
import { createSampleMerchant } from './sampleMerchant';

export interface PastPayout {
  type: 'pix_out' | 'ted_out' | 'bill';
  payee: Payee;
  amountCents: number;
  description?: string;
  outcome?: 'completed' | 'failed' | 'reversed';
}

const NEIGHBOR_SHOP = {
  legalName: 'Lívia Monteiro',
  tradeName: 'Bordados da Lívia',
  email: 'livia.monteiro@example.com',
  phone: '+5548991230003',
  balanceCents: 300_000,
};

export async function savePayout(
  { pool, database, clock, institutionCode }: Dependencies,
  merchantId: string,
  { type, payee, amountCents, description, outcome = 'completed' }: PastPayout,
): Promise<void> {
  const now = clock.now();
  const movement = buildMovement({
    ...payee,
    accountId: (await getAccount(database, merchantId)).id,
    type,
    status: 'pending',
    amountCents: -amountCents,
    description: description ?? null,
    endToEndId: type === 'pix_out' ? createEndToEndId(institutionCode, now) : null,
    createdAt: now,
  });
  const statementsByOutcome = {
    completed: [buildCompletion(movement, now)],
    failed: [buildRelease(movement, 'failed', 'rejected_by_bank')],
    reversed: [buildCompletion(movement, now), ...buildReversal(movement, 'holder_mismatch', now)],
  };
  await executeAtomically(pool, [buildHold(movement), ...statementsByOutcome[outcome]]);
}

export async function saveReceivedPix(
  dependencies: Dependencies,
  merchantId: string,
  pix: { payerName: string; amountCents: number; description: string },
): Promise<void> {
  const { email } = await getMerchant(dependencies.database, merchantId);
  const order = { ...pix, pixKeyOrCode: email };
  await receivePix(dependencies, createIncomingPix(order, dependencies.clock.now()));
}

/** Saves a transfer to or from another Tilim shop, which the first transfer creates. */
export async function saveNeighborTransfer(
  dependencies: Dependencies,
  merchantId: string,
  transfer: { direction: 'in' | 'out'; amountCents: number; description: string },
): Promise<void> {
  const { pool, database, clock } = dependencies;
  const [existingNeighbor] = await searchActiveHolders(database, [NEIGHBOR_SHOP.phone]);
  const neighbor = existingNeighbor ?? (await createSampleMerchant(dependencies, NEIGHBOR_SHOP));
  const account = await getAccount(database, merchantId);
  const shop = { ...(await getMerchant(database, merchantId)), accountId: account.id };
  const [sender, recipient] = transfer.direction === 'out' ? [shop, neighbor] : [neighbor, shop];
  const debit = buildMovement({
    ...describeAccountHolder(recipient),
    counterpartyAccountId: recipient.accountId,
    destination: { kind: 'p2p', accountId: recipient.accountId },
    accountId: sender.accountId,
    type: 'p2p_out',
    amountCents: -transfer.amountCents,
    description: transfer.description,
    createdAt: clock.now(),
  });
  await executeAtomically(pool, buildInternalTransfer(sender, debit, recipient.accountId));
}
