import { ApiError, LIMITS, type Attachment, type SignedLink } from '@live-chat/protocol';
import type { FileTransport, QueuedFile, UploadOptions } from '@live-chat/sync';
import { del, get, set } from 'idb-keyval';
import { compressPicture } from './compress-picture';
import { tryDatabase } from './database';
import { uploadFile } from './http';
import { newId } from './new-id';
import type { Session } from './session';

/** Holds the bytes of unsent files in IndexedDB, so that they outlive the page. */
export class Files implements FileTransport {
  readonly #inMemory = new Map<string, File>();

  constructor(private readonly session: Session) {}

  async keep(picked: File): Promise<QueuedFile> {
    const { file, width, height } = await compressPicture(picked);
    // Refused here, before a whole video is copied into the database.
    if (file.size > LIMITS.attachmentBytes) throw new ApiError('too_large', file.name);
    const id = newId();
    this.#inMemory.set(id, file);
    await tryDatabase((store) => set(id, file, store));
    return { id, name: file.name, mime: file.type, size: file.size, width, height };
  }

  async read({ id }: QueuedFile): Promise<File | undefined> {
    return this.#inMemory.get(id) ?? tryDatabase((store) => get<File>(id, store));
  }

  async upload(queued: QueuedFile, options: UploadOptions): Promise<Attachment> {
    const file = await this.read(queued);
    if (!file) throw new ApiError('attachment_missing', queued.name);
    const { session } = this;
    return uploadFile(`${session.embed.serverUrl}uploads`, await session.token(), file, options);
  }

  async release({ id }: QueuedFile): Promise<void> {
    this.#inMemory.delete(id);
    await tryDatabase((store) => del(id, store));
  }

  link(key: string): Promise<SignedLink> {
    return this.session.call(`uploads/${key}`);
  }
}
