import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Statement } from '../../database/statements';
import type { AccountNotification, NotificationRange } from './schemas';

export const NOTIFICATION_TYPES = [
  'sale_paid',
  'sales_settled',
  'money_received',
  'transfer_failed',
  'transfer_reversed',
  'application_approved',
  'application_rejected',
  'account_blocked',
  'account_unblocked',
  'recovery_requested',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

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

export async function getLastSequenceNumber(
  database: Database,
  accountId: string,
): Promise<number> {
  const { notificationCount } = await database
    .selectFrom('accounts')
    .select('notificationCount')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  return notificationCount;
}

/** Returns the notifications of the inclusive `range`, newest first. */
export function listNotifications(
  database: Database,
  accountId: string,
  range: NotificationRange,
): Promise<AccountNotification[]> {
  return database
    .selectFrom('notifications')
    .select(['sequenceNumber', 'type', 'subjectId', 'amountCents', 'label'])
    .select([
      sql<string>`account_id || '_' || sequence_number`.as('id'),
      sql<boolean>`read_at is not null`.as('isRead'),
      'createdAt as occurredAt',
    ])
    .where('accountId', '=', accountId)
    .where('sequenceNumber', '>=', range.firstSequenceNumber)
    .where('sequenceNumber', '<=', range.lastSequenceNumber)
    .orderBy('sequenceNumber', 'desc')
    .$narrowType<{ type: NotificationType }>()
    .execute();
}

export async function countUnreadNotifications(
  database: Database,
  accountId: string,
): Promise<number> {
  const { unreadCount } = await database
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .where('accountId', '=', accountId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return unreadCount;
}

export async function markNotificationsRead(
  database: Database,
  accountId: string,
  range: NotificationRange,
  readAt: Date,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ readAt })
    .where('accountId', '=', accountId)
    .where('readAt', 'is', null)
    .where('sequenceNumber', '>=', range.firstSequenceNumber)
    .where('sequenceNumber', '<=', range.lastSequenceNumber)
    .execute();
}

/** A session that has seen its account's notifications up to `sequenceNumber`. */
export interface Subscriber {
  accountId: string;
  sessionId: string;
  sequenceNumber: number;
}

/** Returns the indexes in `subscribers` of those that are out of date or have been signed out. */
export async function listOutdatedIndexes(
  database: Database,
  subscribers: Subscriber[],
): Promise<number[]> {
  const { rows } = await sql<{ index: number }>`
    select ordinality - 1 as index
    from unnest(
      ${subscribers.map(subscriber => subscriber.accountId)}::uuid[],
      ${subscribers.map(subscriber => subscriber.sessionId)}::uuid[],
      ${subscribers.map(subscriber => subscriber.sequenceNumber)}::bigint[]
    ) with ordinality as subscribers (account_id, session_id, sequence_number)
      join accounts on accounts.id = account_id
      left join sessions on sessions.id = session_id
    where notification_count <> sequence_number or sessions.id is null`.execute(database);
  return rows.map(row => row.index);
}
