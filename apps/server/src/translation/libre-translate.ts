import { LIMITS } from '@live-chat/protocol';
import { textSchema } from '@live-chat/protocol/schemas';
import { z } from 'zod';
import type { Engine } from './engine';

const UNSUPPORTED_LANGUAGE = 400;

const answerSchema = z.object({ translatedText: textSchema.trim().max(4 * LIMITS.messageText) });

/** The operator's own server, so it may well have a private address. */
export function libreTranslate(url: string, apiKey: string | undefined): Engine {
  const endpoint = `${url.replace(/\/$/, '')}/translate`;
  return async ({ text, from, to }, signal) => {
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ q: text, source: from, target: to, format: 'text', api_key: apiKey }),
      signal,
    });
    const body = await response.text();
    if (response.status === UNSUPPORTED_LANGUAGE) return null;
    if (!response.ok) {
      throw Object.assign(new Error('LibreTranslate refused'), { code: response.status });
    }
    return answerSchema.parse(JSON.parse(body)).translatedText;
  };
}
