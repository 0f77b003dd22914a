import type { RowFocus, RowListRef } from './row-focus';

const UNMANAGED: RowFocus = {};

/** A phone moves focus through a list by itself. */
export function useRowFocus(_ids: readonly string[], _list: RowListRef): RowFocus {
  return UNMANAGED;
}
