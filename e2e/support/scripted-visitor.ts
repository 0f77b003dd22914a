import {
  ApiError,
  type ClientEvents,
  type Message,
  type MessageInput,
  type MessagePage,
  type VisitorChanges,
  type VisitorEvents,
} from '@live-chat/protocol';
import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import type { ApiClient } from '../../apps/server/test/support/api-client';

export interface VisitorOptions {
  name?: string;
  email?: string;
  language?: string;
  pageUrl?: string;
}

/** A visitor without a browser: the bubble's calls and socket, driven by a test. */
export class ScriptedVisitor {
  /** Every `message:new` so far, the visitor's own included. */
  readonly received: Message[] = [];

  private constructor(
    private readonly server: ApiClient,
    private readonly origin: string,
    readonly token: string,
    readonly socket: Socket<VisitorEvents, ClientEvents>,
  ) {
    socket.on('message:new', (message) => this.received.push(message));
  }

  static async arrive(
    server: ApiClient,
    site: { publicKey: string; domains: string[] },
    options: VisitorOptions = {},
  ): Promise<ScriptedVisitor> {
    const origin = `http://${site.domains[0] ?? ''}`;
    const { language = 'en', pageUrl = `${origin}/products/linen-shirt`, ...details } = options;
    const { visitorToken: token } = await server.call<{ visitorToken: string }>(
      'POST',
      '/visitor/sessions',
      { headers: { origin }, body: { publicKey: site.publicKey, pageUrl, language } },
    );
    const socket = io(`${server.url}/visitor`, {
      auth: { token },
      extraHeaders: { origin },
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelay: 100,
      reconnectionDelayMax: 500,
    });
    const visitor = new ScriptedVisitor(server, origin, token, socket);
    await new Promise<void>((resolve, reject) => {
      socket.once('connect', resolve).once('connect_error', reject);
    });
    if (Object.keys(details).length > 0) await visitor.update(details);
    return visitor;
  }

  async send(text: string, attachments?: MessageInput['attachments']): Promise<Message> {
    const input = { clientId: randomUUID(), text, attachments };
    const ack = await this.socket.emitWithAck('message:send', input);
    if (!ack.ok) throw ApiError.from(ack.error);
    return ack.message;
  }

  typing(active = true): void {
    this.socket.emit('typing', { active });
  }

  /** Marks as seen everything that is stored. */
  async seeAll(): Promise<void> {
    const last = (await this.stored()).at(-1);
    if (last) this.socket.emit('seen', { seq: last.seq });
  }

  async update(changes: VisitorChanges): Promise<void> {
    await this.call('PATCH', '/visitor/me', changes);
  }

  /** The newest 200 entries of the conversation, as the server holds them. */
  async stored(): Promise<Message[]> {
    return (await this.call<MessagePage>('GET', '/visitor/messages?limit=200')).items;
  }

  /** The texts of the team's stored replies, in order. */
  async replies(): Promise<string[]> {
    return (await this.stored())
      .filter(({ sender }) => sender === 'member')
      .map(({ text }) => text);
  }

  leave(): void {
    this.socket.close();
  }

  private call<Body>(method: string, path: string, body?: object): Promise<Body> {
    const { origin, token } = this;
    return this.server.call(method, path, { token, body, headers: { origin } });
  }
}
