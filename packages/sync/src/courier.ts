import { isRefusal, type Message, type MessageInput } from '@live-chat/protocol';
import { Chore } from './chore';
import type { Outbox, OutboxEntry } from './outbox';
import type { FileTransport, QueuedFile } from './ports';
import { Alarm } from './timing';

const UPLOAD_ATTEMPTS = 3;
const UPLOAD_STALL_MS = 30_000;

interface Route {
  link: { readonly isOnline: boolean };
  files: FileTransport;
  send(conversationId: string, input: MessageInput): Promise<Message>;
  onDelivered(message: Message): void;
}

/** Empties the outbox: each conversation in order, one message at a time, under its client id. */
export class Courier {
  private readonly lanes = new Map<string, Chore>();
  private readonly uploads = new Map<string, AbortController>();
  private readonly uploadFailures = new Map<string, number>();

  constructor(
    private readonly outbox: Outbox,
    private readonly route: Route,
  ) {}

  dispatch(): void {
    for (const id of new Set(this.outbox.entries.map((entry) => entry.conversationId))) {
      const lane = this.lanes.get(id) ?? new Chore(this.route.link, () => this.drain(id));
      this.lanes.set(id, lane);
      void lane.run();
    }
  }

  /** An upload over a link that has just died would otherwise hang until it stalls. */
  abortUploads(): void {
    for (const upload of this.uploads.values()) upload.abort();
  }

  private async drain(conversationId: string): Promise<void> {
    while (this.route.link.isOnline) {
      const entry = this.outbox.next(conversationId);
      if (!entry) return;
      try {
        if (entry.file && entry.uploadKey === null) await this.upload(entry.clientId, entry.file);
        else await this.deliver(entry);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        this.outbox.amend(entry.clientId, { failure: error.code });
      }
    }
  }

  private async deliver(entry: OutboxEntry): Promise<void> {
    const { clientId, conversationId, text, file, uploadKey: key } = entry;
    const attachments = file && key ? [{ key, width: file.width, height: file.height }] : [];
    try {
      const message = await this.route.send(conversationId, { clientId, text, attachments });
      this.route.onDelivered(message);
      this.outbox.remove(clientId);
      this.uploadFailures.delete(clientId);
    } catch (error) {
      if (!isRefusal(error) || error.code !== 'attachment_missing') throw error;
      // The server swept the upload while the message waited. We still have the bytes.
      this.outbox.amend(clientId, { uploadKey: null });
      this.countUploadFailure(clientId);
    }
  }

  private async upload(clientId: string, file: QueuedFile): Promise<void> {
    const controller = new AbortController();
    const stall = new Alarm(() => controller.abort());
    const onProgress = (fraction: number): void => {
      stall.reset(UPLOAD_STALL_MS);
      this.outbox.setProgress(clientId, fraction);
    };
    this.uploads.set(clientId, controller);
    onProgress(0);
    try {
      const options = { onProgress, signal: controller.signal };
      const { key } = await this.route.files.upload(file, options);
      this.outbox.amend(clientId, { uploadKey: key });
    } catch (error) {
      if (!isRefusal(error) && this.route.link.isOnline) this.countUploadFailure(clientId);
      throw error;
    } finally {
      stall.cancel();
      this.uploads.delete(clientId);
      this.outbox.setProgress(clientId, undefined);
    }
  }

  private countUploadFailure(clientId: string): void {
    const failures = (this.uploadFailures.get(clientId) ?? 0) + 1;
    this.uploadFailures.set(clientId, failures);
    if (failures < UPLOAD_ATTEMPTS) return;
    this.uploadFailures.delete(clientId);
    this.outbox.amend(clientId, { failure: 'upload_failed' });
    this.dispatch();
  }
}
