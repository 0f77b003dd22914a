import type { RowFocus, RowListRef } from './row-focus';

/** A phone moves focus through a list by itself. */
export const useRowFocus: (ids: readonly string[], list: RowListRef) => RowFocus = () => ({});
