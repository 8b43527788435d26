import type { DatabaseTransaction } from '../../database/connection';
import { executeStatement } from '../../database/statements';
import type { Dependencies } from '../../dependencies';
import { buildMovement } from '../../ledger/movement';
import { buildPosting } from '../../ledger/postings';
import type { IncomingPix } from '../../processor/pixPayments';
import { lockMerchant } from '../merchants/queries';
import { buildMovementNotification } from '../movements/notification';
import { describeExternalHolder } from '../outgoing/payee';
import { findKeyHolder } from '../pixKeys/queries';
import { schedulePaymentReturn } from '../refunds/returnService';
import { submitRefund } from '../refunds/submissionService';
import { claimIncomingPix } from './queries';

async function creditPix(
  transaction: DatabaseTransaction,
  pix: IncomingPix,
  { accountId, now }: { accountId: string; now: Date },
): Promise<void> {
  const credit = buildMovement({
    ...describeExternalHolder(pix.payer),
    accountId,
    type: 'pix_in',
    amountCents: pix.amountCents,
    description: pix.description || null,
    endToEndId: pix.endToEndId,
    destination: { kind: 'pix', pixKey: pix.pixKey, txid: pix.txid ?? undefined },
    createdAt: now,
  });
  await executeStatement(transaction, buildPosting(credit, 'clearing'));
  await executeStatement(transaction, buildMovementNotification(credit, 'money_received', now));
}

/** Returns the ID of the scheduled return, or null when the Pix was credited or is a repeat. */
async function creditOrScheduleReturn(
  transaction: DatabaseTransaction,
  pix: IncomingPix,
  now: Date,
): Promise<string | null> {
  if (!(await claimIncomingPix(transaction, pix.endToEndId))) {
    return null;
  }
  const holder = await findKeyHolder(transaction, pix.pixKey);
  // The lock keeps the account from being deleted between this check and the credit.
  if (holder && (await lockMerchant(transaction, holder.merchantId)).status !== 'deleted') {
    await creditPix(transaction, pix, { accountId: holder.accountId, now });
    return null;
  }
  return schedulePaymentReturn(
    transaction,
    {
      paymentId: pix.endToEndId,
      merchantId: holder?.merchantId ?? null,
      amountCents: pix.amountCents,
      reason: holder ? 'account_closed' : 'unknown_recipient',
    },
    now,
  );
}

/** Credits a Pix from another bank once. One to a deleted key or account goes back to its payer. */
export async function receivePix(dependencies: Dependencies, pix: IncomingPix): Promise<void> {
  const refundId = await dependencies.database
    .transaction()
    .execute(transaction => creditOrScheduleReturn(transaction, pix, dependencies.clock.now()));
  if (refundId) {
    await submitRefund(dependencies, refundId);
  }
}
