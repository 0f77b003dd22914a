import getPort from 'get-port';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { provideProgram } from '../support/programs';
import { runQuietly } from '../support/run';
import type { Service } from './service';

const PARTS = ['master', 'volume', 'filer', 's3'];
const START_TRIES = 240;

export const seaweedfs: Service = {
  name: 'SeaweedFS',
  async start(folder) {
    const weed = await provideProgram({ commands: ['weed'], condaPackage: 'seaweedfs' });
    const keys = { accessKey: 'test', secretKey: randomUUID() };
    const identities = [{ name: 'test', credentials: [keys], actions: ['Admin', 'Read', 'Write'] }];
    await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

    const ports: Record<string, number> = {};
    for (const part of PARTS) {
      ports[`${part}.port`] = await getPort();
      ports[`${part}.port.grpc`] = await getPort();
    }
    const portOptions = Object.entries(ports).map(([name, port]) => `-${name}=${port}`);
    const server = runQuietly({
      cwd: folder,
      reject: false,
      buffer: false,
      stdout: 'ignore',
      stderr: 'ignore',
    })`${weed} server
      -dir=. -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.volumeSizeLimitMB=16 -master.telemetry=false -volume.max=20
      -s3 -s3.port.iceberg=0 -s3.config=s3.json ${portOptions}`;
    const stop = async (): Promise<void> => {
      server.kill('SIGKILL');
      await server;
    };

    const bucket = `127.0.0.1:${String(ports['s3.port'])}/uploads`;
    const client = new AwsClient({
      accessKeyId: keys.accessKey,
      secretAccessKey: keys.secretKey,
      service: 's3',
      retries: 0,
    });
    for (let tries = 0; tries < START_TRIES; tries++) {
      const made = await client.fetch(`http://${bucket}`, { method: 'PUT' }).catch(() => null);
      if (made?.ok)
        return { env: { S3_URL: `http://${keys.accessKey}:${keys.secretKey}@${bucket}` }, stop };
      await pause(250);
    }
    await stop();
    throw new Error('SeaweedFS did not start');
  },
};
