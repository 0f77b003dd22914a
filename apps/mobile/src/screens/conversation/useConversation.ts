import type { Conversation } from '@live-chat/protocol';
import type { ConversationsState } from '@live-chat/sync';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useTeamClient } from '../../hooks/useTeamClient';

/**
 * A part of a conversation, or undefined until it is known. Every message changes the
 * conversation, so a component picks only what it draws.
 */
export function useConversation<Part>(
  conversationId: string,
  pick: (conversation: Conversation) => Part,
): Part | undefined {
  return useStore(
    useTeamClient().conversations.store,
    useShallow((conversations: ConversationsState) => {
      const conversation = conversations.get(conversationId);
      return conversation && pick(conversation);
    }),
  );
}
