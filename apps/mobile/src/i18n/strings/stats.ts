import { defineStrings } from '../define-strings';

export const statsStrings = defineStrings({
  en: { title: 'Stats' },
  fr: { title: '' },
  es: { title: '' },
  de: { title: '' },
  it: { title: '' },
  pt: { title: '' },
});
