import type { Readable } from 'node:stream';

export interface FileStore {
  /** Gives the size once the whole file is safely stored. If `content` throws, nothing is kept. */
  put(key: string, content: AsyncIterable<Uint8Array>): Promise<number>;
  read(key: string): Promise<Readable>;
  /** Harmless to repeat. */
  remove(key: string): Promise<void>;
}
