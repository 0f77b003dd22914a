import type { QueuedFile } from '@live-chat/sync';
import { Directory, File, Paths } from 'expo-file-system';
import type { FormPart } from '../api/post-file';

/** The files of this device: a phone's file system here, a browser's storage in the twin. */
export interface DeviceFiles {
  sizeOf(uri: string): Promise<number>;
  /** Copies a file to storage that neither the system nor an app update clears. */
  keep(id: string, uri: string): Promise<void>;
  release(id: string): Promise<void>;
  /** An address to draw a kept file from. Pass it to `discard` afterwards. */
  addressOf(id: string): Promise<string>;
  /** A kept file as a part of a form. Null if it is gone. */
  formPart(file: QueuedFile): Promise<FormPart | null>;
  /** Frees a temporary file, such as a picker's copy. Any other address is left alone. */
  discard(uri: string): void;
}

// Looked up on each use and never stored: iOS moves the app's folders when it updates the app.
const keptFolder = (): Directory => new Directory(Paths.document, 'outbox');
// With no extension, from which iOS would guess a type and send that in place of ours.
const keptFile = (id: string): File => new File(keptFolder(), id);

function remove(file: File): void {
  if (file.exists) file.delete();
}

export const deviceFiles: DeviceFiles = {
  sizeOf: (uri) => Promise.resolve(new File(uri).size),

  async keep(id, uri) {
    keptFolder().create({ idempotent: true });
    await new File(uri).copy(keptFile(id), { overwrite: true });
  },

  release: (id) => Promise.resolve(keptFile(id)).then(remove),

  addressOf: (id) => Promise.resolve(keptFile(id).uri),

  formPart({ id, name, mime }) {
    const file = keptFile(id);
    return Promise.resolve(file.exists ? { uri: file.uri, name, type: mime } : null);
  },

  discard(uri) {
    if (uri.startsWith(Paths.cache.uri)) remove(new File(uri));
  },
};
