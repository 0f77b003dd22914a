import type { Stats, Traffic } from '@live-chat/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchStats, fetchTraffic } from '../api/stats';

/** Of one site or, without `siteId`, of all that the user may see. */
export function useStats(days: number, siteId?: string): UseQueryResult<Stats> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const query = { days, siteId, timeZone };
  return useQuery({ queryKey: ['stats', query], queryFn: () => fetchStats(query) });
}

export function useTraffic(days: number, siteId: string): UseQueryResult<Traffic> {
  return useQuery({
    queryKey: ['traffic', siteId, days],
    queryFn: () => fetchTraffic(siteId, days),
  });
}
