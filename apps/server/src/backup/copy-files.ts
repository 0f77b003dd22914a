import type { Db } from '../db/database';
import type { FileStore } from '../files/file-store';

/** Copies each file that the database lists. One that `isDeleted` since may be missing. */
export async function copyFiles(
  db: Db,
  { from, to }: { from: FileStore; to: FileStore },
  isDeleted: (key: string) => Promise<boolean> = () => Promise.resolve(false),
): Promise<void> {
  for (const { key } of await db.selectFrom('uploads').select('key').execute()) {
    try {
      await to.put(key, await from.read(key));
    } catch (cause) {
      if (!(await isDeleted(key)))
        throw new Error(`The file ${key} could not be copied.`, { cause });
    }
  }
}
