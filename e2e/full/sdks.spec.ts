import { readFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { provideProgram } from '../../scripts/support/programs';
import { runQuietly } from '../../scripts/support/run';
import { testSdk } from './sdks/scenario';

testSdk('kotlin', async (folder) => {
  const mvn = await provideProgram({
    commands: ['mvn'],
    debianPackage: 'maven',
    condaPackage: 'maven',
  });
  const java = await provideProgram({ commands: ['java'], condaPackage: 'openjdk' });
  const goals = ['test-compile', 'dependency:build-classpath', '-Dmdep.outputFile=libraries'];
  await runQuietly({ cwd: folder })`${mvn} --batch-mode --quiet ${goals}`;
  const classPath = [
    join(folder, 'target/classes'),
    join(folder, 'target/test-classes'),
    await readFile(join(folder, 'libraries'), 'utf8'),
  ].join(delimiter);
  const utf8 = ['-Dfile.encoding=UTF-8', '-Dstdout.encoding=UTF-8'];
  return [java, ...utf8, '-cp', classPath, 'livechat.DriverKt'];
});

testSdk('dart', async (folder) => {
  const program = await provideProgram({ commands: ['dart'], condaPackage: 'dart-sdk' });
  const dart = [program, '--suppress-analytics'];
  await runQuietly({ cwd: folder })`${dart} pub get --offline`;
  return [...dart, 'run', join(folder, 'tool/driver.dart')];
});
