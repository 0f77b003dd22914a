import type { Message } from '@live-chat/protocol';
import type { Thread } from '@live-chat/sync';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useIsOffline } from '../useIsOffline';

/** The list is at rest when it has not moved for this long. */
const REST_MS = 150;

export interface History {
  messages: readonly Message[];
  /** What there is above the first message. */
  older: 'none' | 'available' | 'loading' | 'failed' | 'offline';
  loadOlder: () => void;
  noteScroll: () => void;
}

/**
 * Pages older messages in. A page is fetched early and held until the list is at rest, because
 * rows added above a moving list shift the line being read.
 */
export function useHistory(thread: Thread): History {
  const { messages, hasOlder } = useStore(thread.store);
  const isOffline = useIsOffline();
  const [heldBelow, setHeldBelow] = useState<number | null>(null);
  const [hasFailed, setFailed] = useState(false);
  const lastScrollAt = useRef(-Infinity);

  useEffect(() => setFailed(false), [isOffline]);

  const loadOlder = useCallback(() => {
    const showAtRest = (): void => {
      const wait = lastScrollAt.current + REST_MS - performance.now();
      if (wait > 0) setTimeout(showAtRest, wait);
      else setHeldBelow(null);
    };
    setFailed(false);
    setHeldBelow((held) => held ?? thread.store.getState().messages[0]?.seq ?? null);
    void thread
      .loadOlder()
      .catch(() => setFailed(true))
      .then(showAtRest);
  }, [thread]);

  const noteScroll = useCallback(() => {
    lastScrollAt.current = performance.now();
  }, []);

  const shown = useMemo(
    () => (heldBelow === null ? messages : messages.filter(({ seq }) => seq >= heldBelow)),
    [messages, heldBelow],
  );

  const older = (): History['older'] => {
    if (heldBelow !== null) return 'loading';
    if (!hasOlder) return 'none';
    if (isOffline) return 'offline';
    return hasFailed ? 'failed' : 'available';
  };
  return { messages: shown, older: older(), loadOlder, noteScroll };
}
