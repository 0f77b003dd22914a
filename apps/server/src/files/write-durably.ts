import { open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export const partialPathOf = (path: string): string => `${path}.partial`;

/** Once this resolves, the whole file survives a power cut. Until then, none of it is there. */
export async function writeDurably(
  path: string,
  content: string | AsyncIterable<Uint8Array>,
): Promise<void> {
  const partialPath = partialPathOf(path);
  try {
    await useAndSync(partialPath, 'w', content);
    await rename(partialPath, path);
  } catch (error) {
    await rm(partialPath, { force: true });
    throw error;
  }
  // The new name is part of the folder, which Windows neither needs nor allows to be synced.
  if (process.platform !== 'win32') await useAndSync(dirname(path), 'r');
}

async function useAndSync(
  path: string,
  flags: 'r' | 'w',
  content?: string | AsyncIterable<Uint8Array>,
): Promise<void> {
  const handle = await open(path, flags, 0o600);
  try {
    if (content !== undefined) await writeFile(handle, content);
    await handle.sync();
  } finally {
    await handle.close();
  }
}
