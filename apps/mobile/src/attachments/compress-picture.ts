import { LIMITS } from '@live-chat/protocol';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';
import { deviceFiles } from './device-files';
import type { PickedFile } from './picked-file';

interface Dimensions {
  width: number;
  height: number;
}

/** A budget of pixels, not a longest edge, so that a long screenshot stays legible. */
interface Encoding {
  format: SaveFormat;
  extension: string;
  maxPixels: number;
}

const JPEG: Encoding = { format: SaveFormat.JPEG, extension: 'jpg', maxPixels: 3_200_000 };
/** Even at four bytes a pixel, this fits the upload limit. */
const PNG: Encoding = { format: SaveFormat.PNG, extension: 'png', maxPixels: 2_500_000 };
const JPEG_QUALITY = 0.8;

const PHOTO_TYPES = /^image\/(jpeg|heic|heif|bmp)$/;
const GRAPHIC_TYPES = /^image\/(png|webp)$/;

/** Shrinks and measures a picture. What this device cannot decode comes back as it is. */
export async function compressPicture(file: PickedFile): Promise<PickedFile> {
  try {
    // A photo is always redrawn, which also turns it upright and drops the place it was taken.
    if (PHOTO_TYPES.test(file.mime)) return await redraw(await measure(file), JPEG);
    if (GRAPHIC_TYPES.test(file.mime)) return await shrinkGraphic(await measure(file));
    // Redrawing a GIF would keep its first frame only.
    return file.mime === 'image/gif' ? await measure(file) : file;
  } catch {
    return file;
  }
}

/** A graphic may be transparent or animated, so it is redrawn only when that saves bytes. */
async function shrinkGraphic(file: PickedFile & Dimensions): Promise<PickedFile> {
  const size = await deviceFiles.sizeOf(file.uri);
  if (size <= LIMITS.attachmentBytes && file.width * file.height <= PNG.maxPixels) return file;
  const redrawn = await redraw(file, PNG);
  return (await deviceFiles.sizeOf(redrawn.uri)) < size ? redrawn : file;
}

function measure(file: PickedFile): Promise<PickedFile & Dimensions> {
  return new Promise((resolve, reject) => {
    Image.getSize(file.uri, (width, height) => resolve({ ...file, width, height }), reject);
  });
}

async function redraw(
  file: PickedFile & Dimensions,
  { format, extension, maxPixels }: Encoding,
): Promise<PickedFile> {
  const scale = Math.sqrt(maxPixels / (file.width * file.height));
  const context = ImageManipulator.manipulate(file.uri);
  if (scale < 1) context.resize({ width: Math.ceil(file.width * scale) });
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  // The garbage collector sees neither these bitmaps nor the copy that a browser keeps of one.
  if ('uri' in image && typeof image.uri === 'string') deviceFiles.discard(image.uri);
  context.release();
  image.release();
  const name = `${file.name.replace(/\.\w+$/, '')}.${extension}`;
  return { uri, name, mime: `image/${format}`, width, height };
}
