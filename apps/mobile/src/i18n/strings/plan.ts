import { defineStrings } from '../define-strings';

export const planStrings = defineStrings({
  en: { title: 'Plan' },
  fr: { title: '' },
  es: { title: '' },
  de: { title: '' },
  it: { title: '' },
  pt: { title: '' },
});
