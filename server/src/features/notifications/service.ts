import type { Database } from '../../database/connection';
import { countUnreadNotifications, getLastSequenceNumber, listNotifications } from './queries';
import type { NotificationPage, NotificationQuery, NotificationUpdate } from './schemas';

const MAX_UPDATE_SIZE = 100;

/** `cursor` is the sequence number of the page's first item. */
export async function getNotificationPage(
  database: Database,
  accountId: string,
  { cursor, limit }: NotificationQuery,
): Promise<NotificationPage> {
  const lastSequenceNumber = cursor ?? (await getLastSequenceNumber(database, accountId));
  const remainingCount = lastSequenceNumber - limit;
  const range = { firstSequenceNumber: remainingCount + 1, lastSequenceNumber };
  return {
    items: await listNotifications(database, accountId, range),
    nextCursor: remainingCount > 0 ? String(remainingCount) : null,
    unreadCount: await countUnreadNotifications(database, accountId),
  };
}

/** Without `after`, the update is empty and only gives the current position. */
export async function getNotificationUpdate(
  database: Database,
  accountId: string,
  after: number | undefined,
): Promise<NotificationUpdate> {
  const lastSequenceNumber = await getLastSequenceNumber(database, accountId);
  if (after === undefined || after >= lastSequenceNumber) {
    return { items: [], newCount: 0, lastSequenceNumber };
  }
  const firstSequenceNumber = Math.max(after, lastSequenceNumber - MAX_UPDATE_SIZE) + 1;
  return {
    items: await listNotifications(database, accountId, {
      firstSequenceNumber,
      lastSequenceNumber,
    }),
    newCount: lastSequenceNumber - after,
    lastSequenceNumber,
  };
}
