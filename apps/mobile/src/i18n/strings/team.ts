import { defineStrings } from '../define-strings';

export const teamStrings = defineStrings({
  en: { title: 'Team' },
  fr: { title: '' },
  es: { title: '' },
  de: { title: '' },
  it: { title: '' },
  pt: { title: '' },
});
