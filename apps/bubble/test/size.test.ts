import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { bundle } from '../bundle';

const { chat, loader } = await bundle();
const gzippedBytes = (file) => gzipSync(file.contents).length;

describe('the built bubble', () => {
  it('has a loader of at most 3 KB gzipped', () => {
    expect(gzippedBytes(loader)).toBeLessThanOrEqual(3000);
  });

  it('is at most 40 KB gzipped with the chat open', () => {
    expect(gzippedBytes(loader) + gzippedBytes(chat)).toBeLessThanOrEqual(40_000);
  });

  it('has a loader that reads the same whatever the encoding of the page', () => {
    expect(loader.contents.every((byte) => byte < 128)).toBe(true);
  });
});
