import { defineStrings } from '../define-strings';

export const agentStrings = defineStrings({
  en: { title: 'Agent' },
  fr: { title: '' },
  es: { title: '' },
  de: { title: '' },
  it: { title: '' },
  pt: { title: '' },
});
