import type { SiteCounts } from '@live-chat/protocol';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useTeamClient } from './useTeamClient';

type FilterCounts = Omit<SiteCounts, 'siteId'>;

function total(sites: readonly SiteCounts[]): FilterCounts {
  return {
    unread: sites.reduce((sum, site) => sum + site.unread, 0),
    needsHuman: sites.reduce((sum, site) => sum + site.needsHuman, 0),
  };
}

/** The server's counts for one site, or for all: they include rows that are not loaded. */
export function useFilterCounts(siteId?: string): FilterCounts {
  return useStore(
    useTeamClient().counts.store,
    useShallow(({ items }) => total(items.filter((site) => !siteId || site.siteId === siteId))),
  );
}
