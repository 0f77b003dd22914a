const LONGEST_SIDE_PX = 2048;
const JPEG_QUALITY = 0.8;

export interface MeasuredFile {
  file: File;
  width?: number;
  height?: number;
}

/**
 * A photo comes back as a smaller JPEG, without its location data. Whatever this browser cannot
 * decode, such as HEIC in Chrome, comes back unchanged and goes as a file.
 */
export async function compressPicture(file: File): Promise<MeasuredFile> {
  if (!file.type.startsWith('image/')) return { file };
  const bitmap = await createImageBitmap(file).catch(() => undefined);
  if (!bitmap) return { file };

  // Redrawing would freeze an animation.
  const isAnimation = file.type === 'image/gif';
  const scale = Math.min(1, LONGEST_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const sent = isAnimation ? file : await redraw(bitmap, width, height, file.name);
  bitmap.close();
  return { file: sent, width, height };
}

async function redraw(
  bitmap: ImageBitmap,
  width: number,
  height: number,
  name: string,
): Promise<File> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The picture could not be redrawn');
  // JPEG would turn transparent parts black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new File([jpeg], name.replace(/(\.\w+)?$/, '.jpg'), { type: jpeg.type });
}
