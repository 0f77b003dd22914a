import MiniSearch from 'minisearch';
import type { SourcePage } from '../../catalog/source-reader';
import { countryOf, joinCountries, withinUnion } from '../language/countries';
import { namesMoney } from '../language/price-range';
import { framesTopic, topicOf } from '../language/topics';
import { anyOf, sentencesOf, stemOf, wordsOf } from '../language/words';

const PASSAGE_LENGTH = 400;
const HEADING_WORDS = 8;
const SHOWN = 2;
const DURATION =
  anyOf(`(?:hour|day|week|month|year|heure|jour|semaine|hora|dia|semana|ano)s? ans mois mes(?:es|[ei])?
  (?:stunde|woche)n? \\w*(?:tag|monat|jahr)(?:en?)? or[ae] giorn[oi] settiman[ae] ann[oi] lifetime overnight \\d+h`);

export interface Passage {
  text: string;
  /** Absent for a fact from the owner's instructions. */
  page?: Pick<SourcePage, 'url' | 'title'>;
}

function termOf(word: string): string {
  const shared = topicOf(word) ?? countryOf(word);
  return shared ? `#${shared}` : stemOf(word);
}

function isHeading(line: string): boolean {
  return line.endsWith('?') || (wordsOf(line).length <= HEADING_WORDS && !/[.!]$|\d/.test(line));
}

/** A paragraph in runs of whole sentences that are short enough to quote. */
function quotableParts(paragraph: string): string[] {
  const parts: string[] = [];
  for (const sentence of sentencesOf(paragraph)) {
    const joined = `${parts.at(-1) ?? ''} ${sentence}`;
    if (parts.length > 0 && joined.length <= PASSAGE_LENGTH) parts.splice(-1, 1, joined);
    else parts.push(sentence);
  }
  return parts.filter(({ length }) => length <= 2 * PASSAGE_LENGTH);
}

/** Text that can be quoted in answer. A passage matches only if it has every word asked about. */
export class PassageIndex {
  private readonly passages: Passage[] = [];
  private readonly index = new MiniSearch<{ id: number; heading: string; text: string }>({
    fields: ['heading', 'text'],
    tokenize: (text) => joinCountries(wordsOf(text)),
    processTerm: termOf,
    searchOptions: { combineWith: 'AND', boost: { heading: 2 } },
  });

  addFact(text: string): void {
    this.add({ text }, '');
  }

  addPage({ url, title, text }: SourcePage): void {
    let heading = title;
    for (const line of text.split('\n')) {
      if (isHeading(line)) heading = line;
      else
        for (const part of quotableParts(line))
          this.add({ text: part, page: { url, title } }, heading);
    }
  }

  search(words: string[]): Passage[] {
    const found = this.matching(words);
    return found.length > 0 ? found : this.matching(withinUnion(words));
  }

  private matching(words: string[]): Passage[] {
    const topic = words.map(topicOf).find(Boolean);
    const isOnTopic = topic !== undefined;
    const asksTime = words.includes('long');
    const wanted =
      isOnTopic || asksTime ? words.filter((word) => !framesTopic(word, topic)) : words;
    const whole = wanted.length < words.length ? this.index.search(words.join(' ')) : [];
    return (whole.length > 0 ? whole : this.index.search(wanted.join(' ')))
      .flatMap(({ id, match }) => {
        const passage = this.passages[id as number];
        if (!passage) return [];
        if (asksTime && !DURATION.test(wordsOf(passage.text).join(' '))) return [];
        // One word in passing answers nothing, and a product's price is for its card to give.
        const isAboutIt =
          asksTime || wanted.length > 1 || Object.values(match).flat().includes('heading');
        const isPriceList = passage.page !== undefined && namesMoney(passage.text);
        return isOnTopic || (isAboutIt && !isPriceList) ? passage : [];
      })
      .slice(0, SHOWN);
  }

  private add(passage: Passage, heading: string): void {
    const id = this.passages.push(passage) - 1;
    this.index.add({ id, heading, text: passage.text });
  }
}
