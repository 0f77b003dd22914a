import type { Context } from '../context';
import { SECOND_MS } from '../time';
import { apertium } from './apertium';
import type { Phrase } from './engine';
import { libreTranslate } from './libre-translate';
import { keepingVerbatim } from './verbatim';

const TIMEOUT_MS = 15 * SECOND_MS;

/** Null if the phrase could not be translated. Throws only if `shutdown` cuts it short. */
export async function translate(
  { settings, log }: Context,
  phrase: Phrase,
  shutdown: AbortSignal,
): Promise<string | null> {
  const engine = settings.translateUrl
    ? libreTranslate(settings.translateUrl, settings.translateApiKey)
    : apertium(settings.translationDir);
  shutdown.throwIfAborted();
  // On Node 20, `AbortSignal.any` can lose its timeout to the garbage collector.
  const run = new AbortController();
  const abort = (): void => run.abort();
  const deadline = setTimeout(abort, TIMEOUT_MS);
  shutdown.addEventListener('abort', abort);
  try {
    return await keepingVerbatim(phrase.text, (text) => engine({ ...phrase, text }, run.signal));
  } catch (err) {
    shutdown.throwIfAborted();
    const { from, to } = phrase;
    log.warn({ err, from, to }, 'Translation failed. See docs/translation-and-email.md for set-up');
    return null;
  } finally {
    clearTimeout(deadline);
    shutdown.removeEventListener('abort', abort);
  }
}
