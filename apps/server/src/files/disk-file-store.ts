import { mkdir, open, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './file-store';
import { partialPathOf, writeDurably } from './write-durably';

export async function openDiskFileStore(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true });
  const pathOf = (key: string): string => join(folder, key);
  return {
    async put(key, content) {
      await writeDurably(pathOf(key), content);
      return (await stat(pathOf(key))).size;
    },
    read: async (key) => (await open(pathOf(key))).createReadStream(),
    async remove(key) {
      await rm(pathOf(key), { force: true });
      await rm(partialPathOf(pathOf(key)), { force: true });
    },
  };
}
