import type { ApiKey, Channel, ChannelEntry } from '@live-chat/protocol';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  channelEntriesKey,
  fetchApiKeys,
  fetchChannelEntries,
  fetchChannels,
} from '../api/developer';
import { useListWrite } from './useListWrite';

export function useApiKeys(): UseQueryResult<ApiKey[]> {
  return useQuery({ queryKey: ['api-keys'], queryFn: fetchApiKeys });
}

export function useChannels(): UseQueryResult<Channel[]> {
  return useQuery({ queryKey: ['channels'], queryFn: fetchChannels });
}

export function useChannelEntries(channelId: string): UseQueryResult<ChannelEntry[]> {
  return useQuery({
    queryKey: channelEntriesKey(channelId),
    queryFn: () => fetchChannelEntries(channelId),
  });
}

export function useDeveloperWrite<Result, Input = void>(
  list: 'api-keys' | 'channels',
  write: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useListWrite([list], write);
}
