import { Image } from 'expo-image';
import { deviceFiles } from './device-files';

/** Pictures that need neither a signed link nor a connection, by attachment key. */
export interface PictureCache {
  find(key: string): Promise<string | null>;
  /** Takes a picture that this device has just uploaded, so that it is not downloaded again. */
  adopt(key: string, keptId: string): Promise<void>;
}

export const pictureCache: PictureCache = {
  async find(key) {
    const path = await Image.getCachePathAsync(key);
    return path && `file://${path}`;
  },
  adopt: async (key, keptId) => Image.writeToCacheAsync(await deviceFiles.addressOf(keptId), key),
};
