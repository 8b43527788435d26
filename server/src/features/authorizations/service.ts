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
import { receiveSalePayment } from '../sales/paymentService';
import type { SaleRow } from '../sales/queries';
import { declineSale, getSaleRow } from '../sales/service';
import {
  findPendingAuthorization,
  listPendingAuthorizationIds,
  saveAuthorizationResult,
} from './queries';

const VOID_AFTER_MS = 2 * 60_000;

/** Both steps are safe to repeat, and the authorization stays pending until the second. */
async function applyAuthorizationResult(
  dependencies: Dependencies,
  { authorizationId, sale }: { authorizationId: string; sale: SaleRow },
  result: AuthorizationResult,
): Promise<void> {
  const { database, clock } = dependencies;
  if (result.status === 'approved') {
    const { status, ...approval } = result;
    const payment = { ...approval, amountCents: sale.buyerTotalCents, paidAt: clock.now() };
    await receiveSalePayment(dependencies, sale, payment);
  } else {
    await declineSale(database, sale, result);
  }
  await saveAuthorizationResult(database, authorizationId, result);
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
    await applyAuthorizationResult(dependencies, { authorizationId, sale }, result);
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
    const sale = await getSaleRow(database, authorization.saleId);
    await applyAuthorizationResult(dependencies, { authorizationId, sale }, result);
  }
}

export async function enqueuePendingAuthorizations({ database }: Dependencies): Promise<void> {
  await enqueueJobs(database, 'resolveAuthorization', await listPendingAuthorizationIds(database));
}
