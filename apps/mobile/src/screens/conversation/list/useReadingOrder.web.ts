import { Alarm } from '@live-chat/sync';
import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';
import type { Row } from './rows';

/** Not as the rows are drawn, when moving cells would have the browser lay them out twice. */
const RESTORE_AFTER_MS = 40;

/** Returns what to call whenever the list has laid out its rows. */
export function useReadingOrder(list: RefObject<FlashListRef<Row> | null>): () => void {
  const [alarm] = useState(() => new Alarm(() => list.current && restoreOrder(list.current)));
  return () => alarm.ensure(RESTORE_AFTER_MS);
}

const topOf = (cell: HTMLElement): number => parseFloat(cell.style.top);

const precedes = (a: Node, b: Node): boolean =>
  Boolean(a.compareDocumentPosition(b) & Node.DOCUMENT_POSITION_FOLLOWING);

/**
 * FlashList recycles cells where they stand in the document, which scrambles a thread for screen
 * readers, the Tab key and a selection across messages. This works outwards from the middle, so
 * that cells on screen stay attached and keep their focus and selection.
 */
function restoreOrder(list: FlashListRef<Row>): void {
  const scroller = list.getScrollableNode() as HTMLElement;
  const cells = [...scroller.querySelectorAll<HTMLElement>(':scope > * > :nth-last-child(2) > *')];
  cells.sort((a, b) => topOf(a) - topOf(b));
  const middle = Math.floor(cells.length / 2);
  cells.slice(middle).forEach((cell, index, lower) => {
    const above = lower[index - 1];
    if (above && !precedes(above, cell)) above.after(cell);
  });
  cells
    .slice(0, middle + 1)
    .reverse()
    .forEach((cell, index, upper) => {
      const below = upper[index - 1];
      if (below && !precedes(cell, below)) below.before(cell);
    });
}
