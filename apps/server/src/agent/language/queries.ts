import type { Locale } from '@live-chat/protocol';
import { countryOf } from './countries';
import type { Mention, Wearer } from './mentions';
import { isMild } from './modifiers';
import type { PriceRange } from './price-range';
import { isShopWord, isThing, standsForThing } from './thesaurus';
import { topicOf } from './topics';

/** What a search must match. All its words are folded, and none is filler. */
export interface Query extends PriceRange {
  /** A product must account for each of these. */
  words: string[];
  /** The word that says what kind of thing is wanted. */
  head?: string;
  /** A product must account for one of these, if there are any. */
  duties?: string[];
  /** A product must have none of these. */
  without?: string[];
  /** The ids of products that the visitor has seen and passed over. */
  seen?: string[];
  /** These only put the products in order. */
  hints?: string[];
  /** Asks in English for a kind of thing by its one word: "an iron", "birds". */
  wantsKind?: boolean;
  /** Asks for "something", which a description may be enough to find. */
  isOpen?: boolean;
  /** Asks about a product, so its name need not be the head: "is the Rover waterproof?" */
  isAbout?: boolean;
  /** Whom a present is for. A product that is labelled for the other sex alone is left out. */
  wearer?: Wearer;
  order?: 'cheapest' | 'dearest';
  locale?: Locale;
}

const wordsIn = ({ subject, details }: Mention): string[] => [...subject, ...details];
const isDetail = ({ subject, details }: Mention): boolean =>
  subject.length === 0 && details.length > 0;
const asks = ({ kind, isOpen }: Mention): boolean =>
  kind === 'request' || kind === 'question' || (kind === 'fragment' && isOpen);

/** The binding clauses say what must match, and the others only give hints. */
function queryOf(binding: Mention[], all: Mention[]): Query {
  const story = all.filter((mention) => !binding.includes(mention));
  const named = binding.filter(({ head }) => head !== undefined);
  const head = (named.find(({ kind }) => kind !== 'question') ?? named[0])?.head;
  const words = [...new Set(binding.flatMap(wordsIn))];
  const duties = binding.flatMap((mention) => mention.duties);
  const purposes = binding.flatMap(({ hints }) => hints).filter((word) => !isMild(word));
  const isOpen = head === undefined && binding.some((each) => each.isOpen || each.isPronoun);
  if (isOpen && words.length === 0 && purposes.length + duties.length > 0) {
    return { words, duties, hints: purposes, isOpen };
  }
  const hints = [
    ...all.flatMap((mention) => mention.hints),
    ...story.flatMap((mention) => [...wordsIn(mention), ...mention.duties]),
  ];
  const wearer = binding.find((mention) => mention.wearer)?.wearer;
  const isAbout = binding.some(({ kind }) => kind === 'question');
  return { words, head, duties, hints, isAbout, wearer, isOpen: isOpen && words.length > 0 };
}

/** Where the thing may be named, when the asking clause leaves it out. */
function antecedents(mentions: Mention[], binding: Mention[]): Mention[] {
  const asking = mentions.filter(asks);
  // "Is that normal?" asks nothing that a card could answer.
  const isShopping = asking.some(
    (each) => each.kind !== 'question' || each.isOpen || each.details.length > 0 || each.isPronoun,
  );
  // "I have a tent, got anything for it?" asks for no tent.
  const wantsAnother = asking.some(({ isOpen }) => isOpen);
  const isAfterPurpose = asking.some(({ isOpen, hints }) => isOpen && !hints.every(isMild));
  return mentions.filter((mention) => {
    if (binding.includes(mention) || wordsIn(mention).length === 0) return false;
    if (mention.kind === 'remark') return isShopping && !wantsAnother && !!mention.head;
    if (mention.isOwned) return false;
    return mention.kind === 'fragment' || !isAfterPurpose;
  });
}

/** "Something to sit on" is a seat. */
function byUse({ words, hints = [], isOpen }: Query, locale: Locale): Query[] {
  const use = hints.find((word) => !isShopWord(word, locale) && standsForThing(word, locale));
  if (!isOpen || use === undefined) return [];
  const named = hints.filter((word) => isShopWord(word, locale));
  return [{ words: [use, ...words, ...named], head: use, hints, wantsKind: false }];
}

/** One search for each thing in "a hat and a scarf". None unless there are several. */
export function wishesIn(mentions: Mention[], locale: Locale): Query[] {
  const wishes = mentions.filter(
    ({ kind, head, isOwned }) =>
      !isOwned &&
      head !== undefined &&
      (kind === 'request' || (kind === 'fragment' && isThing(head, locale))),
  );
  const isList = wishes.length > 1 && wishes.every(({ head = '' }) => isThing(head, locale));
  return isList ? wishes.map((wish) => queryOf([wish], [wish])) : [];
}

/** What is supposed or told beside a question on a policy does not change its answer. */
function onPolicy(binding: Mention[], mentions: Mention[], locale: Locale): Query[] {
  const asking = binding.filter((mention) => wordsIn(mention).some(topicOf));
  const others = binding.filter((mention) => !asking.includes(mention)).flatMap(wordsIn);
  const words = asking.flatMap(wordsIn);
  // "I am in Lyon, do you ship to France?" needs no Lyon, but "…do you ship here?" does.
  const isSelfContained =
    words.some(countryOf) || !words.some((word) => topicOf(word) === 'shipping');
  const isOnlyQuestion = binding.every((each) => asking.includes(each) || each.kind !== 'request');
  const isAside = others.length > 0 && !others.some((word) => isThing(word, locale));
  return asking.length > 0 && isAside && isSelfContained && isOnlyQuestion
    ? [queryOf(asking, mentions)]
    : [];
}

/** The ways to read a message as a search, likeliest first. There is always one. */
export function queriesOf(mentions: Mention[], locale: Locale): [Query, ...Query[]] {
  const hasShopWord = (mention: Mention): boolean =>
    wordsIn(mention).some((word) => isShopWord(word, locale) || topicOf(word));
  const binding = mentions.filter(
    (mention) =>
      asks(mention) || (mention.kind === 'fragment' && (hasShopWord(mention) || isDetail(mention))),
  );
  const whole = queryOf(binding, mentions);

  if (whole.head === undefined) {
    const [first = whole, ...others] = antecedents(mentions, binding).map((named) => {
      const query = queryOf([named, ...binding], mentions);
      // What someone likes is a theme, and need not be the kind of thing.
      const isTheme =
        named.kind === 'liking' &&
        binding.some(({ isOpen }) => isOpen) &&
        named.subject.length === 1;
      return { ...query, wantsKind: isTheme ? false : undefined };
    });
    return [first, ...others, ...byUse(whole, locale)];
  }
  // "Long shot, but do you have mugs?"
  const last = binding.findLast(({ kind, head }) => kind === 'request' && head !== undefined);
  const isPreamble = (mention: Mention, place: number): boolean => {
    if (last === undefined || place >= binding.indexOf(last)) return false;
    return mention.kind === 'fragment'
      ? mention.head !== undefined
      : mention.kind === 'request' && !hasShopWord(mention);
  };
  const pointed = binding.filter((mention, place) => !isPreamble(mention, place));
  const shorter = pointed.length < binding.length ? [queryOf(pointed, mentions)] : [];
  return [whole, ...shorter, ...onPolicy(binding, mentions, locale)];
}
