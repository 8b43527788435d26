import { hash } from 'node:crypto';
import type { MerchantStatus } from '../../database/schema.generated';
import { executeStatement } from '../../database/statements';
import type { Dependencies } from '../../dependencies';
import { getAccount } from '../accounts/queries';
import { listDocuments, type DocumentRow } from '../documents/queries';
import { lockMerchant, updateMerchant, type MerchantRow } from '../merchants/queries';
import { buildNotificationInsert } from '../notifications/queries';
import { approveRecovery, rejectRecovery } from '../recovery/reviewService';
import { insertAuditEntry } from './auditQueries';
import {
  reasonSchema,
  type MerchantDecision,
  type MerchantDecisionForm,
  type RecoveryDecision,
} from './schemas';

export type DecisionOutcome = 'saved' | 'invalidReason' | 'staleVersion';

interface Transition {
  fromStatus: MerchantStatus;
  toStatus: MerchantStatus;
  needsReason: boolean;
}

const TRANSITIONS: Record<MerchantDecision, Transition> = {
  application_approved: { fromStatus: 'pending_review', toStatus: 'active', needsReason: false },
  application_rejected: { fromStatus: 'pending_review', toStatus: 'rejected', needsReason: true },
  account_blocked: { fromStatus: 'active', toStatus: 'blocked', needsReason: true },
  account_unblocked: { fromStatus: 'blocked', toStatus: 'active', needsReason: false },
};

export function listAvailableDecisions(
  status: MerchantStatus,
): { decision: string; needsReason: boolean }[] {
  return Object.entries(TRANSITIONS)
    .filter(([, { fromStatus }]) => fromStatus === status)
    .map(([decision, { needsReason }]) => ({ decision, needsReason }));
}

/** Changes with the merchant's data, status or photos. A replaced photo has a new ID. */
export function getApplicationVersion(merchant: MerchantRow, documents: DocumentRow[]): string {
  return hash('sha256', JSON.stringify([merchant, documents.map(document => document.id)]));
}

/** Saves the status, the audit entry and the notification together, or none of them. */
export function saveMerchantDecision(
  { database, clock }: Dependencies,
  { reviewerId, merchantId }: { reviewerId: string; merchantId: string },
  form: MerchantDecisionForm,
): Promise<DecisionOutcome> {
  const { fromStatus, toStatus, needsReason } = TRANSITIONS[form.decision];
  const reason = needsReason ? reasonSchema.safeParse(form.reason).data : null;
  return database.transaction().execute(async transaction => {
    const merchant = await lockMerchant(transaction, merchantId);
    const version = getApplicationVersion(merchant, await listDocuments(transaction, merchantId));
    if (version !== form.version || merchant.status !== fromStatus) {
      return 'staleVersion';
    }
    if (reason === undefined) {
      return 'invalidReason';
    }
    const now = clock.now();
    const rejectReason = toStatus === 'rejected' ? reason : null;
    await updateMerchant(transaction, merchantId, { status: toStatus, rejectReason });
    await insertAuditEntry(transaction, {
      reviewerId,
      merchantId,
      action: form.decision,
      reason,
      occurredAt: now,
    });
    const account = await getAccount(transaction, merchantId);
    await executeStatement(
      transaction,
      buildNotificationInsert({ accountId: account.id, type: form.decision, createdAt: now }),
    );
    return 'saved';
  });
}

/** Throws `recovery_not_pending` for a request that was decided, canceled or has expired. */
export async function saveRecoveryDecision(
  { database, clock }: Dependencies,
  { reviewerId, recoveryId }: { reviewerId: string; recoveryId: string },
  decision: RecoveryDecision,
): Promise<void> {
  const decideRecovery = decision === 'recovery_approved' ? approveRecovery : rejectRecovery;
  await database.transaction().execute(async transaction => {
    const occurredAt = clock.now();
    const { merchantId } = await decideRecovery(transaction, recoveryId, occurredAt);
    await insertAuditEntry(transaction, { reviewerId, merchantId, action: decision, occurredAt });
  });
}
