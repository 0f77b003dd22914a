import type { Locale } from '@live-chat/protocol';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import type { Translate } from '../../i18n';

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  day: { day: 'numeric', month: 'short' },
  dayAndYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formatters: Record<string, Intl.DateTimeFormat | undefined> = {};

/** "now", "6 min", "3 h", "Tue", "Jan 6". A slow phone clock gives "now", never the future. */
export function ageLabel(timestamp: string, now: number, locale: Locale, t: Translate): string {
  const then = new Date(timestamp);
  const minutes = differenceInMinutes(now, then);
  if (minutes < 1) return t('inbox.age.now');
  if (minutes < 60) return t('inbox.age.minutes', { minutes });
  const hours = differenceInHours(now, then);
  if (hours < 24) return t('inbox.age.hours', { hours });
  if (differenceInCalendarDays(now, then) < 7) return formatter(locale, 'weekday').format(then);
  return formatter(locale, isSameYear(now, then) ? 'day' : 'dayAndYear').format(then);
}

/** Building a formatter takes longer than rendering a row, so each is built once. */
function formatter(locale: Locale, style: keyof typeof DATE_STYLES): Intl.DateTimeFormat {
  return (formatters[`${locale} ${style}`] ??= new Intl.DateTimeFormat(locale, DATE_STYLES[style]));
}
