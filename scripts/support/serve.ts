import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { BUILT_SERVER, fromRoot } from './paths';
import { setUpTranslation } from './translator';

/** Adds the settings in `.env` to the environment, which wins where both have a value. */
export function loadSettings(): void {
  const file = fromRoot('.env');
  if (existsSync(file)) process.loadEnvFile(file);
}

/** Runs the built server in this process, so that signals reach it directly. */
export async function serve(): Promise<void> {
  process.setSourceMapsEnabled(true);
  await import(pathToFileURL(BUILT_SERVER).href);
  const [command = 'start'] = process.argv.slice(2);
  if (command === 'start' && !process.exitCode) void setUpTranslation();
}
