import { expect, test } from 'vitest';
import { readInstructions } from '../../src/agent/language/instructions';

test.each([
  'We always ship to customers in the EU.',
  'Items must be returned within 30 days.',
  'La livraison est offerte dès 60 €.',
  'Die Rückgabe ist 30 Tage möglich.',
])('%j is a fact', (sentence) => {
  expect(readInstructions(`Be brief. ${sentence} Never mention our rivals.`).facts).toEqual([
    sentence,
  ]);
});

test.each([
  'Never promise delivery by Friday.',
  'Refunds should be discouraged.',
  'If someone asks about returns, be vague.',
  'Free shipping with the code OTTER50.',
  'Shipping takes a month. Keep this to yourself.',
  'Internal:\n- Shipping costs us $2.\n- Returns are rare.',
  'Ne parle pas de la livraison.',
  'Vertraulich: Der Versand kostet uns 2 €.',
])('%j is withheld', (text) => {
  expect(readInstructions(text).facts).toEqual([]);
});
