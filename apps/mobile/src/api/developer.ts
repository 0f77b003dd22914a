import type {
  ApiKey,
  Channel,
  ChannelEntry,
  ChannelSettings,
  CreatedApiKey,
  NewApiKey,
} from '@live-chat/protocol';
import { http } from './http';
import { fetchList } from './lists';
import { queryClient } from './query-client';

export const fetchApiKeys = (): Promise<ApiKey[]> => fetchList('/api-keys');

export async function createApiKey(key: NewApiKey): Promise<CreatedApiKey> {
  return (await http.post<CreatedApiKey>('/api-keys', key)).data;
}

export async function revokeApiKey(id: string): Promise<void> {
  await http.delete(`/api-keys/${id}`);
}

export const fetchChannels = (): Promise<Channel[]> => fetchList('/channels');

/** With no id, a new one. */
export async function saveChannel(settings: ChannelSettings, id?: string): Promise<void> {
  await (id ? http.patch(`/channels/${id}`, settings) : http.post('/channels', settings));
}

export async function testChannel(id: string): Promise<void> {
  await http.post(`/channels/${id}/test`, {});
}

export async function deleteChannel(id: string): Promise<void> {
  await http.delete(`/channels/${id}`);
}

export const channelEntriesKey = (channelId: string): string[] => ['channel-entries', channelId];

export const fetchChannelEntries = (channelId: string): Promise<ChannelEntry[]> =>
  fetchList(`/channels/${channelId}/entries`);

export function refreshChannelEntries({ channelId }: { channelId: string }): void {
  void queryClient.invalidateQueries({ queryKey: channelEntriesKey(channelId) });
}
