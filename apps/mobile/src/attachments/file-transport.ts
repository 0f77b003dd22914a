import { ApiError, type Attachment, type SignedLink } from '@live-chat/protocol';
import type { FileTransport } from '@live-chat/sync';
import { http } from '../api/http';
import { deviceFiles } from './device-files';
import { isDrawable } from './picked-file';
import { pictureCache } from './picture-cache';

export const fileTransport: FileTransport = {
  async upload(file, options) {
    const part = await deviceFiles.formPart(file);
    if (!part) throw new ApiError('attachment_missing', 'The file is no longer on this device');
    const form = new FormData();
    // React Native percent-encodes a part's own file name.
    form.append('name', file.name);
    form.append('file', part, file.name);
    const { data } = await http.post<Attachment>('/uploads', form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      // A slow link may take minutes. The queue aborts an upload that stops moving.
      timeout: 0,
      signal: options.signal,
      onUploadProgress: ({ progress = 0 }) => options.onProgress(progress),
    });
    if (isDrawable(data)) await Promise.allSettled([pictureCache.adopt(data.key, file.id)]);
    return data;
  },

  release: ({ id }) => deviceFiles.release(id),

  link: async (key) => (await http.get<SignedLink>(`/uploads/${key}`)).data,
};
