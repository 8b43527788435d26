import { hash } from 'node:crypto';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Accounts, MerchantStatus } from '../../database/schema.generated';
import { executeStatement } from '../../database/statements';
import type { Dependencies } from '../../dependencies';
import { buildUnclaimedReturn } from '../../ledger/postings';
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
  balance_returned: { fromStatus: 'deleted', toStatus: 'deleted', needsReason: true },
};

/** What a reviewer sees, and so decides on. */
interface ReviewSubject {
  merchant: MerchantRow;
  documents: DocumentRow[];
  account: Selectable<Accounts>;
}

export async function loadReviewSubject(
  database: Database,
  merchant: MerchantRow,
): Promise<ReviewSubject> {
  return {
    merchant,
    documents: await listDocuments(database, merchant.id),
    account: await getAccount(database, merchant.id),
  };
}

export function listAvailableDecisions({
  merchant,
  account,
}: ReviewSubject): { decision: string; needsReason: boolean }[] {
  return Object.entries(TRANSITIONS)
    .filter(([, { fromStatus }]) => fromStatus === merchant.status)
    .filter(([decision]) => decision !== 'balance_returned' || account.unclaimedCents > 0)
    .map(([decision, { needsReason }]) => ({ decision, needsReason }));
}

/**
 * Changes with the merchant's data, status or photos, and with each posting to a closed account.
 * A replaced photo has a new ID.
 */
export function getSubjectVersion({ merchant, documents, account }: ReviewSubject): string {
  const documentIds = documents.map(document => document.id);
  return hash('sha256', JSON.stringify([merchant, documentIds, account.closedAt ? account : null]));
}

/** Saves the status, the audit entry and the notification or posting together, or none of them. */
export function saveMerchantDecision(
  { database, clock }: Dependencies,
  { reviewerId, merchantId }: { reviewerId: string; merchantId: string },
  form: MerchantDecisionForm,
): Promise<DecisionOutcome> {
  const { decision } = form;
  const { toStatus, needsReason } = TRANSITIONS[decision];
  const reason = needsReason ? reasonSchema.safeParse(form.reason).data : null;
  return database.transaction().execute(async transaction => {
    const subject = await loadReviewSubject(
      transaction,
      await lockMerchant(transaction, merchantId),
    );
    const isAvailable = listAvailableDecisions(subject).some(
      option => option.decision === decision,
    );
    if (getSubjectVersion(subject) !== form.version || !isAvailable) {
      return 'staleVersion';
    }
    if (reason === undefined) {
      return 'invalidReason';
    }
    const now = clock.now();
    const { id: accountId, unclaimedCents } = subject.account;
    const auditEntry = { reviewerId, merchantId, action: decision, reason, occurredAt: now };
    if (decision === 'balance_returned') {
      await insertAuditEntry(transaction, { ...auditEntry, amountCents: unclaimedCents });
      await executeStatement(transaction, buildUnclaimedReturn(accountId, unclaimedCents, now));
      return 'saved';
    }
    const rejectReason = toStatus === 'rejected' ? reason : null;
    await updateMerchant(transaction, merchantId, { status: toStatus, rejectReason });
    await insertAuditEntry(transaction, auditEntry);
    await executeStatement(
      transaction,
      buildNotificationInsert({ accountId, type: decision, createdAt: now }),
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
