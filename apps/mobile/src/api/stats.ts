import type { Stats, StatsQuery, Traffic } from '@live-chat/protocol';
import { http } from './http';

export async function fetchStats(params: StatsQuery): Promise<Stats> {
  return (await http.get<Stats>('/stats', { params })).data;
}

export async function fetchTraffic(siteId: string, days: number): Promise<Traffic> {
  return (await http.get<Traffic>(`/sites/${siteId}/traffic`, { params: { days } })).data;
}
