import { ERROR_STATUS, LOCALES } from '@live-chat/protocol';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describeErrorCode } from '../../src/i18n';
import { translatorFor } from '../../src/i18n/translator';

const folder = join(__dirname, '../../src/i18n/strings');

const gapsOf = (table) =>
  typeof table === 'string'
    ? [...new Set(table.match(/%\{\w+\}/g))].sort()
    : Object.fromEntries(Object.entries(table).map(([key, entry]) => [key, gapsOf(entry)]));

test.each(readdirSync(folder))('%s has the same gaps in every language', (file) => {
  const [tables] = Object.values(require(join(folder, file)));
  for (const locale of LOCALES) expect(gapsOf(tables[locale])).toEqual(gapsOf(tables.en));
});

test.each(LOCALES)('every error code has a whole sentence in %s', (locale) => {
  for (const code of Object.keys(ERROR_STATUS)) {
    expect(describeErrorCode(code, translatorFor(locale))).not.toMatch(/%\{|\[missing/);
  }
});

test('a value that looks like a gap or a pattern stays as it is', () => {
  const values = { email: '%{current} $&', current: 'maya' };
  expect(translatorFor('en')('signIn.otherUser', values)).toContain('for %{current} $&.');
});
