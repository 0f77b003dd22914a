import type { Message } from '@live-chat/protocol';
import type { Thread } from '@live-chat/sync';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Dimensions } from 'react-native';
import { useIsOffline } from '../useIsOffline';
import { useThreadState } from './useThreadState';

/** The list is at rest when it has not moved for this long. */
const REST_MS = 150;
const SHORTEST_ROW = 46;
/** The header, the strip and the composer. */
const AROUND_LIST = 190;

export interface History {
  isReady: boolean;
  messages: readonly Message[];
  /** What there is above the first message. `cached` ones join the list in a moment. */
  older: 'none' | 'cached' | 'available' | 'loading' | 'failed' | 'offline';
  loadOlder: () => void;
  noteScroll: () => void;
}

/**
 * Pages older messages in. A page is fetched early and held until the list is at rest, because
 * rows added above a moving list shift the line being read. What is cached above the first
 * screenful is held likewise, so that a long thread opens as fast as a short one.
 */
export function useHistory(thread: Thread, unreadAfter: number | null): History {
  const { messages, hasOlder, status } = useThreadState(thread);
  const isOffline = useIsOffline();
  const [heldBelow, setHeldBelow] = useState(() => startOfScreenful(messages, unreadAfter));
  const [request, setRequest] = useState<'none' | 'made' | 'failed'>('none');
  const lastScrollAt = useRef(-Infinity);

  useEffect(() => setRequest((last) => (last === 'failed' ? 'made' : last)), [isOffline]);

  const noteScroll = useCallback(() => {
    lastScrollAt.current = performance.now();
  }, []);

  const showAtRest = useCallback(function check(): void {
    const wait = lastScrollAt.current + REST_MS - performance.now();
    if (wait > 0) setTimeout(check, wait);
    else setHeldBelow(null);
  }, []);

  useEffect(() => {
    noteScroll();
    showAtRest();
  }, [noteScroll, showAtRest]);

  const loadOlder = useCallback(() => {
    setRequest('made');
    setHeldBelow((held) => held ?? thread.store.getState().messages[0]?.seq ?? null);
    void thread
      .loadOlder()
      .catch(() => setRequest('failed'))
      .then(showAtRest);
  }, [thread, showAtRest]);

  const shown = useMemo(
    () => (heldBelow === null ? messages : messages.filter(({ seq }) => seq >= heldBelow)),
    [messages, heldBelow],
  );

  const whatIsAbove = (): History['older'] => {
    if (heldBelow !== null) return request === 'none' ? 'cached' : 'loading';
    if (!hasOlder) return 'none';
    if (isOffline) return 'offline';
    return request === 'failed' ? 'failed' : 'available';
  };
  const [older, isReady] = [whatIsAbove(), status === 'ready'];
  return useMemo(
    () => ({ isReady, messages: shown, older, loadOlder, noteScroll }),
    [isReady, shown, older, loadOlder, noteScroll],
  );
}

/** The `seq` from which the newest messages fill the screen, unless unread ones lie above it. */
function startOfScreenful(messages: readonly Message[], unreadAfter: number | null): number | null {
  const rows = Math.ceil((Dimensions.get('window').height - AROUND_LIST) / SHORTEST_ROW);
  const first = messages.length > rows ? messages.at(-rows) : undefined;
  return first && first.seq <= (unreadAfter ?? Infinity) ? first.seq : null;
}
