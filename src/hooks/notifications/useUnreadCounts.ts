import { useGetUnreadCountsQuery, type UnreadCounts } from '../../generated/api';

const NO_UNREAD: UnreadCounts = { messageCount: 0, notificationCount: 0 };

/** Kept current by the socket's `unread:update`. */
export function useUnreadCounts(): UnreadCounts {
  return useGetUnreadCountsQuery().data ?? NO_UNREAD;
}
