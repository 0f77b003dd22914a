import { provideProgram } from '../../../scripts/support/programs';
import { runQuietly } from '../../../scripts/support/run';
import { testSdk } from './scenario';

testSdk('swift', async (folder) => {
  const swift = await provideProgram({ commands: ['swift'] });
  await runQuietly`${swift} build --package-path ${folder} -Xswiftc -warnings-as-errors`;
  return [swift, 'run', '--skip-build', '--package-path', folder, 'Driver'];
});
