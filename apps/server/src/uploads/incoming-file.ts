import { extname } from 'node:path';
import type { MultipartFile } from '@fastify/multipart';
import { ApiError, LIMITS } from '@live-chat/protocol';
import type { FastifyRequest } from 'fastify';

const MAX_NAME_LENGTH = 200;
const MAX_EXTENSION_LENGTH = 16;
/** Room for the boundaries, headers and name around the file. */
const MAX_ENVELOPE_BYTES = 64 * 1024;
const UNKNOWN_TYPE = 'application/octet-stream';

export interface IncomingFile {
  name: string;
  mime: string;
  /** Throws if the file turns out to be too large or cut short. */
  content: AsyncIterable<Buffer>;
}

const tooLarge = (): ApiError =>
  new ApiError('too_large', `A file can be at most ${LIMITS.attachmentBytes / 2 ** 20} MB`);
const malformed = (): ApiError =>
  new ApiError('invalid_input', 'Send one whole file as the multipart field "file"');

export async function readIncomingFile(request: FastifyRequest): Promise<IncomingFile> {
  if (Number(request.headers['content-length']) > LIMITS.attachmentBytes + MAX_ENVELOPE_BYTES) {
    throw tooLarge();
  }
  const limits = {
    fileSize: LIMITS.attachmentBytes,
    files: 1,
    fields: 1,
    fieldSize: MAX_ENVELOPE_BYTES,
  };
  const part = await request.file({ limits }).catch(() => undefined);
  if (part?.fieldname !== 'file') throw malformed();
  return {
    name: displayName(givenName(part)),
    mime: /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/.test(part.mimetype) ? part.mimetype : UNKNOWN_TYPE,
    content: wholeContent(part),
  };
}

/** After a refusal, unread bytes would stall the client and its next call on the connection. */
export function discardRestOfBody({ raw }: FastifyRequest): Promise<void> {
  raw.unpipe().resume();
  return Promise.resolve();
}

/** React Native percent-encodes a part's file name, so a `name` field may come before the file. */
function givenName({ fields: { name }, filename }: MultipartFile): string | undefined {
  if (name && 'value' in name && typeof name.value === 'string') return name.value;
  return filename;
}

/** Drops folders, and the invisible characters that can disguise an extension. */
function displayName(given = ''): string {
  const base = given.split(/[/\\]/).at(-1) ?? '';
  const name = base.replace(/[\p{Cc}\p{Bidi_Control}\p{Surrogate}]/gu, '').trim() || 'file';
  const characters = Array.from(name);
  if (characters.length <= MAX_NAME_LENGTH) return name;
  const extension = Array.from(extname(name)).slice(0, MAX_EXTENSION_LENGTH);
  return [...characters.slice(0, MAX_NAME_LENGTH - extension.length), ...extension].join('');
}

async function* wholeContent({ file }: MultipartFile): AsyncIterable<Buffer> {
  file.once('limit', () => file.destroy());
  try {
    yield* file;
  } catch {
    if (!file.truncated) throw malformed();
  }
  if (file.truncated) throw tooLarge();
}
