import type { ConversationAction } from '@live-chat/protocol';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTeamClient } from '../../../hooks/useTeamClient';

export function useStateAction(
  conversationId: string,
): UseMutationResult<void, Error, ConversationAction> {
  const client = useTeamClient();
  return useMutation({
    mutationFn: (action: ConversationAction) => client.act(conversationId, action),
    // By default a mutation waits for the network, and would change the state long after the tap.
    networkMode: 'always',
  });
}
