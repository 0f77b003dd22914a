import type { ApiKey, Channel, ChannelEntry } from '@live-chat/protocol';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  channelEntriesKey,
  fetchApiKeys,
  fetchChannelEntries,
  fetchChannels,
} from '../api/developer';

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

/** A write that counts as done once its list shows it. */
export function useDeveloperWrite<Result, Input = void>(
  list: 'api-keys' | 'channels',
  write: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSuccess: () => queries.invalidateQueries({ queryKey: [list] }),
    // A new key's secret must not outlast the screen that shows it.
    gcTime: 0,
  });
}
