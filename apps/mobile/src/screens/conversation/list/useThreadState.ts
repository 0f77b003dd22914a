import type { Thread, ThreadState } from '@live-chat/sync';
import { useCallback, useSyncExternalStore } from 'react';
import { useTeamClient } from '../../../hooks/useTeamClient';

const DRAW_EVERY_MS = 80;

/**
 * A thread, with the arrivals of a burst drawn a few at a time, which leaves room for keystrokes.
 * A deferred render would not do: FlashList changes itself while it renders, and crashes if React
 * abandons that render.
 */
export function useThreadState(thread: Thread): ThreadState {
  const { outbox } = useTeamClient();
  const subscribe = useCallback(
    (draw: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let drawnAt = -Infinity;
      const drawNow = (): void => {
        timer = undefined;
        drawnAt = performance.now();
        draw();
      };
      const unsubscribe = thread.store.subscribe((_state, before) => {
        // A reply must reach the list before it leaves the queue.
        const hasQueued = outbox.store.getState().entries.length > 0;
        if (hasQueued || before.status !== 'ready') draw();
        else
          timer ??= setTimeout(drawNow, Math.max(0, drawnAt + DRAW_EVERY_MS - performance.now()));
      });
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    },
    [thread, outbox],
  );
  return useSyncExternalStore(subscribe, thread.store.getState);
}
