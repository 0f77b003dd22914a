import { join } from 'node:path';
import type { Settings } from '../settings';
import { openDiskFileStore } from './disk-file-store';
import type { FileStore } from './file-store';
import { openS3FileStore } from './s3-file-store';

export function fileStoreAddress({ s3, dataDir }: Settings): string {
  return s3?.bucketUrl ?? join(dataDir, 'uploads');
}

export async function openFileStore(settings: Settings): Promise<FileStore> {
  return settings.s3 ? openS3FileStore(settings.s3) : openDiskFileStore(fileStoreAddress(settings));
}
