import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { AwsClient } from 'aws4fetch';
import type { S3Settings } from '../settings';
import { MINUTE_MS } from '../time';
import type { FileStore } from './file-store';

export function openS3FileStore({ bucketUrl, ...credentials }: S3Settings): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const call = async (
    method: string,
    key: string,
    body?: Uint8Array<ArrayBuffer>,
  ): Promise<Response> => {
    const signal = AbortSignal.timeout(10 * MINUTE_MS);
    const response = await client.fetch(`${bucketUrl}/${key}`, { method, body, signal });
    if (response.ok) return response;
    await response.body?.cancel();
    throw Object.assign(new Error(`The file store answered ${response.status}`), {
      code: `S3_${response.status}`,
    });
  };
  return {
    async put(key, content) {
      // S3 wants the length first. A file is 10 MB at most.
      const bytes = await buffer(content);
      await call('PUT', key, bytes);
      return bytes.length;
    },
    read: async (key) => Readable.from((await call('GET', key)).body ?? []),
    async remove(key) {
      await call('DELETE', key);
    },
  };
}
