/** A web address, or a word with the punctuation inside it. Spaced digits make one number. */
const TOKEN =
  /https?:\/\/\S*[^\s.,;:!?)]|[\p{sc=Latin}\d](?:(?:[\p{sc=Latin}\d@.,:/_+=?&%#~-]|(?<=\d) (?=\d))*[\p{sc=Latin}\d/])?/giu;

/** Links, domains, email addresses, numbers, and codes such as "SKU-12". */
const isVerbatim = (token: string): boolean => /[\d@]|:\/\/|\.\p{L}{2}/u.test(token);

/** A count stays in sight, since the words around it agree with it. */
const isCount = (token: string): boolean => /^\d{1,2}$/.test(token);

/** Engines pass a number this short through as it is, and build the sentence around it. */
const FIRST_STAND_IN = 100;

const numbersIn = (text: string): string => (text.match(/\d+/g) ?? []).sort().join();

/** The part of a text that is language, with single spaces between the words. */
export function proseOf(text: string): string {
  const prose = text.replace(TOKEN, (token) => (isVerbatim(token) ? ' ' : token));
  return (prose.match(/\p{L}[\p{L}\p{M}'’]*/gu) ?? []).join(' ');
}

/** Hides from `translate` what must not change. Null if it fails, or loses or alters a number. */
export async function keepingVerbatim(
  text: string,
  translate: (masked: string) => Promise<string | null>,
): Promise<string | null> {
  const hidden: string[] = [];
  const masked = text.replace(TOKEN, (token) =>
    isVerbatim(token) && !isCount(token) ? String(FIRST_STAND_IN + hidden.push(token) - 1) : token,
  );
  const translated = await translate(masked);
  if (!translated || numbersIn(translated) !== numbersIn(masked)) return null;
  return translated.replace(/\d+/g, (number) => hidden[Number(number) - FIRST_STAND_IN] ?? number);
}
