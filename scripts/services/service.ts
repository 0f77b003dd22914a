import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { withProgress } from '../support/run';

/** A real server that the full tests run against. */
export interface Service {
  name: string;
  /** Starts it on loopback, with its files in an empty folder that is removed afterwards. */
  start: (folder: string) => Promise<RunningService>;
}

export interface RunningService {
  /** Tells the tests where it is. */
  env: Record<string, string>;
  stop: () => Promise<unknown>;
}

export async function startService({ name, start }: Service): Promise<RunningService> {
  const folder = await mkdtemp(join(tmpdir(), 'live-chat-service-'));
  const remove = (): Promise<void> => rm(folder, { recursive: true });
  try {
    const { env, stop } = await withProgress(`Starting ${name}`, () => start(folder));
    return { env, stop: () => stop().finally(remove) };
  } catch (error) {
    await remove();
    throw error;
  }
}
