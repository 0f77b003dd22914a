import type { OutboxState } from '@live-chat/sync';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSignedInUser } from '../../../hooks/useSignedInUser';
import { useTeamClient } from '../../../hooks/useTeamClient';
import { useLocale } from '../../../i18n';
import { useConversation } from '../useConversation';
import { useIsOffline } from '../useIsOffline';
import { buildRows, reuseRows } from './build-rows';
import type { Row, RowSource } from './rows';

export function useRows(
  conversationId: string,
  view: Pick<RowSource, 'messages' | 'hasOlder' | 'unreadAfter' | 'showsOriginals'>,
): readonly Row[] {
  const { messages, hasOlder, unreadAfter, showsOriginals } = view;
  const userId = useSignedInUser().id;
  const locale = useLocale();
  const isOffline = useIsOffline();
  const seenByVisitorSeq = useConversation(conversationId, (all) => all.seenByVisitorSeq) ?? 0;
  const queued = useStore(
    useTeamClient().outbox.store,
    useShallow(({ entries }: OutboxState) =>
      entries.filter((entry) => entry.conversationId === conversationId),
    ),
  );

  const drawn = useRef<readonly Row[]>([]);
  const rows = useMemo(() => {
    const thread = { messages, queued, hasOlder, unreadAfter, seenByVisitorSeq };
    const reader = { userId, locale, showsOriginals, isOffline };
    return reuseRows(drawn.current, buildRows({ ...thread, ...reader }));
  }, [
    messages,
    queued,
    hasOlder,
    unreadAfter,
    seenByVisitorSeq,
    userId,
    locale,
    showsOriginals,
    isOffline,
  ]);
  useLayoutEffect(() => {
    drawn.current = rows;
  }, [rows]);
  return rows;
}
