// Node has these and a phone's engine does not, so code that needs one must fail here too.
const ABSENT_FROM_INTL = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const name of ABSENT_FROM_INTL) delete Intl[name];
