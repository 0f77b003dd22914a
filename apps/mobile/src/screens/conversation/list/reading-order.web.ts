import type { FlashListRef } from '@shopify/flash-list';
import type { Row } from './rows';

const topOf = (cell: HTMLElement): number => parseFloat(cell.style.top);

const precedes = (a: Node, b: Node): boolean =>
  Boolean(a.compareDocumentPosition(b) & Node.DOCUMENT_POSITION_FOLLOWING);

/**
 * FlashList recycles cells where they stand in the document, which scrambles a thread for screen
 * readers, the Tab key and a selection across messages. This works outwards from the middle, so
 * that cells on screen stay attached and keep their focus and selection.
 */
export function restoreReadingOrder(list: FlashListRef<Row>): void {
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
