import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import type { Response } from 'undici';
import type { Settings } from '../settings';
import { SECOND_MS } from '../time';
import { isPublicAddress } from './public-address';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;
const DEFAULT_MAX_BYTES = 10 * 2 ** 20;
const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
export const USER_AGENT = 'LiveChatBot';

const FAILURES = {
  private_address: 'The address is on a private network, which this server may not call',
  unreachable: 'The address could not be reached',
  timeout: 'The address took too long to answer',
  answer_too_large: 'The answer was too large',
};

/** Its message never holds the address, which may be a secret. */
export class OutboundError extends Error {
  constructor(readonly code: keyof typeof FAILURES) {
    super(FAILURES[code]);
  }
}

export interface GuardedRequest {
  /** Only a GET follows redirects. */
  method?: 'GET' | 'POST';
  /** Not sent on to another origin. */
  headers?: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
  /** For the whole exchange, redirects and body included. */
  timeoutMs?: number;
  /** After decompression. */
  maxBytes?: number;
}

export interface GuardedResponse {
  ok: boolean;
  status: number;
  headers: Response['headers'];
  /** Where the redirects ended. */
  url: string;
  body: Buffer;
}

/**
 * The one client for addresses that users type. Any status is an answer; no answer is an
 * `OutboundError`, unless the caller's own signal ended the call.
 */
export async function guardedFetch(
  { allowPrivateUrls }: Pick<Settings, 'allowPrivateUrls'>,
  address: string | URL,
  request: GuardedRequest = {},
): Promise<GuardedResponse> {
  const { method = 'GET', body, maxBytes = DEFAULT_MAX_BYTES } = request;
  const { Agent, fetch } = await import('undici');
  const dispatcher = new Agent({ connect: allowPrivateUrls ? {} : { lookup: lookUpPublic } });
  const deadline = AbortSignal.timeout(request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  const signal = AbortSignal.any(request.signal ? [deadline, request.signal] : [deadline]);
  try {
    let url = new URL(address);
    const { origin } = url;
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
      checkTarget(url, allowPrivateUrls);
      const headers = { 'user-agent': USER_AGENT, ...(url.origin === origin && request.headers) };
      const options = { method, headers, body, signal, dispatcher, redirect: 'manual' } as const;
      const response = await fetch(url, options);
      const location = response.headers.get('location');
      if (method !== 'GET' || !location || !REDIRECT_STATUSES.includes(response.status))
        return await readWhole(response, maxBytes);
      await response.body?.cancel();
      url = new URL(location, url);
    }
    throw new OutboundError('unreachable');
  } catch (error) {
    request.signal?.throwIfAborted();
    throw deadline.aborted ? new OutboundError('timeout') : asOutboundError(error);
  } finally {
    await dispatcher.destroy();
  }
}

/** A host that is already an IP address is never looked up, so it is checked here. */
function checkTarget({ protocol, hostname }: URL, allowPrivateUrls: boolean): void {
  if (protocol !== 'http:' && protocol !== 'https:') throw new OutboundError('unreachable');
  const host = hostname.replace(/^\[|\]$/g, '');
  if (!allowPrivateUrls && isIP(host) && !isPublicAddress(host))
    throw new OutboundError('private_address');
}

/** The socket connects to the very addresses checked, so a second DNS answer cannot differ. */
const lookUpPublic: LookupFunction = (hostname, options, answer) => {
  lookup(hostname, options, (error, found, family) => {
    if (error) {
      answer(error, found, family);
      return;
    }
    const addresses = typeof found === 'string' ? [found] : found.map(({ address }) => address);
    const refusal = addresses.every(isPublicAddress) ? null : new OutboundError('private_address');
    answer(refusal, found, family);
  });
};

async function readWhole(response: Response, maxBytes: number): Promise<GuardedResponse> {
  const { ok, status, headers, url } = response;
  const content: AsyncIterable<Uint8Array> | null = response.body;
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of content ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw new OutboundError('answer_too_large');
    chunks.push(chunk);
  }
  return { ok, status, headers, url, body: Buffer.concat(chunks) };
}

function asOutboundError(error: unknown): OutboundError {
  if (error instanceof OutboundError) return error;
  if (error instanceof Error && error.cause instanceof OutboundError) return error.cause;
  return new OutboundError('unreachable');
}
