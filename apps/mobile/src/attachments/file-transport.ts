import { ApiError, type Attachment, type SignedLink } from '@live-chat/protocol';
import type { FileTransport } from '@live-chat/sync';
import { http } from '../api/http';
import { postFile } from '../api/post-file';
import { deviceFiles } from './device-files';
import { isDrawable } from './picked-file';
import { pictureCache } from './picture-cache';

export const fileTransport: FileTransport = {
  async upload(file, options) {
    const part = await deviceFiles.formPart(file);
    if (!part) throw new ApiError('attachment_missing', 'The file is no longer on this device');
    const sent = await postFile<Attachment>('/uploads', file.name, part, {
      // A slow link may take minutes. The queue aborts an upload that stops moving.
      timeout: 0,
      signal: options.signal,
      onUploadProgress: ({ progress = 0 }) => options.onProgress(progress),
    });
    if (isDrawable(sent)) await Promise.allSettled([pictureCache.adopt(sent.key, file.id)]);
    return sent;
  },

  release: ({ id }) => deviceFiles.release(id),

  link: async (key) => (await http.get<SignedLink>(`/uploads/${key}`)).data,
};
