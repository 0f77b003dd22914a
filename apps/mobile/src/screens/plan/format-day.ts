import type { Locale } from '@live-chat/protocol';

export function formatDay(timestamp: string, locale: Locale): string {
  return new Date(timestamp).toLocaleDateString(locale, { dateStyle: 'long' });
}
