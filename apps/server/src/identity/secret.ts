import { randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDurably } from '../files/write-durably';
import type { Settings } from '../settings';

/** An unguessable string that is safe in an address or a file name. */
export function randomToken(bytes: number): string {
  return randomBytes(bytes).toString('hex');
}

/** Takes as long wherever the two differ, so that a guess learns nothing. */
export function isSameSecret(given: string, right: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(right)];
  return a.length === b.length && timingSafeEqual(a, b);
}

const secretPath = (dataDir: string): string => join(dataDir, 'secret');

export function saveSecret(dataDir: string, secret: string): Promise<void> {
  return writeDurably(secretPath(dataDir), secret);
}

/** The operator's secret, or else the one that the first start left in the data folder. */
export async function loadSecret(
  { secret, dataDir }: Settings,
  { mayCreate = true } = {},
): Promise<string> {
  if (secret) return secret;
  const path = secretPath(dataDir);
  if (!existsSync(path)) {
    if (!mayCreate)
      throw new Error(`There is no ${path}. Set DATA_DIR or SECRET as for the server.`);
    await saveSecret(dataDir, randomToken(32));
  }
  const saved = (await readFile(path, 'utf8')).trim();
  if (saved === '') throw new Error(`${path} is empty. Restore it, or delete it for a new one.`);
  return saved;
}
