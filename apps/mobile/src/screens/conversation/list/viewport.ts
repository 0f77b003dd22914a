import type { FlashListRef } from '@shopify/flash-list';
import { seqOf, type Row } from './rows';

/** A row is on screen once its first line of text is. */
const FIRST_LINE = 28;

export interface Viewport {
  /** Distances from the two ends of the list, in heights of the list's window. */
  screensAbove: number;
  screensBelow: number;
  /** The `seq` of the lowest stored entry on screen, or 0. */
  lowestSeq: number;
}

/** FlashList's viewability events go by index, and miss a row that takes another's place. */
export function measureViewport(list: FlashListRef<Row>): Viewport {
  const { height } = list.getWindowSize();
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const bottom = top + height;
  return {
    screensAbove: top / height,
    screensBelow: (list.getChildContainerDimensions().height - bottom) / height,
    lowestSeq: height > 0 ? lowestSeqAbove(bottom, list) : 0,
  };
}

function lowestSeqAbove(bottom: number, list: FlashListRef<Row>): number {
  for (let index = list.computeVisibleIndices().endIndex; index >= 0; index--) {
    const seq = seqOf(list.props.data?.[index]);
    const layout = list.getLayout(index);
    if (seq && layout && layout.y + Math.min(layout.height, FIRST_LINE) <= bottom) return seq;
  }
  return 0;
}
