import { LOCALES, type Locale } from '@live-chat/protocol';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/ChoiceRow';
import { InlineError } from '../../components/InlineError';
import { LinkRow } from '../../components/LinkRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useSavePreferences } from '../../hooks/usePreferences';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { useStrings } from '../../i18n';

/** Each in itself, so that someone lost in another language finds their own. */
const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
};

export function LanguageCard(): ReactElement {
  const t = useStrings();
  const { chosenLocale } = useSignedInUser();
  const save = useSavePreferences();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const nameOf = (locale: Locale | null): string =>
    locale ? LANGUAGE_NAMES[locale] : t('settings.deviceLanguage');
  const chosen = save.isPending ? save.variables.locale : chosenLocale;
  return (
    <Section title={t('settings.language')} detail={t('settings.languageDetail')}>
      <LinkRow label={nameOf(chosenLocale)} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={t('settings.language')} onClose={close}>
        <View role="radiogroup" aria-label={t('settings.language')}>
          {[null, ...LOCALES].map((locale) => (
            <ChoiceRow
              key={String(locale)}
              label={nameOf(locale)}
              isChosen={locale === chosen}
              onPress={() => save.mutate({ locale }, { onSuccess: close })}
            />
          ))}
        </View>
        <InlineError error={save.error} />
      </Sheet>
    </Section>
  );
}
