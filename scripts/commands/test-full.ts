import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { postgres } from '../services/postgres';
import type { Service } from '../services/service';
import { run, withProgress } from '../support/run';

const SERVICES: Service[] = [postgres];

// Ctrl+C ends the tests; this process stays to stop the services.
process.on('SIGINT', () => console.log('Stopping…'));

const cleanUps: (() => Promise<unknown>)[] = [];
try {
  for (const service of SERVICES) {
    const folder = await mkdtemp(join(tmpdir(), 'live-chat-service-'));
    cleanUps.unshift(() => rm(folder, { recursive: true }));
    const running = await withProgress(`Starting ${service.name}`, () => service.start(folder));
    cleanUps.unshift(running.stop);
    Object.assign(process.env, running.env);
  }
  await run`vitest run --project server --project sync ${process.argv.slice(2)}`;
} finally {
  for (const cleanUp of cleanUps) await cleanUp();
}
