import { execa } from 'execa';
import { ROOT } from './paths';

const FROM_ROOT = {
  cwd: ROOT,
  preferLocal: true,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
} as const;

/** Runs a program with its output on the terminal. */
export const run = execa({ ...FROM_ROOT, stdio: 'inherit' });

/** Runs a program in silence. If it fails, the error holds what it printed. */
export const runQuietly = execa({ ...FROM_ROOT, stdin: 'ignore' });

/** Says what is being done, then how long it took. */
export async function withProgress<Result>(
  label: string,
  task: () => Promise<Result>,
): Promise<Result> {
  console.log(`${label}…`);
  const startedAt = performance.now();
  const result = await task();
  console.log(`${label}: done in ${((performance.now() - startedAt) / 1000).toFixed(1)} s`);
  return result;
}
