import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Attachment, ErrorBody, Me, NewSite, Site, TokenPair } from '@live-chat/protocol';

export interface CallOptions {
  token?: string;
  /** Sent as JSON, unless it is a FormData. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Answer<Body> {
  status: number;
  headers: Headers;
  body: Body;
  error?: ErrorBody;
}

export interface TestUser extends TokenPair {
  id: string;
  email: string;
  accountId: string;
}

export interface SignInMail {
  text: string;
  link: string;
  token: string;
  code: string;
}

/** Uses a server from outside, as a client would, whichever process it runs in. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly dataDir: string,
  ) {}

  async request<Body = unknown>(
    method: string,
    path: string,
    { token, body, headers }: CallOptions = {},
  ): Promise<Answer<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, this.url), {
      method,
      redirect: 'manual',
      headers: {
        // A kept connection would be found dead after a restart.
        connection: 'close',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answersJson = response.headers.get('content-type')?.startsWith('application/json');
    const content = (await (answersJson ? response.json() : response.text())) as Body & {
      error?: ErrorBody;
    };
    return {
      status: response.status,
      headers: response.headers,
      body: content,
      error: content.error,
    };
  }

  /** The body of a call that must succeed. */
  async call<Body = unknown>(method: string, path: string, options?: CallOptions): Promise<Body> {
    const { status, body, error } = await this.request<Body>(method, path, options);
    if (status >= 400) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(error)}`);
    return body;
  }

  /** The newest sign-in mail that was saved for an address. */
  async signInMail(email: string): Promise<SignInMail> {
    const folder = join(this.dataDir, 'mail');
    for (const file of (await readdir(folder)).sort().reverse()) {
      const text = await readFile(join(folder, file), 'utf8');
      const [link, token] = /http\S+\/auth\/link\?token=(\w+)/.exec(text) ?? [];
      const code = /^\d{8}$/m.exec(text)?.[0];
      if (text.startsWith(`To: ${email}\n`) && link && token && code)
        return { text, link, token, code };
    }
    throw new Error(`No sign-in mail for ${email}`);
  }

  async signIn(email = `${randomUUID()}@example.com`): Promise<TestUser> {
    await this.call('POST', '/auth/email/start', { body: { email } });
    const { token } = await this.signInMail(email);
    const tokens = await this.call<TokenPair>('POST', '/auth/email/verify', { body: { token } });
    const { user, account } = await this.call<Me>('GET', '/me', { token: tokens.sessionToken });
    return { ...tokens, id: user.id, email, accountId: account.id };
  }

  createSite(owner: TestUser, site: Partial<NewSite> = {}): Promise<Site> {
    const body = { name: 'Test shop', domains: ['shop.test'], ...site };
    return this.call('POST', '/sites', { token: owner.sessionToken, body });
  }

  upload(
    token: string,
    file = new File(['hello'], 'note.txt', { type: 'text/plain' }),
  ): Promise<Attachment> {
    const body = new FormData();
    body.set('file', file);
    return this.call('POST', '/uploads', { token, body });
  }
}
