import { setPlanByHand } from '../../apps/server/src/billing/set-plan-by-hand';
import { readSettings } from '../../apps/server/src/settings';
import { loadSettings } from '../support/serve';

loadSettings();
console.log(await setPlanByHand(readSettings(process.env), process.argv.slice(2)));
