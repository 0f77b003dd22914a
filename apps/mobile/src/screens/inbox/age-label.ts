import type { Locale } from '@live-chat/protocol';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import type { Translate } from '../../i18n';

/** "now", "6 min", "3 h", "Tue", "Jan 6". A slow phone clock gives "now", never the future. */
export function ageLabel(timestamp: string, now: number, locale: Locale, t: Translate): string {
  const then = new Date(timestamp);
  const minutes = differenceInMinutes(now, then);
  if (minutes < 1) return t('inbox.age.now');
  if (minutes < 60) return t('inbox.age.minutes', { minutes });
  const hours = differenceInHours(now, then);
  if (hours < 24) return t('inbox.age.hours', { hours });
  if (differenceInCalendarDays(now, then) < 7) {
    return then.toLocaleDateString(locale, { weekday: 'short' });
  }
  const year = isSameYear(now, then) ? undefined : 'numeric';
  return then.toLocaleDateString(locale, { day: 'numeric', month: 'short', year });
}
