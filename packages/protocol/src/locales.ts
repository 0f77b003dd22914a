export const LOCALES = ['en', 'fr', 'es', 'de', 'it', 'pt'] as const;
export type Locale = (typeof LOCALES)[number];

/** "pt-BR" → "pt". */
export function primaryLanguage(languageTag: string): string {
  return languageTag.toLowerCase().replace(/[-_].*/, '');
}

/** The locale in which to address someone who reads the given language. */
export function nearestLocale(languageTag: string): Locale {
  const language = primaryLanguage(languageTag);
  return LOCALES.find((locale) => locale === language) ?? 'en';
}
