import { translatorFor } from '../../src/i18n/translator';
import { ageLabel } from '../../src/screens/inbox/age-label';
import { visitorInitials, visitorLabel } from '../../src/screens/inbox/visitor-label';

const t = translatorFor('en');
const id = '4f2a91c0-0000-4000-8000-000000000000';

test('a visitor without a name is known by a short id', () => {
  expect(visitorLabel({ id, name: null }, t)).toBe('Visitor #4F2A');
  expect(visitorLabel({ id, name: 'Lucía M.' }, t)).toBe('Lucía M.');
});

test.each([
  [null, '4F'],
  ['Lucía M.', 'LM'],
  ['ana', 'A'],
  ['Émile de la Tour', 'ÉT'],
  ['🙂 Tom', 'T'],
  ['🙂', '4F'],
  ['𠮷田', '𠮷'],
])('the initials of %s are %s', (name, initials) => {
  expect(visitorInitials({ id, name })).toBe(initials);
});

describe('on Thursday 14 January 2027 at noon', () => {
  const now = new Date('2027-01-14T12:00:00').getTime();

  test.each([
    ['2027-01-14T12:05:00', 'now'],
    ['2027-01-14T11:59:01', 'now'],
    ['2027-01-14T11:59:00', '1 min'],
    ['2027-01-14T11:00:00', '1 h'],
    ['2027-01-13T12:00:01', '23 h'],
    ['2027-01-12T09:00:00', 'Tue'],
    ['2027-01-07T18:00:00', 'Jan 7'],
    ['2026-12-24T09:00:00', 'Dec 24, 2026'],
  ])('%s reads "%s"', (localTime, label) => {
    expect(ageLabel(new Date(localTime).toISOString(), now, 'en', t)).toBe(label);
  });
});
