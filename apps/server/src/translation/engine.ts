export interface Phrase {
  text: string;
  from: string;
  to: string;
}

/** Answers null for languages that it does not have, and throws if it fails. */
export type Engine = (phrase: Phrase, signal: AbortSignal) => Promise<string | null>;
