import type { Me, TokenPair } from '@live-chat/protocol';

export interface Session {
  /** The server's base URL. */
  server: string;
  me: Me;
  /** Null once the sign-in has expired. The rest stays, to greet the same user again. */
  tokens: TokenPair | null;
}

export interface ActiveSession extends Session {
  tokens: TokenPair;
}

/** Where the session outlives the app. In a browser, all tabs share it. */
export interface SessionVault {
  read(): Promise<Session | null>;
  write(session: Session | null): Promise<void>;
  /** Runs a task while no other tab runs one. */
  lock<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Calls back when another tab has written. */
  watch(onChange: () => void): void;
}

export function isActive(session: Session | null): session is ActiveSession {
  return Boolean(session?.tokens);
}

/** Names one user on one server. */
export function identityOf({ server, me }: Session): string {
  return `${me.user.id}@${server}`;
}
