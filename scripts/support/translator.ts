import { existsSync } from 'node:fs';
import { installFromDebian, isOnPath, isRoot } from './programs';
import { runQuietly } from './run';

const PAIRS = ['apertium-eng-spa', 'apertium-fr-es', 'apertium-es-pt', 'apertium-spa-ita'];
/** The Italian pair needs cg3, though its package does not say so. */
const PACKAGES = ['apertium', 'cg3', ...PAIRS];

const isInstalled = (): boolean =>
  isOnPath('apertium') &&
  isOnPath('cg-proc') &&
  PAIRS.every((pair) => existsSync(`/usr/share/apertium/${pair}`));

/** Installs Apertium and its language pairs if the machine lacks any of them. */
export async function provideTranslator(): Promise<void> {
  if (!isInstalled()) await installFromDebian(...PACKAGES);
}

/** Beside a running server, which is no place for a password prompt. It never throws. */
export async function setUpTranslation(): Promise<void> {
  if (process.env.TRANSLATE_URL || process.env.TRANSLATION_DIR || isInstalled()) return;
  try {
    if (!isRoot) await runQuietly`sudo -n apt-get --version`;
    await provideTranslator();
  } catch {
    console.log(
      [
        'Messages are not translated until Apertium is installed. On Debian or Ubuntu:',
        `  sudo apt-get install ${PACKAGES.join(' ')}`,
        'Elsewhere, or for German, set TRANSLATE_URL: see docs/translation-and-email.md.',
      ].join('\n'),
    );
  }
}
