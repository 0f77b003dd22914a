import { useFilterCounts } from './useFilterCounts';

/** How many conversations are unread, across all sites. */
export function useUnreadCount(): number {
  return useFilterCounts().unread;
}
