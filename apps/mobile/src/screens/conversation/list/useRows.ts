import { useLayoutEffect, useMemo, useRef } from 'react';
import { useSignedInUser } from '../../../hooks/useSignedInUser';
import { useLocale } from '../../../i18n';
import { useConversation } from '../useConversation';
import { useIsOffline } from '../useIsOffline';
import { reuseRows } from './build-rows';
import type { Row, RowSource } from './rows';

export function useRowSource(
  conversationId: string,
  view: Pick<RowSource, 'messages' | 'hasOlder' | 'unreadAfter' | 'showsOriginals'>,
): RowSource {
  const { messages, hasOlder, unreadAfter, showsOriginals } = view;
  const userId = useSignedInUser().id;
  const locale = useLocale();
  const isOffline = useIsOffline();
  const seenByVisitorSeq = useConversation(conversationId, (all) => all.seenByVisitorSeq) ?? 0;
  return useMemo(
    () => ({
      messages,
      hasOlder,
      unreadAfter,
      seenByVisitorSeq,
      userId,
      locale,
      showsOriginals,
      isOffline,
    }),
    [messages, hasOlder, unreadAfter, seenByVisitorSeq, userId, locale, showsOriginals, isOffline],
  );
}

/** Each row keeps its identity for as long as it is unchanged. */
export function useSteadyRows(built: readonly Row[]): readonly Row[] {
  const drawn = useRef<readonly Row[]>([]);
  const rows = useMemo(() => reuseRows(drawn.current, built), [built]);
  useLayoutEffect(() => {
    drawn.current = rows;
  }, [rows]);
  return rows;
}
