import type { Locale } from '@live-chat/protocol';
import { fold } from '../../catalog/fold';
import { clausesOf, ENQUIRY, PAUSE, type Clause } from './clauses';
import { joinCountries } from './countries';
import { takeExclusions } from './exclusions';
import { isFiller, localeOfQuestion } from './filler';
import { mentionIn } from './mentions';
import { isOutOfReach } from './out-of-reach';
import * as phrases from './phrases';
import { takePriceRange } from './price-range';
import { queriesOf, wishesIn, type Query } from './queries';
import { mendSlip } from './slips';
import { isQuality, isThing, joinCompounds, splitCompound } from './thesaurus';
import { nameTopics, topicOf } from './topics';
import { wordsOf } from './words';

const LONGEST_QUESTION = 500;

export interface Understanding {
  locale: Locale;
  query: Query;
  /** Other readings, for when the first finds nothing. */
  alternatives: Query[];
  /** The searches for several things that are asked for at once. */
  wishes: Query[];
  greets: boolean;
  thanks: boolean;
  browses: boolean;
  asksPrice: boolean;
  asksStock: boolean;
  /** It is for the team to answer, or too long to be a search. */
  isOutOfReach: boolean;
  /** It is about a thing that the visitor has, so a page may answer it and a card does not. */
  isAboutOwn: boolean;
  pointsBack: boolean;
  /** Asks for what was shown or about it: "I'll take it", "what colours?" */
  wantsIt: boolean;
  wantsCheaper: boolean;
  wantsOthers: boolean;
  /** Which of the cards shown it means, from 0. */
  picks?: number;
}

/** The words of a folded text, with a mark wherever it pauses or asks. */
function punctuated(text: string): string {
  return text
    .replace(/(?<=n)['’](?=t\b)|(?<=\bi)['’](?=(?:m|d|ve|ll)\b)|(?<=(?:they|you|that))['’]/g, '')
    .split(/(\?|[!;:()|…]|[.,](?!\d)| [-–—]+ )/)
    .map((part, place) => {
      if (place % 2 === 1) return part === '?' ? part : PAUSE;
      const words = joinCountries(wordsOf(part).map(mendSlip));
      return joinCompounds(words).flatMap(splitCompound).join(' ');
    })
    .join(' ');
}

/** Reads a visitor's text, who is known to write in `known` unless the text shows otherwise. */
export function understand(whole: string, known: Locale): Understanding {
  const text = whole.slice(0, LONGEST_QUESTION);
  const locale = localeOfQuestion(wordsOf(text), known);
  const { range, rest } = takePriceRange(fold(text).replaceAll('\n', PAUSE).replace(/\s+/g, ' '));
  const tidy = (words: string): string => words.replace(/ +/g, ' ').trim();
  let unread = nameTopics(tidy(punctuated(rest)));
  const said = unread;
  const take = (pattern: RegExp, replacement = ''): boolean => {
    const before = unread;
    unread = tidy(unread.replace(pattern, replacement));
    return unread !== before;
  };

  take(phrases.ASIDE);
  take(phrases.DEVOTEE, `${PAUSE} loves $1 ${PAUSE}`);
  // "For a laptop" goes on from the last question.
  take(/^(?=for )/, 'one ');
  take(phrases.MADE_OF, 'material');
  const order = take(phrases.CHEAPEST) ? 'cheapest' : take(phrases.DEAREST) ? 'dearest' : undefined;
  const place = phrases.ORDINALS.findIndex((ordinal) => take(ordinal, 'that one'));
  const intents = {
    greets: take(phrases.GREETING, PAUSE),
    thanks: [take(phrases.THANKS, PAUSE), take(phrases.OKAY, PAUSE)].includes(true),
    browses: take(phrases.BROWSE, `${PAUSE} ${ENQUIRY}`),
    asksStock: take(phrases.STOCK, ENQUIRY),
    asksPrice: take(phrases.PRICE, ENQUIRY),
    pointsBack: phrases.POINTS_BACK.test(unread),
    wantsCheaper: phrases.CHEAPER.test(said),
    wantsOthers: phrases.OTHERS.test(said) && !phrases.SAME_AGAIN.test(said),
    picks: place < 0 ? undefined : place,
  };

  const read = (choice: string): Clause[] =>
    clausesOf(choice, locale).map((clause) =>
      binds(clause, said, locale) ? { ...clause, kind: 'question' } : clause,
    );
  const { without, rest: wanted } = takeExclusions(unread, locale);
  const readings = choicesIn(tidy(partThings(wanted, locale)), locale).map((choice) =>
    read(choice).map((clause) => mentionIn(clause, locale)),
  );
  const [mentions = []] = readings;
  const complete = (each: Query): Query => {
    const wantsKind = each.wantsKind ?? (locale === 'en' && namesKind(unread, each));
    return { ...each, wantsKind, without, order, locale, ...range };
  };
  const [query, ...alternatives] = readings
    .flatMap((each) => queriesOf(each, locale))
    .map(complete) as [Query, ...Query[]];
  return {
    locale,
    query,
    alternatives,
    wishes: wishesIn(mentions, locale).map(complete),
    isOutOfReach: text !== whole || isOutOfReach(said, mentions),
    isAboutOwn: mentions.some(({ kind, isOwned }) => kind === 'question' && isOwned),
    wantsIt:
      phrases.SAME_AGAIN.test(said) ||
      mentions.some(({ kind, isPronoun }) => kind === 'request' && isPronoun),
    ...intents,
  };
}

/** A remark that cannot be passed over: "she hates gold", or where a parcel is to go. */
function binds({ kind, words }: Clause, message: string, locale: Locale): boolean {
  if (kind !== 'remark') return false;
  const text = words.join(' ');
  const isOnShipping = message.split(' ').some((word) => topicOf(word) === 'shipping');
  if (isOnShipping && phrases.WHEREABOUTS.test(text)) return true;
  const isChoosy = phrases.REFUSAL.test(text) || phrases.INSISTS.test(text);
  return isChoosy && words.some((word) => isQuality(word, locale));
}

/** "Hats and scarves" are two wishes, and "black and white" is one. */
function partThings(text: string, locale: Locale): string {
  return text.replace(phrases.PAIR, (pair, first: string, second: string) =>
    [first, second].every((word) => isThing(word, locale)) ? `${first} ${PAUSE} ${second}` : pair,
  );
}

/** "A red or blue cap" is read once with each. */
function choicesIn(text: string, locale: Locale): string[] {
  const choice = new RegExp(`(\\w+ )?(\\w+) ${phrases.OR[locale]} (?:an? |the )?(\\w+)`);
  const [, , , other] = choice.exec(text) ?? [];
  if (other === undefined || isFiller(other, locale)) return [text];
  // In "is it solid oak or veneer?" the first choice has two words.
  const endings = /^(?:is|are) /.test(text) ? ['$1$2', '$1$3', '$3'] : ['$1$2', '$1$3'];
  return endings.map((ending) => text.replace(choice, ending));
}

function namesKind(sentence: string, { words: [word, ...others], head }: Query): boolean {
  if (head === undefined || word === undefined || others.length > 0) return false;
  const words = wordsOf(sentence);
  const before = words[words.indexOf(word) - 1] ?? '';
  return /^(?:an?|my)$/.test(before) || (word.endsWith('s') && !/^(?:the|with)$/.test(before));
}

export function limitsPrice({ min, max, order }: Query): boolean {
  return min !== undefined || max !== undefined || order !== undefined;
}
