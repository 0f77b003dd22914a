import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';
import type { Row } from './rows';

/** Within this many points of the end, the list counts as being at it. */
const END_SLACK = 8;

export interface Follower {
  isFollowing: RefObject<boolean>;
  /** Goes to the end, and stays there until the reader scrolls up. */
  follow: () => void;
  /** Call whenever the content may have grown. */
  keepUp: () => void;
  trackScroll: (scroll: NativeScrollEvent) => void;
  /** Call whenever the list has laid out its rows. */
  trackLayout: () => void;
}

/**
 * Holds the list at its end while rows arrive, grow, or lose room to the keyboard. FlashList's
 * own auto-scroll judges by distance, and lets go when a tall row lands before it has caught up.
 */
export function useFollowLatest(
  list: RefObject<FlashListRef<Row> | null>,
  startsAtEnd: boolean,
): Follower {
  const isFollowing = useRef(startsAtEnd);
  const lastScroll = useRef({ offset: 0, end: 0 });
  const laidOutEnd = useRef(0);

  const follow = useCallback(() => {
    isFollowing.current = true;
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [list]);

  const keepUp = useCallback(() => {
    if (isFollowing.current) follow();
  }, [follow]);

  const trackScroll = useCallback((scroll: NativeScrollEvent) => {
    const offset = scroll.contentOffset.y;
    const end = scroll.contentSize.height - scroll.layoutMeasurement.height;
    const before = lastScroll.current;
    lastScroll.current = { offset, end };
    // Content that shrinks pulls the offset back too, and that is not the reader's doing.
    const readerWentUp = offset - before.offset < Math.min(0, end - before.end);
    if (end - offset <= END_SLACK) isFollowing.current = true;
    else if (readerWentUp) isFollowing.current = false;
  }, []);

  const trackLayout = useCallback(() => {
    if (!list.current) return;
    const { getChildContainerDimensions, getFirstItemOffset, getWindowSize } = list.current;
    const end =
      getFirstItemOffset() + getChildContainerDimensions().height - getWindowSize().height;
    const hasMoved = end !== laidOutEnd.current;
    laidOutEnd.current = end;
    // Content that fits never scrolls, so no event will say that it is at its end.
    if (end <= END_SLACK) isFollowing.current = true;
    if (hasMoved) keepUp();
  }, [list, keepUp]);

  return { isFollowing, follow, keepUp, trackScroll, trackLayout };
}
