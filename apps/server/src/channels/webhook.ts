import type { ChannelResult } from '@live-chat/protocol';
import type { Context } from '../context';
import { guardedFetch, OutboundError } from '../outbound/guarded-fetch';
import { SECOND_MS } from '../time';

const TIMEOUT_MS = 10 * SECOND_MS;
const MAX_ANSWER_BYTES = 2 ** 20;

export interface Attempt {
  result: ChannelResult;
  /** The pause that the receiver asked for, or 0. */
  retryAfterMs: number;
}

function outcomeOf(status: number): ChannelResult['outcome'] {
  if (status < 300) return 'delivered';
  return status === 429 || status >= 500 ? 'failed' : 'refused';
}

/** Posts one Slack-style payload. */
export async function callWebhook(
  { settings, now }: Context,
  url: string,
  text: string,
  signal?: AbortSignal,
): Promise<Attempt> {
  const at = now().toISOString();
  try {
    const { status, headers } = await guardedFetch(settings, url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ text, unfurl_links: false }),
      timeoutMs: TIMEOUT_MS,
      maxBytes: MAX_ANSWER_BYTES,
      signal,
    });
    const retryAfterMs = Number(headers.get('retry-after')) * SECOND_MS || 0;
    return { result: { outcome: outcomeOf(status), status, at }, retryAfterMs };
  } catch (error) {
    if (!(error instanceof OutboundError)) throw error;
    const outcome = error.code === 'private_address' ? 'blocked' : 'failed';
    return { result: { outcome, status: null, at }, retryAfterMs: 0 };
  }
}
