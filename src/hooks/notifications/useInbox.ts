import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { listNotifications, markNotificationsRead } from '../../services/api/notifications';
import type { NotificationPage, NotificationRange } from '../../services/api/schema.generated';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

const INBOX_QUERY_KEY = ['notifications'];

interface Inbox {
  query: PagedQuery<NotificationPage>;
  unreadCount: number;
  /** From the first notification to the newest one loaded, so that a later one stays unread. */
  knownRange: NotificationRange;
}

export function useInbox(): Inbox {
  const query = usePagedQuery(INBOX_QUERY_KEY, listNotifications);
  const firstPage = query.data?.pages[0];
  return {
    query,
    unreadCount: firstPage?.unreadCount ?? 0,
    knownRange: {
      firstSequenceNumber: 1,
      lastSequenceNumber: firstPage?.items[0]?.sequenceNumber ?? 0,
    },
  };
}

export function useMarkNotificationsRead(): UseMutationResult<void, Error, NotificationRange> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY }),
  });
}
