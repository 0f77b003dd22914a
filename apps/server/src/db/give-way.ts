import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';

const IDLE_TURN_MS = 0.5;
const LONGEST_PAUSE_MS = 50;

/**
 * Call between the statements of a bulk job, since SQLite works on the chat's own thread. The
 * busier the chat is meanwhile, the longer the job stands aside; on an idle server it loses no time.
 */
export async function giveWay(): Promise<void> {
  const start = performance.now();
  await nextTurn();
  const othersMs = performance.now() - start;
  if (othersMs > IDLE_TURN_MS) await pause(Math.min(4 * othersMs, LONGEST_PAUSE_MS));
}
