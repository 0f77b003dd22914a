import { fromRoot } from '../support/paths';
import { run } from '../support/run';

// Hermes ships no bytecode compiler for Linux on Arm.
const options = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

await run({ cwd: fromRoot('apps/mobile') })`expo export --platform android --platform ios
  --output-dir dist/phone ${options}`;
