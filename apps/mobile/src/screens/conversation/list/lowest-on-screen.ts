import type { FlashListRef } from '@shopify/flash-list';
import { seqOf, type Row } from './rows';

/** A row is on screen once its first line of text is. */
const FIRST_LINE = 28;

/**
 * The `seq` of the lowest stored entry on screen, or 0. Call it from a scroll event: at other
 * times the list's offset can lag behind its layout. Its viewability events would not do, as they
 * go by index and miss a row that takes another's place.
 */
export function lowestOnScreen(list: FlashListRef<Row>): number {
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const bottom = top + list.getWindowSize().height;
  for (let index = list.computeVisibleIndices().endIndex; index >= 0; index--) {
    const seq = seqOf(list.props.data?.[index]);
    const layout = list.getLayout(index);
    if (seq && layout && layout.y + Math.min(layout.height, FIRST_LINE) <= bottom) return seq;
  }
  return 0;
}
