import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Signer } from './signer';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** No text that users send holds a NUL, so no stored hash is ever this key. */
const keyOf = (signer: Signer): Buffer => Buffer.from(signer.hash('\0seal'), 'base64url');

/** Encrypts a secret that must be read back, so that a copy of the database does not reveal it. */
export function seal(signer: Signer, secret: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(signer), nonce);
  const encrypted = [cipher.update(secret, 'utf8'), cipher.final()];
  return Buffer.concat([nonce, ...encrypted, cipher.getAuthTag()]).toString('base64url');
}

/** Null if the value was altered, or the server's secret has changed since it was sealed. */
export function unseal(signer: Signer, sealed: string): string | null {
  const bytes = Buffer.from(sealed, 'base64url');
  try {
    const decipher = createDecipheriv(CIPHER, keyOf(signer), bytes.subarray(0, NONCE_BYTES), {
      authTagLength: TAG_BYTES,
    }).setAuthTag(bytes.subarray(-TAG_BYTES));
    const secret = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
    return Buffer.concat(secret).toString();
  } catch {
    return null;
  }
}
