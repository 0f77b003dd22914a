import type { Attachment } from '@live-chat/protocol';
import type { VNode } from 'preact';
import { formatSize } from '../format';
import { Icon } from './Icon';

type FileFacts = Omit<Attachment, 'key'>;

export const isPicture = ({ mime }: FileFacts): boolean =>
  /^image\/(jpeg|png|gif|webp)$/.test(mime);

export function FileChip({ file }: { file: FileFacts }): VNode {
  return (
    <span class="file">
      <Icon name="file" />
      <span>
        <bdi>{file.name}</bdi>
        <small>{formatSize(file.size)}</small>
      </span>
    </span>
  );
}

interface PictureProps {
  file: FileFacts;
  url: string | undefined;
  onError?: () => void;
}

/** Takes its room before it loads. Very tall and very wide pictures are cropped. */
export function Picture({ file, url, onError }: PictureProps): VNode {
  const { width = 4, height = 3, name } = file;
  const aspectRatio = String(Math.min(Math.max(width / height, 0.7), 3));
  return (
    <span class="picture" style={{ aspectRatio }}>
      {url && <img src={url} alt={name} loading="lazy" onError={onError} />}
    </span>
  );
}
