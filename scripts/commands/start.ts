import { buildStale } from '../build/build-stale';
import { loadSettings, serve } from '../support/serve';

await buildStale();
loadSettings();
await serve();
