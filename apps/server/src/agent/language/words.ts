import { fold } from '../../catalog/fold';

/** The folded words of a text. "Men's" is one word, as shops often write it. */
export function wordsOf(text: string): string[] {
  return (
    fold(text)
      .replace(/['’]s\b/g, 's')
      .match(/[\p{Letter}\d]+/gu) ?? []
  );
}

const ENDINGS: [RegExp, string][] = [
  [/(?<=\p{Letter}{2}[^s])s$/u, ''],
  [/(?<=\p{Letter}[ae]u)x$/u, ''],
  [/(?<=\p{Letter}{4}i)z(?=ed$)/u, 's'],
  [/(?<=\p{Letter}{3})(?:ie|y)$/u, 'i'],
  [/(?<=\p{Letter}{4})(?:ed|en|[aeio])$|(?<=\p{Letter}{2}x)e$/u, ''],
];

/**
 * What a word shares with its regular plural in any of the six languages. Short words keep their
 * last vowel, or "cape" would be a cap.
 */
export function stemOf(word: string): string {
  return ENDINGS.reduce((stem, [ending, rest]) => stem.replace(ending, rest), word);
}

export function stemsOf(text: string): string[] {
  return wordsOf(text).map(stemOf);
}

/** Matches any of these alternatives as whole words. Spaces part them, and "_" is a space. */
export function anyOf(alternatives: string, flags?: string): RegExp {
  const pattern = alternatives.trim().split(/\s+/).join('|').replaceAll('_', ' ');
  return new RegExp(`\\b(?:${pattern})\\b`, flags);
}

export function sentencesOf(text: string): string[] {
  return text
    .split(/\n|(?<=[.!?])\s+(?=[^\p{Lowercase_Letter}\d])/u)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}
