import { apiClient } from './client';
import type { NotificationPage, NotificationRange, NotificationUpdate } from './schema.generated';

export async function listNotifications(cursor: string | undefined): Promise<NotificationPage> {
  return (await apiClient.get('/notifications', { params: { cursor } })).data;
}

/** A long poll. With `after` null, it answers at once with the current position and no items. */
export async function waitForNotifications(
  after: number | null,
  signal: AbortSignal,
): Promise<NotificationUpdate> {
  return (await apiClient.get('/notifications/updates', { params: { after }, signal })).data;
}

export async function markNotificationsRead(range: NotificationRange): Promise<void> {
  await apiClient.post('/notifications/read', range);
}
