import type { Statement } from '../../database/statements';

export type NotificationType =
  | 'sale_paid'
  | 'sales_settled'
  | 'money_received'
  | 'transfer_failed'
  | 'transfer_reversed'
  | 'application_approved'
  | 'application_rejected'
  | 'account_blocked'
  | 'account_unblocked'
  | 'recovery_requested';

interface NewNotification {
  accountId: string;
  type: NotificationType;
  /** The ID of the sale, settlement or movement that `type` implies. */
  subjectId?: string;
  amountCents?: number;
  /** The counterparty's name or the sale's description. */
  label?: string | null;
  createdAt: Date;
}

/**
 * Numbers the notification under the account's row lock. Numbers therefore commit in order, and a
 * reader that resumes from the last one it saw skips none.
 */
export function buildNotificationInsert(notification: NewNotification): Statement {
  const { accountId, type, subjectId, amountCents, label, createdAt } = notification;
  return {
    name: 'insertNotification',
    text: `
      with account as (
        update accounts set notification_count = notification_count + 1 where id = $1
        returning notification_count
      )
      insert into notifications (
        account_id, sequence_number, type, subject_id, amount_cents, label, created_at)
      values ($1, (select notification_count from account), $2, $3, $4, $5, $6)`,
    values: [accountId, type, subjectId, amountCents, label, createdAt],
  };
}
