import { defineStrings } from '../define-strings';

export const settingsStrings = defineStrings({
  en: { title: 'Settings' },
  fr: { title: '' },
  es: { title: '' },
  de: { title: '' },
  it: { title: '' },
  pt: { title: '' },
});
