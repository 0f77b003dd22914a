import { randomUUID } from 'node:crypto';
import type {
  Conversation,
  ConversationAction,
  Message,
  MessageInput,
  MessagePage,
  SendAck,
  Site,
  TeamEvents,
  VisitorState,
} from '@live-chat/protocol';
import { io, type Socket } from 'socket.io-client';
import type { Answer, ApiClient, TestUser } from './api-client';

type EventName = keyof TeamEvents;
type Payload<Name extends EventName> = Parameters<TeamEvents[Name]>[0];
type SendOptions = Partial<MessageInput> & { conversationId?: string };

/** A real socket that remembers all it is sent. It does not reconnect by itself. */
abstract class Peer {
  readonly socket: Socket;
  readonly log: { name: string; payload: unknown }[] = [];

  constructor(
    protected readonly api: ApiClient,
    namespace: string,
    readonly token: string,
  ) {
    this.socket = io(api.url + namespace, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      reconnection: false,
    });
    this.socket.onAny((name: string, payload: unknown) => this.log.push({ name, payload }));
  }

  connect(): Promise<this> {
    return new Promise((resolve, reject) => {
      this.socket
        .once('connect', () => resolve(this))
        .once('connect_error', reject)
        .connect();
    });
  }

  received<Name extends EventName>(name: Name): Payload<Name>[] {
    return this.log
      .filter((event) => event.name === name)
      .map((event) => event.payload as Payload<Name>);
  }

  trySend(text: string, options: SendOptions = {}): Promise<SendAck> {
    return this.socket.emitWithAck('message:send', {
      clientId: randomUUID(),
      text,
      ...options,
    }) as Promise<SendAck>;
  }

  async send(text: string, options?: SendOptions): Promise<Message> {
    const ack = await this.trySend(text, options);
    if (!ack.ok) throw new Error(`The send was refused: ${JSON.stringify(ack.error)}`);
    return ack.message;
  }

  /** A refused send goes through the writer, so all that was written before has now arrived. */
  abstract settle(): Promise<void>;
}

export class MemberPeer extends Peer {
  constructor(api: ApiClient, user: TestUser) {
    super(api, '/', user.sessionToken);
  }

  async settle(): Promise<void> {
    await this.trySend('Anyone?', { conversationId: randomUUID() });
  }

  act(conversationId: string, action: ConversationAction): Promise<Answer<Conversation>> {
    return this.api.request('POST', `/conversations/${conversationId}/${action}`, {
      token: this.token,
    });
  }

  get<Body>(path: string): Promise<Body> {
    return this.api.call('GET', path, { token: this.token });
  }

  conversation(id: string): Promise<Conversation> {
    return this.get(`/conversations/${id}`);
  }

  async messages(conversationId: string): Promise<Message[]> {
    return (await this.get<MessagePage>(`/conversations/${conversationId}/messages?limit=200`))
      .items;
  }
}

export class VisitorPeer extends Peer {
  constructor(api: ApiClient, token: string) {
    super(api, '/visitor', token);
  }

  async settle(): Promise<void> {
    await this.trySend('Anyone?', { attachments: [{ key: 'none' }] });
  }

  state(): Promise<VisitorState> {
    return this.api.call('GET', '/visitor/me', { token: this.token });
  }

  messages(): Promise<MessagePage> {
    return this.api.call('GET', '/visitor/messages?limit=200', { token: this.token });
  }
}

export async function newVisitorToken(
  api: ApiClient,
  site: Site,
  language = 'en-GB',
): Promise<string> {
  const origin = `https://${site.domains[0]}`;
  const { visitorToken } = await api.call<{ visitorToken: string }>('POST', '/visitor/sessions', {
    headers: { origin },
    body: { publicKey: site.publicKey, pageUrl: `${origin}/`, language },
  });
  return visitorToken;
}

export function connectMember(api: ApiClient, user: TestUser): Promise<MemberPeer> {
  return new MemberPeer(api, user).connect();
}

export async function connectVisitor(api: ApiClient, site: Site): Promise<VisitorPeer> {
  return new VisitorPeer(api, await newVisitorToken(api, site)).connect();
}
