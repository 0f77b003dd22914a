import { createStore, del, get, set } from 'idb-keyval';
import type { DeviceFiles } from './device-files';

const kept = createStore('live-chat-outbox', 'files');

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

// Stored as bytes: Safari's private windows refuse a Blob in IndexedDB.
async function keptBlob(id: string, type?: string): Promise<Blob | null> {
  const bytes = await get<ArrayBuffer>(id, kept);
  return bytes ? new Blob([bytes], { type }) : null;
}

export const deviceFiles: DeviceFiles = {
  sizeOf: async (uri) => (await blobAt(uri)).size,
  keep: async (id, uri) => set(id, await (await blobAt(uri)).arrayBuffer(), kept),
  release: (id) => del(id, kept),
  addressOf: async (id) => URL.createObjectURL((await keptBlob(id)) ?? new Blob()),
  formPart: ({ id, mime }) => keptBlob(id, mime),
  discard: (uri) => URL.revokeObjectURL(uri),
};
