import { startTransition, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { rowElementId, type RowFocus, type RowListRef } from './row-focus';

const DESTINATIONS: Record<string, (index: number, last: number) => number> = {
  ArrowUp: (index) => index - 1,
  ArrowDown: (index) => index + 1,
  Home: () => 0,
  End: (_index, last) => last,
};

const rowElement = (id: string): HTMLElement | null => document.getElementById(rowElementId(id));

/**
 * Recycled rows are out of order in the DOM, so Tab would jump about. The list is one Tab stop
 * instead, and the arrow keys follow the order on screen.
 */
export function useRowFocus(ids: readonly string[], list: RowListRef): RowFocus {
  const [current, setCurrent] = useState<string>();

  // A press focuses its row too, and what the press opens is drawn first.
  const onRowFocus = useCallback((id: string) => startTransition(() => setCurrent(id)), []);

  const wanted = useRef<string>(undefined);

  // A distant row can be focused only once the list has drawn it.
  const focusWanted = useCallback(() => {
    const row = wanted.current && rowElement(wanted.current);
    if (!row) return;
    wanted.current = undefined;
    row.focus({ preventScroll: true });
    row.scrollIntoView({ block: 'nearest' });
  }, []);

  const moveFocus = useEffectEvent(async (event: KeyboardEvent): Promise<void> => {
    const destination = DESTINATIONS[event.key];
    if (!destination || event.altKey || event.metaKey || event.ctrlKey) return;
    const from = ids.findIndex((id) => rowElementId(id) === document.activeElement?.id);
    if (from < 0) return;
    event.preventDefault();
    const index = destination(from, ids.length - 1);
    const id = ids[index];
    if (id === undefined) return;
    if (!rowElement(id)) await list.current?.scrollToIndex({ index });
    wanted.current = id;
    focusWanted();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => void moveFocus(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);

  useFocusHandover(ids, (heir) => {
    wanted.current = heir;
    if (heir === undefined) focusEmptyList(list);
    else focusWanted();
  });

  // A row that has scrolled away may be recycled, and would take the Tab stop with it.
  const onViewableItemsChanged = useCallback<NonNullable<RowFocus['onViewableItemsChanged']>>(
    ({ viewableItems }) =>
      setCurrent((id) =>
        viewableItems.some(({ item }) => item === id) ? id : viewableItems[0]?.item,
      ),
    [],
  );

  const tabStop = current !== undefined && ids.includes(current) ? current : ids[0];
  return {
    tabStop,
    onRowFocus,
    onViewableItemsChanged,
    onCommitLayoutEffect: focusWanted,
  };
}

/** When the focused row leaves the list, names the row that takes its place, if any is left. */
function useFocusHandover(ids: readonly string[], handOver: (heir?: string) => void): void {
  // Noted beforehand, because a row's element is removed or recycled as the row leaves.
  const focusedElementId = useRef<string>(undefined);
  useEffect(() => {
    const note = (): void => void (focusedElementId.current = document.activeElement?.id);
    // A click on something that cannot take focus ends it, without a `focusin`.
    const events = ['focusin', 'click'];
    events.forEach((name) => document.addEventListener(name, note, true));
    return () => events.forEach((name) => document.removeEventListener(name, note, true));
  }, []);

  const previousIds = useRef(ids);
  const onIdsChange = useEffectEvent(() => {
    const isFocused = (id: string): boolean => rowElementId(id) === focusedElementId.current;
    const index = previousIds.current.findIndex(isFocused);
    previousIds.current = ids;
    if (index >= 0 && !ids.some(isFocused)) handOver(ids[index] ?? ids.at(-1));
  });
  useEffect(() => onIdsChange(), [ids]);
}

/** So that Tab goes on from here, and not from the top of the page. */
function focusEmptyList(list: RowListRef): void {
  const element: unknown = list.current?.getScrollableNode();
  if (!(element instanceof HTMLElement)) return;
  element.tabIndex = -1;
  element.focus();
}
