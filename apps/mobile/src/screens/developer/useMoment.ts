import { format } from 'date-fns/format';
import { useDateLocale } from '../../i18n';

/** Writes a timestamp as the reader's short date and time. */
export function useMoment(): (timestamp: string) => string {
  const locale = useDateLocale();
  return (timestamp) => format(new Date(timestamp), 'Pp', { locale });
}
