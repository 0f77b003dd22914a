import type { Locale } from '@live-chat/protocol';
import { locale } from '../../shared/locale';
import { de } from './de';
import { en, type Strings } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { pt } from './pt';

const STRINGS: Record<Locale, Strings> = { en, fr, es, de, it, pt };

export const t = STRINGS[locale];

export function fill(template: string, value: string | number): string {
  return template.replace('{}', () => value.toLocaleString());
}
