import { fold } from '../fold';

/** A name or a flag without its capitals, accents and punctuation: "Vorrätig?" is "vorratig". */
export function words(text: string): string {
  return fold(text.normalize('NFKC'))
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}
