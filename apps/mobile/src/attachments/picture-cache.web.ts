import { deviceFiles } from './device-files';
import type { PictureCache } from './picture-cache';

const CAPACITY = 20;

/** The browser caches what it downloads, so only our own latest uploads are held here. */
const addresses = new Map<string, string>();

export const pictureCache: PictureCache = {
  find: (key) => Promise.resolve(addresses.get(key) ?? null),
  async adopt(key, keptId) {
    addresses.set(key, await deviceFiles.addressOf(keptId));
    for (const [oldKey, address] of [...addresses].slice(0, -CAPACITY)) {
      addresses.delete(oldKey);
      deviceFiles.discard(address);
    }
  },
};
