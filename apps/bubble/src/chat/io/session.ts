import { isRefusal, primaryLanguage, type NewVisitor } from '@live-chat/protocol';
import type { KeyValueStore } from '@live-chat/sync';
import { get, update } from 'idb-keyval';
import { storagePrefix, type Embed } from '../../shared/embed';
import { tryDatabase } from './database';
import { callServer, type Call } from './http';
import { pageAddress } from './page-address';

/** Tabs that ask for a token within this time of each other are opening at once. */
const SAME_OPENING_MS = 60_000;

interface Claim {
  token: string;
  at: number;
}

/** The visitor's token: one for all the tabs of a shop, made when it is first needed. */
export class Session {
  /** Known by the time there is a token. */
  isLinkExpired = false;

  readonly #key: string;
  #resumeToken: string | undefined;
  #token: Promise<string> | undefined;
  #refused: string | undefined;

  constructor(
    readonly embed: Embed,
    private readonly storage: KeyValueStore,
  ) {
    this.#key = `${storagePrefix(embed.publicKey)}token`;
    this.#resumeToken = embed.resumeToken;
  }

  token(): Promise<string> {
    return (this.#token ??= this.#obtain().catch((error: unknown) => {
      this.#token = undefined;
      throw error;
    }));
  }

  /** The server does not know the token, so the next one asked for is a new visitor's. */
  async forget(): Promise<void> {
    this.#refused = await this.token();
    this.#token = undefined;
  }

  async call<Answer>(path: string, call?: Call): Promise<Answer> {
    return callServer(this.embed.serverUrl + path, { ...call, token: await this.token() });
  }

  async #obtain(): Promise<string> {
    const token = (await this.#resume()) ?? (await this.#stored()) ?? (await this.#create());
    // With storage full, the token still serves this page.
    await Promise.allSettled([this.storage.setItem(this.#key, token)]);
    return token;
  }

  /** An emailed link's conversation takes the place of any that this browser had. */
  async #resume(): Promise<string | undefined> {
    if (!this.#resumeToken) return undefined;
    const body = { publicKey: this.embed.publicKey, token: this.#resumeToken };
    const token = await this.#ask('visitor/resume', body).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      return undefined;
    });
    this.#resumeToken = undefined;
    this.isLinkExpired = !token;
    return token;
  }

  async #stored(): Promise<string | null> {
    const stored = await this.storage.getItem(this.#key);
    return stored && stored !== this.#refused ? stored : null;
  }

  async #create(): Promise<string> {
    const { publicKey, trialToken } = this.embed;
    const language = primaryLanguage(navigator.language);
    const body: NewVisitor = { publicKey, trialToken, language, pageUrl: pageAddress() };
    return this.#agreeWithOtherTabs(await this.#ask('visitor/sessions', body));
  }

  async #ask(path: string, body: object): Promise<string> {
    const url = this.embed.serverUrl + path;
    return (await callServer<{ visitorToken: string }>(url, { method: 'POST', body })).visitorToken;
  }

  /**
   * The first claim wins. It is made in IndexedDB, because localStorage has no transactions and
   * Web Locks are missing on plain http.
   */
  async #agreeWithOtherTabs(token: string): Promise<string> {
    const at = Date.now();
    const stands = (claim: Claim): boolean =>
      claim.token !== this.#refused && at - claim.at < SAME_OPENING_MS;
    const winner = await tryDatabase(async (store) => {
      await update<Claim>(
        this.#key,
        (held) => (held && stands(held) ? held : { token, at }),
        store,
      );
      return get<Claim>(this.#key, store);
    });
    return winner?.token ?? token;
  }
}
