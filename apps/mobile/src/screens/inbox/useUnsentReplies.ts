import { isRefusal } from '@live-chat/protocol';
import { useQueries } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { http } from '../../api/http';
import { useTeamClient } from '../../hooks/useTeamClient';

export interface UnsentReply {
  key: string;
  conversationId: string;
  text: string;
  discard: () => void;
}

/** Failed messages and drafts that have no conversation left to be shown in. */
export function useUnsentReplies(): UnsentReply[] {
  const { outbox, drafts } = useTeamClient();
  const failed = useStore(
    outbox.store,
    useShallow(({ entries }) => entries.filter(({ failure }) => failure !== null)),
  );
  // Only the ids: the text of the open conversation's draft changes with every key.
  const draftedIds = useStore(
    drafts.store,
    useShallow((texts) => Object.keys(texts).filter((id) => texts[id]?.trim())),
  );
  const replies: UnsentReply[] = [
    ...failed.map(({ clientId, conversationId, text, file }) => ({
      key: clientId,
      conversationId,
      text: file?.name ?? text,
      discard: () => outbox.remove(clientId),
    })),
    ...draftedIds.map((conversationId) => ({
      key: conversationId,
      conversationId,
      text: drafts.get(conversationId),
      discard: () => drafts.set(conversationId, ''),
    })),
  ];
  const goneIds = useGoneIds(replies.map(({ conversationId }) => conversationId));
  return replies.filter(({ conversationId }) => goneIds.includes(conversationId));
}

/** A conversation that is not loaded may only be further down the list, so the server is asked. */
function useGoneIds(ids: readonly string[]): string[] {
  const client = useTeamClient();
  const siteIds = useStore(
    client.sites.store,
    useShallow(({ items }) => items.map(({ id }) => id)),
  );
  const isOnline = useStore(client.link.store, ({ online }) => online);
  const unknownIds = useStore(
    client.conversations.store,
    useShallow((known) => [...new Set(ids)].filter((id) => !known.has(id))),
  );
  const answers = useQueries({
    queries: unknownIds.map((id) => ({
      queryKey: ['conversation-is-gone', id, siteIds],
      queryFn: () => isGone(id),
      enabled: isOnline,
    })),
  });
  return unknownIds.filter((_id, index) => answers[index]?.data);
}

async function isGone(conversationId: string): Promise<boolean> {
  try {
    await http.get(`/conversations/${conversationId}`);
    return false;
  } catch (error) {
    if (isRefusal(error)) return true;
    throw error;
  }
}
