import { join } from 'node:path';
import type { Settings } from '../settings';
import { openDiskFileStore } from './disk-file-store';
import type { FileStore } from './file-store';
import { openS3FileStore } from './s3-file-store';

export async function openFileStore({ s3, dataDir }: Settings): Promise<FileStore> {
  return s3 ? openS3FileStore(s3) : openDiskFileStore(join(dataDir, 'uploads'));
}
