import { LOCALES } from '@live-chat/protocol';
// At start-up, since loading it later would hold up every chat for a third of a second.
import { eld } from 'eld/extrasmall';
import { proseOf } from './verbatim';

/** "ok", "ciao" and "no problem" are said in many languages. */
const MIN_LETTERS = 12;
/** How far a language's score, from 0 to 1, must lie above that of the known one. */
const MARGIN = 0.12;
/** On one line, Catalan or Galician can edge out the far likelier Spanish. */
const LOCALE_HEAD_START = 0.06;

const COMMON_ENGLISH =
  /\b(?:the|you|your|and|this|that|with|have|what|how|when|where|can|does|please|thanks|it|is|are|my|would|from|there|any)\b/gi;

/** Spares most English chat the detector, which is fifty times slower. */
function isPlainlyEnglish(words: string): boolean {
  return (words.match(COMMON_ENGLISH)?.length ?? 0) * 5 >= words.split(' ').length;
}

/** "Giovanni Rossi" and "iPhone Pro Max black" say nothing of their writer's language. */
function isName(words: string): boolean {
  const all = words.split(' ');
  const capitalised = all.filter((word) => /\p{Lu}\p{Ll}/u.test(word));
  return capitalised.length * 3 > all.length * 2;
}

function scoresOf(words: string): Record<string, number> {
  const result = eld.detect(words);
  return result.isReliable() ? result.getScores() : {};
}

/** The language of a line, which is the writer's known one unless it clearly is not. */
export function detectLanguage(text: string, known: string): string {
  const words = proseOf(text);
  if (words.replaceAll(' ', '').length < MIN_LETTERS) return known;
  if (known === 'en' && isPlainlyEnglish(words)) return known;
  if (isName(words)) return known;

  const scores = scoresOf(words);
  const weight = (language: string): number =>
    (scores[language] ?? 0) +
    (language === known ? MARGIN : 0) +
    (LOCALES.some((locale) => locale === language) ? LOCALE_HEAD_START : 0);
  return Object.keys(scores).reduce(
    (best, language) => (weight(language) > weight(best) ? language : best),
    known,
  );
}
