import { buildStale } from '../build/build-stale';
import { provideBrowser } from '../support/browser';
import { chosenByName } from '../support/choose';
import { run } from '../support/run';

const SUITES = [
  { name: 'unit', run: (options: string[]) => run`vitest run ${options}` },
  { name: 'app', run: (options: string[]) => run`npm test -w @live-chat/mobile -- ${options}` },
  {
    name: 'e2e',
    async run(options: string[]): Promise<void> {
      await provideBrowser();
      await buildStale();
      await run`playwright test ${options} --project browser`;
    },
  },
];

const options = process.argv.slice(3);
for (const suite of chosenByName(SUITES, process.argv.slice(2, 3))) await suite.run(options);
