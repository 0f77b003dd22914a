import type { Page } from '@playwright/test';
import { randomBytes } from 'node:crypto';

export const MEGABYTE = 1024 * 1024;

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function pdf(name: string, bytes = 2000): SampleFile {
  const header = Buffer.from('%PDF-1.7\n');
  const buffer = Buffer.concat([header, randomBytes(bytes - header.length)]);
  return { name, mimeType: 'application/pdf', buffer };
}

/** The container of an iPhone photo, which Chromium cannot decode. */
export function heic(name: string): SampleFile {
  const header = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  return { name, mimeType: 'image/heic', buffer: Buffer.concat([header, randomBytes(5000)]) };
}

/** One pixel that blinks between black and white. */
export function animatedGif(name: string): SampleFile {
  const header = '474946383961' + '01000100800000' + '000000ffffff';
  const frame = (pixels: string) => '21f904000a000000' + '2c000000000100010000' + `0202${pixels}00`;
  const buffer = Buffer.from(`${header}${frame('4401')}${frame('4c01')}3b`, 'hex');
  return { name, mimeType: 'image/gif', buffer };
}

/** Noise, which compresses badly. A PNG's upper half is transparent. */
export async function picture(
  page: Page,
  name: `${string}.${'jpg' | 'png'}`,
  [width, height] = [600, 400],
): Promise<SampleFile> {
  const mimeType = name.endsWith('png') ? 'image/png' : 'image/jpeg';
  const address = await page.evaluate(
    ({ width, height, mimeType }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const noise = new ImageData(width, height);
      const pixels = new Uint32Array(noise.data.buffer);
      const start = mimeType === 'image/png' ? pixels.length / 2 : 0;
      for (let i = start; i < pixels.length; i++)
        pixels[i] = 0xff000000 | (Math.random() * 2 ** 24);
      canvas.getContext('2d')?.putImageData(noise, 0, 0);
      return canvas.toDataURL(mimeType, 0.98);
    },
    { width, height, mimeType },
  );
  return { name, mimeType, buffer: Buffer.from(address.slice(address.indexOf(',')), 'base64') };
}
