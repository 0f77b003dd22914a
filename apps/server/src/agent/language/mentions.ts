import type { Locale } from '@live-chat/protocol';
import { ENQUIRY, type Clause } from './clauses';
import { isFiller } from './filler';
import { isDemanding, isMild, isTaste } from './modifiers';
import { REFUSAL, VARIANT } from './phrases';
import { isQuality, isThing, standsForThing, synonymsOf } from './thesaurus';
import { topicOf } from './topics';
import { anyOf } from './words';

const WEARERS = ['men', 'women'] as const;
export type Wearer = (typeof WEARERS)[number];

/** What one clause says of the thing wanted. A word's place decides how much it counts. */
export interface Mention {
  kind: Clause['kind'];
  /** The thing itself, with the words that stand next to it. */
  subject: string[];
  head?: string;
  /** What it must also be or have: "in red", "with a zip". */
  details: string[];
  /** What it should do, in words of which one must be borne out: "that keeps tea hot". */
  duties: string[];
  /** Whom and what it is for, which a catalog seldom says. */
  hints: string[];
  wearer?: Wearer;
  /** "Something" is asked for, of no kind in particular. */
  isOpen: boolean;
  /** It is named elsewhere, and here only as "it" or "one". */
  isPronoun: boolean;
  /** The visitor has it already. */
  isOwned: boolean;
  /** A remark on what the thing does. */
  isReport: boolean;
}

/** Words that stand together, and the filler that leads up to them. */
interface Run {
  lead: string;
  words: string[];
}

const SOMETHING =
  anyOf(`(?:some|any)thing? smth sth stuff gear gifts? presents? ideas? quelque_chose cadeau algo
  regalo etwas geschenk qualcosa presente`);
const PRONOUN = anyOf('it its they them ones? another replacement');
const MY = anyOf('my our mon ma mes mi mis mein(?:e[mnr]?)? mio mia miei meus? minhas?');
const DETERMINER = anyOf(`${MY.source} a an the your ur this that these those some`);
const FOR = anyOf('for pour para pra fur per');
const OPENS_WITH_PURPOSE = new RegExp(`^for\\b|^[^${ENQUIRY}]*${MY.source}`);
const CIRCUMSTANCE = anyOf(`to from at when while like after before during by around zum
  (?:on|in)_(?:the|your|ur|my|a(?=n?_\\w))`);
const HAVING = anyOf('with w in avec con mit com');
/** English titles keep these in any language's question: "der Hoodie with Logo". */
const LINK = anyOf('with for and the of');
const RELATIVE = anyOf('that(?!_one) thats thatll which qui che');
/** These are made to fit one thing, so what they are for is no mere hint. */
const FITTED = anyOf(`cases? covers? sleeves? chargers? cables? adapters? straps? mounts? stands?
  protectors? batter(?:y|ies) refills? parts? accessor(?:y|ies)`);
/** Before a noun these are loosely meant: "2 mugs", "a small lamp". */
const AMOUNT = /^(?:[1-4]|small|big)$/;
/** A "sailor style shirt" need not say so. */
const LIKENESS = /^(?:style|type|inspired|looking)$/;
const REPORT = /^(?:it|they) (?!(?:has|have|must|looks?|is|are|would)\b)/;
const AUDIENCE = anyOf('men women kid baby dog cat');

function runsOf(words: string[], locale: Locale): Run[] {
  const runs: Run[] = [{ lead: '', words: [] }];
  for (const word of words) {
    const isLead = word === ENQUIRY || isFiller(word, locale) || LINK.test(word);
    if (isLead && runs.at(-1)?.words.length) runs.push({ lead: '', words: [] });
    const run = runs.at(-1) as Run;
    if (isLead) run.lead = `${run.lead} ${word}`.trim();
    else run.words.push(word);
  }
  return runs;
}

function headOf(subject: string[], locale: Locale): string | undefined {
  const isPlural = (word: string): boolean =>
    locale === 'en' && /\w[^s]s$/.test(word) && !isAudience(word, locale);
  const nouns = subject.filter((word) => !isQuality(word, locale) || isPlural(word));
  // Neither "Rover 13" nor "belt mens" ends with the kind of thing.
  const [before = '', last = ''] = subject.slice(-2);
  if (/^\d/.test(last) || (VARIANT.test(last) && isThing(before, locale)))
    return headOf(subject.slice(0, -1), locale);
  const isLast = locale === 'en' || locale === 'de';
  // A quality that ends an English name is its noun: "bike light", "laptop sleeve".
  return (isLast && nouns.length > 0 ? subject : nouns).at(isLast ? -1 : 0);
}

function isAudience(word: string, locale: Locale): boolean {
  return isQuality(word, locale) && synonymsOf(word, locale).some((each) => AUDIENCE.test(each));
}

/** Whether the clause has said by now what it is about. */
function isPlaced({ subject, isOpen, isPronoun }: Mention): boolean {
  return subject.length > 0 || isOpen || isPronoun;
}

