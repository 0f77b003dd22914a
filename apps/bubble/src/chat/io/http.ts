import { ApiError, type Attachment, type ErrorBody } from '@live-chat/protocol';
import type { UploadOptions } from '@live-chat/sync';

const TIMEOUT_MS = 15_000;

/** An answer that is not the server's own, such as a proxy's error page, is a network fault. */
function readAnswer(isOk: boolean, text: string): unknown {
  const body: unknown = JSON.parse(text);
  if (isOk) return body;
  const { error } = body as { error?: Partial<ErrorBody> };
  throw error?.code ? ApiError.from(error as ErrorBody) : new Error(text);
}

export interface Call {
  method?: 'POST' | 'PATCH';
  body?: object;
  token?: string;
}

export async function callServer<Answer>(
  url: string,
  { method, body, token }: Call,
): Promise<Answer> {
  const response = await fetch(url, {
    method,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
    credentials: 'omit',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return readAnswer(response.ok, await response.text()) as Answer;
}

/** `fetch` cannot report an upload's progress. */
export async function uploadFile(
  url: string,
  token: string,
  file: File,
  options: UploadOptions,
): Promise<Attachment> {
  options.signal.throwIfAborted();
  const form = new FormData();
  form.append('file', file);
  const request = new XMLHttpRequest();
  await new Promise((resolve) => {
    request.onloadend = resolve;
    request.upload.onprogress = ({ loaded, total }) => options.onProgress(loaded / total);
    options.signal.addEventListener('abort', () => request.abort());
    request.open('POST', url);
    request.setRequestHeader('authorization', `Bearer ${token}`);
    request.send(form);
  });
  return readAnswer(
    request.status >= 200 && request.status < 300,
    request.responseText,
  ) as Attachment;
}
