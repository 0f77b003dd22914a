import { ApiError, type Me, type TokenPair } from '@live-chat/protocol';
import { createStore } from 'zustand/vanilla';
import {
  identityOf,
  isActive,
  type ActiveSession,
  type Session,
  type SessionVault,
} from './session';

interface Renewal {
  session: ActiveSession;
  /** False if the tokens were found in the vault, where they may have aged. */
  isFresh: boolean;
}

const signedOut = (): ApiError => new ApiError('unauthorized', 'Not signed in');

const isUnauthorized = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'unauthorized';

/** Holds the session and rotates its tokens. Only the server's own refusal ends a sign-in. */
export class SessionKeeper {
  readonly store = createStore<{ isLoaded: boolean; session: Session | null }>(() => ({
    isLoaded: false,
    session: null,
  }));

  private lastTurn: Promise<unknown> = Promise.resolve();
  /** Under way, by the token that they replace. */
  private readonly renewals = new Map<string, Promise<Renewal>>();

  constructor(
    private readonly vault: SessionVault,
    private readonly refresh: (session: ActiveSession) => Promise<TokenPair>,
  ) {
    vault.watch(() => void this.load());
  }

  /** The session, or `unauthorized` if there is none. */
  current(): ActiveSession {
    const { session } = this.store.getState();
    if (!isActive(session)) throw signedOut();
    return session;
  }

  async load(): Promise<void> {
    try {
      await this.inTurn(() => this.read());
    } catch {
      // With an unreadable vault the user is asked to sign in, which writes it anew.
      this.store.setState({ isLoaded: true });
    }
  }

  /** Signs in or, with null, out. Returns the session that this ends. */
  replace(session: ActiveSession | null): Promise<Session | null> {
    return this.exclusively(async () => {
      const previous = await this.vault.read().catch(() => null);
      await this.write(session);
      return previous;
    });
  }

  updateProfile(me: Me): Promise<void> {
    return this.exclusively(async () => {
      const stored = await this.read();
      if (stored?.me.user.id === me.user.id) await this.write({ ...stored, me });
    });
  }

  /** Makes a call as the signed-in user, and again with new tokens if they are refused. */
  async authorize<Result>(call: (session: ActiveSession) => Promise<Result>): Promise<Result> {
    let attempt: Renewal = { session: this.current(), isFresh: false };
    for (;;) {
      try {
        return await call(attempt.session);
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
        attempt = await this.renew(attempt);
      }
    }
  }

  /** For a token that the server refused outside `authorize`, such as a socket's. */
  async renewAfterRefusal(session: ActiveSession): Promise<void> {
    await this.renew({ session, isFresh: false });
  }

  private renew(refused: Renewal): Promise<Renewal> {
    const token = refused.session.tokens.sessionToken;
    const renewal =
      this.renewals.get(token) ??
      this.exclusively(() => this.rotate(refused)).finally(() => this.renewals.delete(token));
    this.renewals.set(token, renewal);
    return renewal;
  }

  private async rotate({ session: refused, isFresh }: Renewal): Promise<Renewal> {
    const stored = await this.read();
    // One user's call is never repeated as another.
    if (!isActive(stored) || identityOf(stored) !== identityOf(refused)) throw signedOut();
    if (stored.tokens.sessionToken !== refused.tokens.sessionToken) {
      return { session: stored, isFresh: false };
    }
    try {
      if (isFresh) throw signedOut();
      const session = { ...stored, tokens: await this.refresh(stored) };
      await this.write(session);
      return { session, isFresh: true };
    } catch (error) {
      if (isUnauthorized(error)) await this.write({ ...stored, tokens: null });
      throw error;
    }
  }

  private async read(): Promise<Session | null> {
    const session = await this.vault.read();
    this.store.setState({ isLoaded: true, session });
    return session;
  }

  private async write(session: Session | null): Promise<void> {
    await this.vault.write(session);
    this.store.setState({ isLoaded: true, session });
  }

  private exclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.inTurn(() => this.vault.lock(task));
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(task, task);
    this.lastTurn = turn;
    return turn;
  }
}
