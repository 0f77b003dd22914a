import { defineStrings } from '../define-strings';

export const developerStrings = defineStrings({
  en: { title: 'Developer' },
  fr: { title: '' },
  es: { title: '' },
  de: { title: '' },
  it: { title: '' },
  pt: { title: '' },
});
