import { randomUUID } from 'node:crypto';
import { ApiError } from '@live-chat/protocol';
import type { ApiClient, TestUser } from '../../../../apps/server/test/support/api-client';
import { OWN_CONVERSATION, TeamClient, VisitorClient } from '../../src';
import { FaultyWire, type Weather } from './faulty-wire';
import { MemoryStorage } from './memory-storage';

type Person = { member: TestUser; conversationId: string } | { visitorToken: string };

/** One person's phone or browser: its storage outlives the client that runs on it. */
export class Device {
  /** The texts that this person sent, in order. */
  readonly sent: string[] = [];
  readonly storage = new MemoryStorage();
  readonly conversationId: string;
  client: TeamClient | VisitorClient;
  wire: FaultyWire;

  constructor(
    readonly name: string,
    private readonly person: Person,
    private readonly server: ApiClient,
    private readonly weather: Weather,
  ) {
    this.conversationId = 'member' in person ? person.conversationId : OWN_CONVERSATION;
  }

  get thread() {
    const { client } = this;
    return client instanceof TeamClient ? client.threads.get(this.conversationId) : client.thread;
  }

  get conversation() {
    const { client } = this;
    if (client instanceof TeamClient) return client.conversations.get(this.conversationId);
    return client.store.getState().conversation;
  }

  /** Kills the running client, if any, and starts another on the same storage. */
  async launch() {
    this.client?.stop();
    const isUnplugged = this.wire?.isUnplugged ?? false;
    this.client =
      'member' in this.person ? this.teamClient(this.person) : this.visitorClient(this.person);
    this.wire.isUnplugged = isUnplugged;
    await this.client.start();
    if (this.client instanceof TeamClient) this.client.open(this.conversationId);
  }

  async send() {
    const text = `${this.name} ${this.sent.length}`;
    this.sent.push(text);
    await this.client.sendText(this.conversationId, text);
  }

  unplug() {
    this.wire.isUnplugged = true;
    this.wire.disconnect();
  }

  plugIn() {
    this.wire.isUnplugged = false;
    if (!this.client.link.isOnline) this.client.resume();
  }

  private teamClient({ member }) {
    const { call, ...host } = this.host('/', member.sessionToken);
    const api = {
      sites: () => call('GET', '/sites'),
      counts: () => call('GET', '/conversations/counts'),
      conversations: (query) => call('GET', '/conversations', query),
      conversation: (id) => call('GET', `/conversations/${id}`),
      messages: (id, query) => call('GET', `/conversations/${id}/messages`, query),
      act: (id, action) => call('POST', `/conversations/${id}/${action}`),
    };
    return new TeamClient({ ...host, api, userId: member.id });
  }

  private visitorClient({ visitorToken }) {
    const { call, ...host } = this.host('/visitor', visitorToken);
    const api = {
      me: () => call('GET', '/visitor/me'),
      messages: (query) => call('GET', '/visitor/messages', query),
    };
    return new VisitorClient({ ...host, api });
  }

  private host(namespace: string, token: string) {
    const wire = new FaultyWire(this.server.url + namespace, token, this.weather);
    this.wire = wire;
    const call = async (method, path, query = {}) => {
      if (wire.isUnplugged) throw new Error('Offline');
      const given = Object.entries(query).filter(([, value]) => value !== undefined);
      const address = `${path}?${new URLSearchParams(given)}`;
      const { body, error } = await this.server.request(method, address, {
        token,
        headers: { connection: 'keep-alive' },
      });
      if (error) throw ApiError.from(error);
      return this.weather.carryAnswer(body);
    };
    return { call, wire, storage: this.storage, scope: this.name, newId: randomUUID };
  }
}
