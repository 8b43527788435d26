import { enqueueJobs } from '../../database/jobQueue';
import type { Dependencies } from '../../dependencies';
import {
  authorizeCard,
  findAuthorization,
  voidAuthorization,
  type AuthorizationResult,
  type CardData,
} from '../../processor/cards';
import { callWithRecovery } from '../../processor/recovery';
import { recordPayment } from '../sales/paymentService';
import { lockSale, updateSale, type SaleRow } from '../sales/queries';
import {
  findPendingAuthorization,
  listPendingAuthorizationIds,
  saveAuthorizationResult,
  type AuthorizationRow,
} from './queries';

const VOID_AFTER_MS = 2 * 60_000;

async function applyAuthorizationResult(
  { database, clock }: Dependencies,
  authorization: Pick<AuthorizationRow, 'id' | 'saleId'>,
  result: AuthorizationResult,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const sale = await lockSale(transaction, authorization.saleId);
    if (!(await saveAuthorizationResult(transaction, authorization.id, result))) {
      return;
    }
    if (result.status === 'approved') {
      const { status, paymentId, ...card } = result;
      await recordPayment(transaction, sale, {
        ...card,
        processorRef: paymentId,
        paidAt: clock.now(),
      });
    } else if (sale.method !== 'link') {
      // A link stays open after a decline, so that the buyer can try another card.
      await updateSale(transaction, sale, result);
    }
  });
}

/** Sends a committed, pending authorization to the processor and records the result. */
export async function submitAuthorization(
  dependencies: Dependencies,
  { authorizationId, sale, card }: { authorizationId: string; sale: SaleRow; card: CardData },
): Promise<void> {
  const recoveryJob = { name: 'resolveAuthorization', subjectId: authorizationId } as const;
  await callWithRecovery(dependencies, recoveryJob, async () => {
    const result = await authorizeCard(dependencies.processor, {
      reference: authorizationId,
      merchantId: sale.merchantId,
      amountCents: sale.buyerTotalCents,
      installments: sale.installments,
      cardFunding: sale.cardFunding,
      card,
    });
    await applyAuthorizationResult(dependencies, { id: authorizationId, saleId: sale.id }, result);
  });
}

/** The card is not stored, so a request that never reached the processor is voided, not resent. */
export async function resolveAuthorization(
  dependencies: Dependencies,
  authorizationId: string,
): Promise<void> {
  const { database, processor, clock } = dependencies;
  const authorization = await findPendingAuthorization(database, authorizationId);
  if (!authorization) {
    return;
  }
  const ageMs = clock.now().getTime() - authorization.createdAt.getTime();
  const result =
    ageMs < VOID_AFTER_MS
      ? await findAuthorization(processor, authorizationId)
      : await voidAuthorization(processor, authorizationId);
  if (result) {
    await applyAuthorizationResult(dependencies, authorization, result);
  }
}

export async function enqueuePendingAuthorizations({ database }: Dependencies): Promise<void> {
  await enqueueJobs(database, 'resolveAuthorization', await listPendingAuthorizationIds(database));
}
