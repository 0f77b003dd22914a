import { glob } from 'tinyglobby';
import { ROOT } from '../support/paths';
import { run } from '../support/run';

const projects = await glob(['tsconfig.json', '{apps,packages}/*/tsconfig.json'], { cwd: ROOT });
for (const project of projects.sort()) {
  console.log(`Checking ${project}`);
  const { failed } = await run({ reject: false })`tsc --project ${project}`;
  if (failed) process.exitCode = 1;
}
