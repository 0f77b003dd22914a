import { setTimeout as sleep } from 'node:timers/promises';
import type { z } from 'zod';
import {
  guardedFetch,
  type GuardedRequest,
  type GuardedResponse,
} from '../../outbound/guarded-fetch';
import type { Settings } from '../../settings';
import { SECOND_MS } from '../../time';
import { SourceError, statusError } from '../source-error';

const BUSY_STATUSES = [429, 502, 503, 504];
const MAX_ATTEMPTS = 3;
const MAX_PAUSE_SECONDS = 30;

/** Asks a busy shop again, after the pause that it names. A signed address is made anew each time. */
export async function fetchPatiently(
  settings: Pick<Settings, 'allowPrivateUrls'>,
  address: () => URL,
  request: GuardedRequest,
): Promise<GuardedResponse> {
  for (let attempt = 1; ; attempt++) {
    const response = await guardedFetch(settings, address(), request);
    if (attempt === MAX_ATTEMPTS || !BUSY_STATUSES.includes(response.status)) return response;
    const named = Number.parseInt(response.headers.get('retry-after') ?? '');
    const seconds = Math.min(named >= 0 ? named : attempt, MAX_PAUSE_SECONDS);
    await sleep(seconds * SECOND_MS, undefined, { signal: request.signal });
  }
}

/** Anything but the expected JSON, such as a maintenance page, is a failure and never "no products". */
export function parseAnswer<Answer>(response: GuardedResponse, schema: z.ZodType<Answer>): Answer {
  if (!response.ok) throw statusError(response.status);
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(response.body)));
  } catch {
    throw new SourceError('not_a_catalog');
  }
}
