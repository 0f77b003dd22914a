import { ApiError, LIMITS, type CatalogSource, type FileImport } from '@live-chat/protocol';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { fetchSources, importProductFile } from '../api/sources';
import { useListWrite } from './useListWrite';

const POLL_MS = 1500;
const SOURCES = 'sources';

export function isBeingRead({ status }: CatalogSource): boolean {
  return status === 'pending' || status === 'syncing';
}

/** Follows a sync until it ends. */
export function useSources(siteId: string): UseQueryResult<CatalogSource[]> {
  return useQuery({
    queryKey: [SOURCES, siteId],
    queryFn: () => fetchSources(siteId),
    refetchInterval: ({ state }) => (state.data?.some(isBeingRead) ? POLL_MS : false),
  });
}

export function useSourceWrite<Input, Result>(
  write: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useListWrite([SOURCES], write);
}

/** Has the user pick a product file, and sends it. Gives null if they picked none. */
export function useFileImport(siteId: string): UseMutationResult<FileImport | null, Error, void> {
  return useSourceWrite(async () => {
    // No filter by type: phones and browsers disagree on what type a CSV has.
    const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!file) return null;
    if ((file.size ?? 0) > LIMITS.attachmentBytes) throw new ApiError('too_large', file.name);
    return importProductFile(siteId, file);
  });
}
