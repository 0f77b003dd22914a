/** A name or a flag without its capitals, accents and punctuation: "Vorrätig?" is "vorratig". */
export function words(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replaceAll('ß', 'ss')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}
