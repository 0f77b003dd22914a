/** The words that a question is read by. The catalog's own are corrected against the catalog. */
const KEY_WORDS = `something anything looking searching please thanks wondering interested recommend available
  cheapest cheaper expensive shipping delivery deliver return returns refund warranty guarantee payment
  birthday girlfriend boyfriend husband daughter colour would about under which price`;
/** Real words that are one slip away from those. */
const NO_SLIPS = new Set(['sipping', 'tanks', 'thank']);
const SHORTEST_WITH_GAP = 6;

/** The word with an inner letter dropped, doubled or swapped with the next. */
export function slipsOf(word: string): string[] {
  return word.split('').flatMap((letter, at) => {
    if (at === 0) return [];
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    const swapped = before + after.slice(0, 1) + letter + after.slice(1);
    const dropped = word.length < SHORTEST_WITH_GAP ? [] : [before + after];
    return [swapped, before + letter + letter + after, ...dropped];
  });
}

const WORDS = KEY_WORDS.split(/\s+/);
const MEANT = new Map(
  WORDS.flatMap((word) => slipsOf(word).map((slip): [string, string] => [slip, word])).filter(
    ([slip]) => !WORDS.includes(slip) && !NO_SLIPS.has(slip),
  ),
);

/** From "somthing" to "something". */
export function mendSlip(word: string): string {
  return MEANT.get(word) ?? word;
}
