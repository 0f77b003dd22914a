import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useTeamClient } from '../../../hooks/useTeamClient';

/** Long enough for the list to settle, so that a place it only passed through is not "seen". */
const SETTLE_MS = 120;
const OFFER_JUMP_AFTER_SCREENS = 0.5;

interface Place {
  lowestSeq: number;
  screensFromEnd: number;
}

interface ReadingPlace {
  /** How far the reader has been, while they are away from the end. */
  leftAtSeq: number | null;
  moveTo: (place: Place) => void;
}

/** Reports Seen for what is on screen, while someone is there to look at it. */
export function useReadingPlace(
  conversationId: string,
  lastSeq: number,
  isFollowing: RefObject<boolean>,
): ReadingPlace {
  const client = useTeamClient();
  const isForeground = useIsForeground();
  const isWatched = useIsFocused() && isForeground;
  const place = useRef<Place>({ lowestSeq: 0, screensFromEnd: 0 });
  const reachedSeq = useRef(0);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [leftAtSeq, setLeftAtSeq] = useState<number | null>(null);
  const latest = useRef({ lastSeq, isWatched });

  const settleSoon = useCallback(() => {
    settling.current ??= setTimeout(() => {
      settling.current = undefined;
      const now = { ...latest.current, ...place.current };
      const seq = isFollowing.current ? now.lastSeq : now.lowestSeq;
      if (now.isWatched) client.markSeen(conversationId, seq);
      reachedSeq.current = Math.max(reachedSeq.current, seq);
      const hasMore =
        now.screensFromEnd > OFFER_JUMP_AFTER_SCREENS || reachedSeq.current < now.lastSeq;
      setLeftAtSeq(seq > 0 && hasMore && !isFollowing.current ? reachedSeq.current : null);
    }, SETTLE_MS);
  }, [client, conversationId, isFollowing]);

  useEffect(() => {
    latest.current = { lastSeq, isWatched };
    settleSoon();
  }, [lastSeq, isWatched, settleSoon]);

  useEffect(
    () => () => {
      clearTimeout(settling.current);
      settling.current = undefined;
    },
    [],
  );

  return {
    leftAtSeq,
    moveTo: (next) => {
      place.current = next;
      settleSoon();
    },
  };
}
