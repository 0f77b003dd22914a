import type { Locale } from '@live-chat/protocol';
import { isTaste } from './modifiers';
import { isQuality } from './thesaurus';
import { anyOf } from './words';

const DENIAL =
  anyOf(`(?<!(?:is|are)_(?:it|they)_)not no nothing without isnt arent except anything_but hates? dislikes?
  (?:dont|doesnt)_(?:like|want|wear) doesnt_have pas sans sauf sin nicht kein(?:e[nrs]?)? ohne non senza nao sem`);
const EXCLUSION = new RegExp(
  `${DENIAL.source} (?:${anyOf('an? any the in too with en de aus di').source} )*(\\w+)`,
  'g',
);

/** The qualities that a text turns down ("no logo"), and the text without them. */
export function takeExclusions(text: string, locale: Locale): { without: string[]; rest: string } {
  const without: string[] = [];
  const rest = text.replace(EXCLUSION, (phrase, word: string) => {
    if (!isQuality(word, locale) && !isTaste(word)) return phrase;
    without.push(word);
    return '';
  });
  return { without, rest };
}
