import type { Site } from '@live-chat/protocol';
import { useStore } from 'zustand';
import { useTeamClient } from '../../../hooks/useTeamClient';
import { useConversation } from '../useConversation';

export function useConversationSite(conversationId: string): Site | undefined {
  const siteId = useConversation(conversationId, (conversation) => conversation.siteId);
  return useStore(useTeamClient().sites.store, ({ items }) =>
    items.find(({ id }) => id === siteId),
  );
}
