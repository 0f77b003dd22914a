import type { OutboxEntry, Typist } from '@live-chat/sync';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useTeamClient } from '../../hooks/useTeamClient';
import type { RowActivity } from './row-preview';

function pickTypist(typists: readonly Typist[] = []): Typist | undefined {
  const of = (sender: Typist['sender']): Typist | undefined =>
    typists.find((typist) => typist.sender === sender);
  return of('visitor') ?? of('member');
}

function pickUnsent(entries: readonly OutboxEntry[], id: string): OutboxEntry | undefined {
  const own = entries.filter(({ conversationId }) => conversationId === id);
  return own.find(({ failure }) => failure !== null) ?? own.at(-1);
}

/** Subscribes to one conversation alone, so that a message renders its row and no other. */
export function useRowActivity(id: string, isOpen: boolean): RowActivity | undefined {
  const client = useTeamClient();
  const conversation = useStore(client.conversations.store, (all) => all.get(id));
  const typist = useStore(client.typing.store, (typists) => pickTypist(typists[id]));
  const unsent = useStore(client.outbox.store, ({ entries }) => pickUnsent(entries, id));
  // The open conversation's draft is in the composer, and changes with every key.
  const draft = useStore(client.drafts.store, (drafts) => (isOpen ? undefined : drafts[id]));
  return useMemo(
    () => conversation && { conversation, typist, unsent, draft },
    [conversation, typist, unsent, draft],
  );
}
