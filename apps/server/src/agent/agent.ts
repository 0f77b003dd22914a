import type { Card, Message } from '@live-chat/protocol';

export interface AgentQuestion {
  siteId: string;
  domains: string[];
  /** The owner's written instructions. */
  instructions: string;
  /** The visitor's language, such as "pt". */
  language: string;
  /** What was said before, oldest first, without state changes. */
  history: Message[];
  /** The visitor's lines that await an answer, oldest first. */
  burst: Message[];
}

export type AgentAnswer =
  | { type: 'reply'; text: string; cards?: Card[]; language?: string }
  | { type: 'hand_over'; reason: 'beyond_agent' | 'asked_for_person' };

/**
 * Works out an answer and stores nothing: the runner decides whether it is still wanted.
 * `signal` aborts when it no longer is.
 */
export interface Agent {
  answer(question: AgentQuestion, signal: AbortSignal): Promise<AgentAnswer>;
}

export const BEYOND_AGENT: AgentAnswer = { type: 'hand_over', reason: 'beyond_agent' };
