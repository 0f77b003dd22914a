import { useSyncExternalStore } from 'react';

const TICK_MS = 10_000;

// One timer serves every label on screen, so they all change in the same render.
const listeners = new Set<() => void>();
let now = Date.now();
let timer: ReturnType<typeof setInterval> | undefined;

function tick(): void {
  now = Date.now();
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    now = Date.now();
    timer = setInterval(tick, TICK_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** The time in milliseconds, at most ten seconds old: for labels such as "6 min". */
export function useNow(): number {
  return useSyncExternalStore(subscribe, () => now);
}

/** Something worked out from the time. The caller renders again only when that changes. */
export function useByTheClock(describe: (now: number) => string): string {
  return useSyncExternalStore(subscribe, () => describe(now));
}
