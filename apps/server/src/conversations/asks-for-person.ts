import { PERSON_PHRASES, type PersonPhrases } from './person-phrases';

/** How far before a request a negation still bears on it. */
const NEGATION_REACH = 40;

interface Matcher {
  request: RegExp;
  /** Matches the text before a request that is being turned down. */
  refusal: RegExp;
}

function compile(phrases: PersonPhrases): Matcher {
  const { human, someone, filler, want, talkTo, tail, please, negation, idioms } = phrases;
  const fillers = `(?:(?:${filler}) ){0,3}`;
  const shapes = [
    `\\b(?:${talkTo}) ${fillers}(?:${human}|${someone})\\b`,
    `\\b(?:${want}) ${fillers}(?:${human})(?:$| (?:${tail}|${please})\\b)`,
    `^(?:(?:${please}) ){0,2}${fillers}(?:${human})(?: (?:${please})){0,2}$`,
    `\\b(?:${idioms})\\b`,
  ];
  return {
    request: new RegExp(shapes.join('|')),
    refusal: new RegExp(`\\b(?:${negation})(?: \\w+){0,2} $`),
  };
}

// Visitors do not always write in their browser's language, so every language is tried.
const MATCHERS = Object.values(PERSON_PHRASES).map(compile);

function clausesOf(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .split(/[.,;:!?\n]+/)
    .map((clause) => clause.replace(/[^\p{Letter}\d]+/gu, ' ').trim());
}

function isRequest(clause: string, { request, refusal }: Matcher): boolean {
  const start = clause.search(request);
  return start >= 0 && !refusal.test(clause.slice(Math.max(0, start - NEGATION_REACH), start));
}

/** Whether a visitor's line asks to be answered by a person. */
export function asksForPerson(text: string): boolean {
  return clausesOf(text).some((clause) => MATCHERS.some((matcher) => isRequest(clause, matcher)));
}
