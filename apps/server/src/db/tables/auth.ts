import type { Locale } from '@live-chat/protocol';

export interface SignInRow {
  tokenHash: string;
  codeHash: string;
  email: string;
  locale: Locale;
  wrongGuesses: number;
  usedAt: string | null;
  createdAt: string;
}

export interface SessionRow {
  id: string;
  userId: string;
  /** The number of the newest refresh token. */
  generation: number;
  /** The number of the token that was exchanged for it. */
  parentGeneration: number | null;
  refreshedAt: string;
  createdAt: string;
}

export interface AuthTables {
  signIns: SignInRow;
  sessions: SessionRow;
}
