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

/** `price` is a decimal such as "49.00". Catalogs do not always name a currency. */
export function formatMoney(price: string, currency: string | null, locale: Locale): string {
  const options: Intl.NumberFormatOptions =
    currency !== null && /^[a-z]{3}$/i.test(currency)
      ? { style: 'currency', currency }
      : { minimumFractionDigits: 2 };
  return new Intl.NumberFormat(locale, options).format(Number(price));
}
