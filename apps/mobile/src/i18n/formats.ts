import type { Locale } from '@live-chat/protocol';
import type { Locale as DateLocale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { pt } from 'date-fns/locale/pt';
import { useLocale } from './useStrings';

const DATE_LOCALES: Record<Locale, DateLocale> = { en: enUS, fr, es, de, it, pt };

/** The `locale` option for date-fns. */
export function useDateLocale(): DateLocale {
  return DATE_LOCALES[useLocale()];
}
