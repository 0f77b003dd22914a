import type { RefObject } from 'preact';
import { useCallback, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { ScrollAnchor, type ReadingPlace } from '../scroll-anchor';

interface AnchoredScroll extends ReadingPlace {
  scroller: RefObject<HTMLDivElement>;
  jumpToEnd: () => void;
}

export function useScrollAnchor(): AnchoredScroll {
  const scroller = useRef<HTMLDivElement>(null);
  const anchor = useRef<ScrollAnchor>();
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [isNearStart, setIsNearStart] = useState(false);
  const [lastSeqInView, setLastSeqInView] = useState(0);

  useLayoutEffect(() => {
    if (!scroller.current) return;
    anchor.current = new ScrollAnchor(scroller.current, (place) => {
      setIsAtEnd(place.isAtEnd);
      setIsNearStart(place.isNearStart);
      setLastSeqInView(place.lastSeqInView);
    });
    return () => anchor.current?.stop();
  }, []);

  useLayoutEffect(() => anchor.current?.restore());

  const jumpToEnd = useCallback(() => anchor.current?.jumpToEnd(), []);
  return { scroller, isAtEnd, isNearStart, lastSeqInView, jumpToEnd };
}
