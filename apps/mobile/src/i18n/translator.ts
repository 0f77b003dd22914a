import type { Locale } from '@live-chat/protocol';
import { I18n } from 'i18n-js';
import type { KeyOf } from './define-strings';
import { attachmentsStrings } from './strings/attachments';
import { commonStrings } from './strings/common';
import { composerStrings } from './strings/composer';
import { conversationStrings } from './strings/conversation';
import { errorStrings } from './strings/errors';
import { inboxStrings } from './strings/inbox';
import { teamStrings } from './strings/team';
import { planStrings } from './strings/plan';
import { statsStrings } from './strings/stats';
import { settingsStrings } from './strings/settings';
import { agentStrings } from './strings/agent';
import { developerStrings } from './strings/developer';
import { shellStrings } from './strings/shell';
import { signInStrings } from './strings/sign-in';
import { sitesStrings } from './strings/sites';

const features = {
  attachments: attachmentsStrings,
  common: commonStrings,
  composer: composerStrings,
  conversation: conversationStrings,
  errors: errorStrings,
  inbox: inboxStrings,
  team: teamStrings,
  plan: planStrings,
  stats: statsStrings,
  settings: settingsStrings,
  agent: agentStrings,
  developer: developerStrings,
  shell: shellStrings,
  signIn: signInStrings,
  sites: sitesStrings,
};

type StringKey = KeyOf<{ [Name in keyof typeof features]: (typeof features)[Name]['en'] }>;

/** `values` fill the `%{name}` gaps of a sentence. */
export type Translate = (key: StringKey, values?: Record<string, string | number>) => string;

const translators: Partial<Record<Locale, Translate>> = {};

export function translatorFor(locale: Locale): Translate {
  return (translators[locale] ??= createTranslator(locale));
}

function createTranslator(locale: Locale): Translate {
  const tables = Object.entries(features).map(
    ([name, strings]) => [name, strings[locale]] as const,
  );
  const i18n = new I18n({ [locale]: Object.fromEntries(tables) }, { locale });
  // In one pass, so that a visitor's name or message is never read as a gap or a pattern.
  i18n.interpolate = (_, sentence, values) =>
    sentence.replace(/%\{(\w+)\}/g, (gap, name: string) => String(values[name] ?? gap));
  const translate: Translate = (key, values) => i18n.t(key, values);
  // Every row asks for the same few words.
  const sentences: Record<string, string> = {};
  return (key, values) => (values ? translate(key, values) : (sentences[key] ??= translate(key)));
}
