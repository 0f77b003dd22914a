import type { Conversation, Message, MessageInput, Page } from '@live-chat/protocol';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import type { TestServer } from '../../apps/server/test/support/test-server';

/** The owner without the app: a socket and calls, for a site with one conversation. */
export class ScriptedTeam {
  readonly socket: Socket;

  constructor(
    private readonly server: TestServer,
    readonly token: string,
  ) {
    this.socket = io(server.url, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelay: 100,
    });
  }

  /** At once, without waiting out the backoff. */
  reconnect() {
    this.socket.disconnect().connect();
  }

  async conversations() {
    return (await this.get<Page<Conversation>>('/conversations')).items;
  }

  /** Waits for the visitor's first message. */
  async conversation() {
    await expect.poll(() => this.conversations()).toHaveLength(1);
    return (await this.conversations())[0];
  }

  async visitorMessages() {
    const { id } = await this.conversation();
    const { items } = await this.get<Page<Message>>(`/conversations/${id}/messages?limit=200`);
    return items.filter(({ sender }) => sender === 'visitor');
  }

  async visitorTexts() {
    return (await this.visitorMessages()).map(({ text }) => text);
  }

  async reply(text: string, attachments?: MessageInput['attachments']): Promise<Message> {
    const { id: conversationId } = await this.conversation();
    const input = { conversationId, clientId: randomUUID(), text, attachments };
    const ack = await this.socket.emitWithAck('message:send', input);
    expect(ack).toMatchObject({ ok: true });
    return ack.message;
  }

  async type() {
    this.socket.emit('typing', { conversationId: (await this.conversation()).id, active: true });
  }

  async read() {
    const { id, lastSeq } = await this.conversation();
    this.socket.emit('seen', { conversationId: id, seq: lastSeq });
  }

  private get<Body>(path: string) {
    return this.server.call<Body>('GET', path, { token: this.token });
  }
}
