import type { Attachment, SignedLink } from '@live-chat/protocol';

/** The part of AsyncStorage that we use. Writes to one key must land in the order given. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The part of a Socket.IO client that we use. Create it with `WIRE_OPTIONS`. */
export interface Wire {
  connect(): unknown;
  disconnect(): unknown;
  on(event: string, listener: (payload: never) => void): unknown;
  emit(event: string, ...args: unknown[]): unknown;
}

/** `Link` decides when to connect, so Socket.IO must not. */
export const WIRE_OPTIONS = {
  autoConnect: false,
  reconnection: false,
  forceNew: true,
  transports: ['websocket'],
};

/** A file whose bytes the host keeps in its own storage, under `id`, until they are released. */
export interface QueuedFile extends Omit<Attachment, 'key'> {
  id: string;
}

export interface UploadOptions {
  /** From 0 to 1. An upload that stops reporting progress is aborted. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

export interface FileTransport {
  upload(file: QueuedFile, options: UploadOptions): Promise<Attachment>;
  /** The file was delivered or removed from the queue: its bytes can go. */
  release(file: QueuedFile): Promise<void>;
  /** `GET /uploads/:key` */
  link(key: string): Promise<SignedLink>;
}

/**
 * What the app and the bubble each supply. Their HTTP calls must time out, and throw `ApiError`
 * for an error answer of the server's; anything else thrown counts as a network fault.
 */
export interface Host {
  wire: Wire;
  storage: KeyValueStore;
  /** Names whose data this is, such as one user on one server. */
  scope: string;
  files: FileTransport;
  /** Returns a UUID. */
  newId(): string;
  /** The socket refused the token: get another before the next attempt. */
  renewToken(): Promise<unknown>;
}