/** A run's words, less those that never bind, which become hints. */
function tellingWords(mention: Mention, run: Run, next: Run | undefined, locale: Locale): string[] {
  const { lead, words } = run;
  const hasThing = (some: string[] = []): boolean => some.some((word) => isThing(word, locale));
  // In "is the scarf soft?" and "the most rugged boot" the taste is the very question.
  const isAskedAbout = (at: number): boolean =>
    lead.endsWith('most') ||
    (mention.kind === 'question'
      ? !hasThing(words.slice(at + 1))
      : words.length === 1 && !(next && SOMETHING.test(lead)));
  const isLikeness = LIKENESS.test(next?.lead ?? '') && !hasThing(words) && hasThing(next?.words);
  const isIdle = (word: string, at: number): boolean =>
    isMild(word) ||
    (MY.test(lead) && words.length === 1 && wearerIn(words, locale) !== undefined) ||
    (isTaste(word) && !isAskedAbout(at)) ||
    (isLikeness && !isQuality(word, locale)) ||
    (at === 0 &&
      AMOUNT.test(word) &&
      (hasThing(words.slice(-1)) || SOMETHING.test(next?.lead ?? '')));
  mention.hints.push(...words.filter(isIdle));
  return words.filter((word, at) => !isIdle(word, at));
}

/** Takes a run that comes before any "for", "to" or "that". */
function addToThing(
  mention: Mention,
  { lead, words }: Run,
  next: Run | undefined,
  locale: Locale,
): void {
  const isStory = mention.kind === 'remark';
  // "The dog chewed my scarf" is about the scarf.
  const isNearer =
    isStory &&
    MY.test(lead) &&
    !isThing(mention.head ?? '', locale) &&
    words.some((word) => isThing(word, locale));
  if (isPlaced(mention) && !isNearer) {
    mention.details.push(...words);
  } else if (isStory && !DETERMINER.test(lead)) {
    mention.hints.push(...words);
  } else if (/^ones?\b(?! size)/.test(next?.lead ?? '')) {
    mention.isPronoun = true;
    mention.details.push(...words);
  } else if (/\b(?:in|with)$/.test(lead)) {
    mention.details.push(...words);
  } else {
    mention.subject = isStory ? upToThing(words, locale) : words;
    // An article makes a noun of a quality: "a light".
    const counted = /\ban?$/.test(lead)
      ? words.findLast((word) => standsForThing(word, locale))
      : undefined;
    mention.head = headOf(mention.subject, locale) ?? counted;
    mention.isOwned = MY.test(lead) && words.length > 0;
  }
}

export function mentionIn({ kind, words: all }: Clause, locale: Locale): Mention {
  const isStory = kind === 'remark';
  const mention: Mention = {
    kind,
    subject: [],
    details: [],
    duties: [],
    hints: [],
    isOpen: false,
    isPronoun: false,
    isOwned: false,
    isReport: isStory && REPORT.test(all.join(' ')),
  };
  // Nothing in a question is idle: "is it good for running?", "do you ship to Peru?"
  const isStrict = !isStory && (kind === 'question' || all.some(topicOf));
  const runs = runsOf(all, locale);
  /** Where the words go once the clause has moved on from the thing itself. */
  let rest: string[] | undefined;

  for (const [place, run] of runs.entries()) {
    const { lead } = run;
    const words = tellingWords(mention, run, runs[place + 1], locale);
    if (mention.subject.length === 0 && !rest) {
      mention.isOpen ||= SOMETHING.test(lead);
      mention.isPronoun ||= PRONOUN.test(lead) && !isStory && !isNamed(lead, words, locale);
    }
    const placed = isPlaced(mention);
    const isPurpose = FOR.test(lead) && (placed || OPENS_WITH_PURPOSE.test(lead));
    if (isPurpose) mention.wearer ??= wearerIn(run.words, locale);
    if (!isStrict && (isPurpose || (placed && CIRCUMSTANCE.test(lead)))) rest ??= mention.hints;
    else if (placed && RELATIVE.test(lead)) rest ??= mention.duties;

    if (!rest) {
      addToThing(mention, { lead, words }, runs[place + 1], locale);
      continue;
    }
    const isFitting = isPurpose && mention.subject.some((word) => isFitted(word, locale));
    // "That is not red" must not be taken for a wish for red.
    const refuses =
      words.some((word) => REFUSAL.test(word)) && all.some((word) => isQuality(word, locale));
    for (const word of words) {
      const binds =
        isFitting ||
        refuses ||
        (isPurpose && (isAudience(word, locale) || isDemanding(word))) ||
        isVariant(lead, word, locale);
      (binds ? mention.details : rest).push(word);
    }
  }
  return mention;
}

/** In "is it a download" the pronoun is the subject, and in "one hoodie" it is not. */
function isNamed(lead: string, words: string[], locale: Locale): boolean {
  return (
    /\b(?:one|another|replacement|of (?:the|your|those))$/.test(lead) &&
    headOf(words, locale) !== undefined
  );
}

export function wearerIn(words: string[], locale: Locale): Wearer | undefined {
  return WEARERS.find((wearer) => words.some((word) => synonymsOf(word, locale).includes(wearer)));
}

export function isFitted(word: string, locale: Locale): boolean {
  return synonymsOf(word, locale).some((each) => FITTED.test(each));
}

/** "A hoodie for my son in green" is still a green hoodie. */
function isVariant(lead: string, word: string, locale: Locale): boolean {
  return HAVING.test(lead) && !DETERMINER.test(lead) && isQuality(word, locale);
}

/** In a story the verb follows without a gap: "my mouse died". */
function upToThing(words: string[], locale: Locale): string[] {
  const end = words.findLastIndex((word) => isThing(word, locale));
  return end < 0 ? words : words.slice(0, end + 1);
}
