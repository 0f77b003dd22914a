import { unescape } from 'node:querystring';
import type { Hit } from '@live-chat/protocol';

/** An email address, a long number, a UUID or a random token: each can lead to one person. */
const IDENTIFYING = [/@/, /^\d{5,}$/, /[\da-f]{8}-[\da-f]{4}-/i, /^(?=.*\d).*[a-z\d]{20}/i];

const mask = (part: string): string =>
  IDENTIFYING.some((pattern) => pattern.test(part)) ? '*' : part;

/** What is kept of a hit's name: "/orders/1234567?key=x" becomes "/orders/*". */
export function anonymousName({ kind, name }: Hit): string {
  if (kind === 'event') return name.replace(/[^\s:=/]+/g, mask);
  const path = unescape(name.replace(/[?#].*/s, '')).replace(/\p{Control}/gu, '');
  return path.replace(/[^/]+/g, mask).replace(/\/$/, '') || '/';
}
