import type { Attachment } from '@live-chat/protocol';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTeamClient } from '../hooks/useTeamClient';
import { download } from './download';

export function useDownload({ key, name }: Attachment): UseMutationResult<unknown, Error, void> {
  const { fileLinks } = useTeamClient();
  return useMutation({
    // Offline it fails at once, rather than open a file long after the tap.
    networkMode: 'always',
    mutationFn: async () => download(await fileLinks.get(key), name),
  });
}
