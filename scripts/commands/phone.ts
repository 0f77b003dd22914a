import { networkInterfaces } from 'node:os';
import { buildStale } from '../build/build-stale';
import { fromRoot } from '../support/paths';
import { run } from '../support/run';
import { loadSettings, serve } from '../support/serve';

function addressOnNetwork(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!found) throw new Error('This computer is on no network that a phone could join.');
  return found.address;
}

await buildStale();
loadSettings();
process.env.HOST ??= '0.0.0.0';
process.env.PUBLIC_URL ??= `http://${addressOnNetwork()}:${process.env.PORT ?? 3000}`;
await serve();

console.log('Scan the code below with Expo Go, on a phone on the same network.');
await run({
  cwd: fromRoot('apps/mobile'),
  env: { EXPO_PUBLIC_SERVER_URL: process.env.PUBLIC_URL },
  reject: false,
})`expo start --go`;

// Expo holds the keyboard, so Ctrl+C reaches it alone.
process.kill(process.pid, 'SIGTERM');
