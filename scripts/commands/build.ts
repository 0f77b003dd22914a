import { buildStale } from '../build/build-stale';
import { TARGETS } from '../build/targets';
import { chosenByName } from '../support/choose';

await buildStale(chosenByName(TARGETS, process.argv.slice(2)));
