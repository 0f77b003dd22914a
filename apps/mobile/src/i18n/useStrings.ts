import { nearestLocale, type Locale } from '@live-chat/protocol';
import { useLocales } from 'expo-localization';
import { translatorFor, type Translate } from './translator';

/** The device's language, or English if the app does not speak it. */
export function useLocale(): Locale {
  const [preferred] = useLocales();
  return nearestLocale(preferred.languageTag);
}

export function useStrings(): Translate {
  return translatorFor(useLocale());
}
