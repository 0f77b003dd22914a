import { buildStale } from '../build/build-stale';
import { postgres } from '../services/postgres';
import { startService } from '../services/service';
import { provideBrowser } from '../support/browser';
import { chosenByName } from '../support/choose';
import { run } from '../support/run';

const SUITES = [
  {
    name: 'postgres',
    async run(options: string[]): Promise<void> {
      const { env, stop } = await startService(postgres);
      await run({ env })`vitest run --project server --project sync ${options}`.finally(stop);
    },
  },
  {
    name: 'services',
    async run(options: string[]): Promise<void> {
      await provideBrowser();
      await buildStale();
      await run`playwright test ${options} --project services`;
    },
  },
];

// Ctrl+C ends the tests; this process stays to stop the services.
process.on('SIGINT', () => console.log('Stopping…'));

const options = process.argv.slice(3);
for (const suite of chosenByName(SUITES, process.argv.slice(2, 3))) await suite.run(options);
