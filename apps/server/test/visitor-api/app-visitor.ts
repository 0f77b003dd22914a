import { randomUUID } from 'node:crypto';
import type { Message } from '@live-chat/protocol';
import type { z } from 'zod';
import type { updatesSchema } from '../../src/visitor-api/updates';
import type { Answer, ApiClient } from '../support/api-client';
import { connectMember } from '../support/chat-clients';

type Updates = z.infer<typeof updatesSchema>;

export const APP_ID = 'com.example.Linen_Shop';
export const PATIENCE = { timeout: 15_000, interval: 10 };

/** A visitor without a socket, who keeps their cursor as an SDK does. */
class AppVisitor {
  private cursor?: string;

  constructor(
    private readonly api: ApiClient,
    private readonly token: string,
  ) {}

  post(path: string, body: unknown): Promise<Answer<Message>> {
    return this.api.request('POST', `/visitor/${path}`, { token: this.token, body });
  }

  request(query: string): Promise<Answer<Updates>> {
    return this.api.request('GET', `/visitor/updates?${query}`, { token: this.token });
  }

  async poll(query = ''): Promise<Updates> {
    const { status, body } = await this.request(
      this.cursor ? `${query}&cursor=${this.cursor}` : query,
    );
    if (status !== 200) throw new Error(`The poll was refused: ${JSON.stringify(body)}`);
    this.cursor = body.cursor;
    return body;
  }
}

/** A site that lists an app, its owner on a socket, and a visitor who has said "hi". */
export async function openApp(api: ApiClient, visitorsNode = api) {
  const user = await api.signIn();
  const site = await api.createSite(user, { domains: [APP_ID] });
  const owner = await connectMember(api, user);
  const body = { publicKey: site.publicKey, appId: APP_ID, language: 'en' };
  const session = await api.call<{ visitorToken: string }>('POST', '/visitor/app-sessions', {
    body,
  });
  const app = new AppVisitor(visitorsNode, session.visitorToken);
  const { body: first } = await app.post('messages', { clientId: randomUUID(), text: 'hi' });
  return { user, site, owner, app, conversationId: first.conversationId };
}
