import { openDemo } from '../../apps/server/src/demo/open-demo';
import { startServer } from '../../apps/server/src/server';
import { readSettings } from '../../apps/server/src/settings';
import { buildStale } from '../build/build-stale';
import { fromRoot } from '../support/paths';
import { setUpTranslation } from '../support/translator';

const DATA_DIR = fromRoot('.cache/demo');

await buildStale();
// No other setting is taken, so that samples never reach a real database or mail server.
const { PORT } = process.env;
const server = await startServer(readSettings({ PORT, DATA_DIR, RATE_LIMITS: 'off' }));
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => void server.close().then(() => process.exit()));

await openDemo(server).catch(async (error: unknown) => {
  await server.close();
  throw error;
});
console.log(`The demo is ready at ${server.url}/app/. Open the sign-in link above.`);
console.log(`Its sample data are in ${DATA_DIR}. Delete that folder to start afresh.`);
await setUpTranslation();
