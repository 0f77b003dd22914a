import {
  ApiError,
  LIMITS,
  type Message,
  type MessageQuery,
  type MessagePage,
  type ThreadEvents,
  type TypingEvent,
} from '@live-chat/protocol';
import { Courier } from './courier';
import { Drafts } from './drafts';
import { FileLinks } from './file-links';
import { Link } from './link';
import { Outbox } from './outbox';
import type { Host, QueuedFile } from './ports';
import { ReadMarks } from './read-marks';
import { Locker } from './shelf';
import type { Thread, ThreadSource } from './thread';
import { TypingRoster, TypingThrottle } from './typing';

type Author = Pick<Message, 'sender' | 'memberId'>;

/** What the team's app and the visitor's bubble do alike: write, queue, type, read, reconnect. */
export abstract class ChatClient<Events extends ThreadEvents> {
  readonly link: Link<Events>;
  readonly outbox: Outbox;
  readonly drafts: Drafts;
  readonly fileLinks: FileLinks;
  readonly typing = new TypingRoster();

  protected readonly locker: Locker;
  protected readonly readMarks = new ReadMarks((id, seq) =>
    this.link.signal('seen', { ...this.address(id), seq }),
  );

  private isStopped = false;
  private readonly courier: Courier;
  private readonly ownTyping = new TypingThrottle((id, active) =>
    this.link.signal('typing', { ...this.address(id), active }),
  );

  constructor(
    private readonly host: Host,
    private readonly self: Author,
  ) {
    this.link = new Link(host);
    this.locker = new Locker(host.storage, host.scope);
    this.outbox = new Outbox(this.locker.shelf('outbox'), host);
    this.drafts = new Drafts(this.locker.shelf('draft'));
    this.fileLinks = new FileLinks(host.files);
    this.courier = new Courier(this.outbox, {
      link: this.link,
      files: host.files,
      send: (id, input) => this.link.send({ ...this.address(id), ...input }),
      onDelivered: (message) => this.receive(message),
    });
    this.listen(this.link);
  }

  /** Resolves once what was stored is in the stores; show the composer after that. */
  async start(): Promise<void> {
    await Promise.all([this.outbox.restore(), this.drafts.restore(), this.restoreCache()]);
    if (!this.isStopped) this.link.start();
  }

  /** Call on returning to the foreground, and when the network comes back. */
  resume(): void {
    if (this.link.isOnline) void this.recover();
    else this.link.reconnect();
  }

  /** Final: a stopped client is not started again. What it stored stays for the next one. */
  stop(): void {
    this.isStopped = true;
    this.link.stop();
    this.locker.close();
  }

  /** Stops, and erases cache, drafts and queue from the device. */
  async wipe(): Promise<void> {
    this.stop();
    await this.outbox.restore();
    const files = this.outbox.entries.flatMap(({ file }) => file ?? []);
    await this.locker.wipe();
    await Promise.allSettled(files.map((file) => this.host.files.release(file)));
  }

  /** Call on each keystroke: it keeps the draft and signals typing. */
  type(conversationId: string, text: string): void {
    this.drafts.set(conversationId, text);
    if (text === '') this.ownTyping.stop();
    else this.ownTyping.keystroke(conversationId);
  }

  /** If the text is too long or storage fails, this throws and the draft is as it was. */
  async sendDraft(conversationId: string): Promise<void> {
    if (this.drafts.get(conversationId).trim() === '') return;
    this.ownTyping.stop();
    await this.drafts.handOver(conversationId, (text) => this.sendText(conversationId, text));
  }

  /** Resolves when the message is safely queued, not when it is delivered. */
  async sendText(conversationId: string, typed: string): Promise<void> {
    // Pasted text can hold characters that the server would refuse and nobody could see to remove.
    const text = typed.replace(/[\0\ud800-\udfff]/gu, '\ufffd').trim();
    if (text.length > LIMITS.messageText) {
      throw new ApiError('text_too_long', `A message holds ${LIMITS.messageText} characters`);
    }
    await this.outbox
      .add({ conversationId, text, file: null })
      .finally(() => this.courier.dispatch());
  }

  /** Takes over the file's bytes, and releases them when done, also if this throws. */
  async sendFile(conversationId: string, file: QueuedFile): Promise<void> {
    if (file.size > LIMITS.attachmentBytes) {
      await this.host.files.release(file);
      throw new ApiError('too_large', `A file holds ${LIMITS.attachmentBytes} bytes`);
    }
    await this.outbox
      .add({ conversationId, text: '', file })
      .finally(() => this.courier.dispatch());
  }

  /** For a failed entry, as is `outbox.remove`. */
  retry(clientId: string): void {
    this.outbox.requeue(clientId);
    this.courier.dispatch();
  }

  /** The entry with this `seq` is on screen, in a visible tab or a foreground app. */
  markSeen(conversationId: string, seq: number): void {
    const readable = this.heldThread(conversationId)?.readableUpTo(seq) ?? 0;
    if (readable > this.seenSeq(conversationId)) this.readMarks.advance(conversationId, readable);
  }

  /** The id under which this client files the server's conversation. */
  protected abstract localId(conversationId: string): string;
  /** How this client names a conversation to the server. */
  protected abstract address(conversationId: string): { conversationId?: string };
  protected abstract heldThread(conversationId: string): Thread | undefined;
  /** How far the server knows that our side has read. */
  protected abstract seenSeq(conversationId: string): number;
  protected abstract restoreCache(): Promise<unknown>;
  /** Fetches whatever events may have been missed. */
  protected abstract catchUp(): void;

  protected threadSource(fetch: (query: MessageQuery) => Promise<MessagePage>): ThreadSource {
    return { link: this.link, fetch, onFetched: (messages) => this.settle(messages) };
  }

  private listen(link: Link<ThreadEvents>): void {
    link.on('message:update', (message) => this.receive(message));
    link.on('typing', (event) => this.receiveTyping(event));
    link.on('message:new', (message) => {
      const { sender } = message;
      if (sender !== 'system') this.receiveTyping({ ...message, sender, active: false });
      this.receive(message);
    });
    link.store.subscribe(({ online }, before) => {
      if (online === before.online) return;
      if (online) return void this.recover();
      this.typing.clear();
      this.courier.abortUploads();
    });
  }

  private async recover(): Promise<void> {
    this.catchUp();
    this.readMarks.resend();
    await this.outbox.restore();
    this.courier.dispatch();
  }

  private receive(message: Message): void {
    this.heldThread(this.localId(message.conversationId))?.receive(message);
    this.settle([message]);
  }

  /** Our message in the thread is as good as its acknowledgement, which may have been lost. */
  private settle(messages: readonly Message[]): void {
    for (const message of messages) if (this.isSelf(message)) this.outbox.remove(message.clientId);
  }

  private receiveTyping(event: TypingEvent): void {
    if (this.isSelf(event)) return;
    this.typing.receive({ ...event, conversationId: this.localId(event.conversationId) });
  }

  private isSelf({ sender, memberId }: Author): boolean {
    return sender === this.self.sender && memberId === this.self.memberId;
  }
}
