import { afterAll, describe, expect, test } from 'vitest';
import { startBuiltInShops } from '../support/built-in-shops';
import { product } from '../support/stocked-shop';

const shops = await startBuiltInShops();
afterAll(() => shops.close());

const INSTRUCTIONS =
  'We ship to Norway and Italy. Returns are free for 14 days. All kettles have a warranty of 3 years.';
const CATALOG = [
  product('Aster Kettle', 60, { keywords: 'Steel', description: 'Cordless. Holds 2 litres.' }),
  product('Brook Kettle', 35, { keywords: 'White', description: 'Whistles on a stove.' }),
  product('Wool Scarf', 30, { keywords: 'Red' }),
  product('Silk Scarf', 55, { keywords: 'Green', description: 'Printed with owls.' }),
  product('Leather Gloves', 45, { keywords: 'Mens' }),
  product('Oak Chair', 120),
  product('Otter Vase', 25, { description: 'Keeps tulips upright, and sits well by a phone.' }),
  product('Tablet Cover', 18),
  product('Silver Necklace', 70),
  product('Bougie parfumée', 12),
  {
    url: 'https://shop.test/help',
    title: 'Help',
    text: 'Engraving takes two weeks.\nClean silver with a cloth.',
  },
];
const { ask } = await shops.open(CATALOG, INSTRUCTIONS);

/** The first card, or else what is said. */
async function answerTo(lines: string | string[]) {
  const answer = await ask(lines);
  return answer.type === 'reply' ? (answer.cards?.[0]?.title ?? answer.text) : 'handover';
}

const ANSWERED: Record<string, [string | string[], string][]> = {
  'chatter passes': [
    ['we just moved flat so i need a chair', 'Oak Chair'],
    ['long shot but do you sell vases', 'Otter Vase'],
    ['gloves for shovelling snow', 'Leather Gloves'],
    ['a cute little vase for my nephew', 'Otter Vase'],
  ],
  'a story names the thing or ranks it': [
    ['my old chair broke, do you have one?', 'Oak Chair'],
    ['my aunt adores otters, got anything?', 'Otter Vase'],
    ['need a scarf, she likes green', 'Silk Scarf'],
  ],
  'a matter of taste only ranks': [
    ['a chunky minimalist necklace', 'Silver Necklace'],
    ['farmhouse style chair', 'Oak Chair'],
    ["a vase that isn't too flashy", 'Otter Vase'],
  ],
  'a quality is turned down': [
    ['i need a scarf, she hates red', 'Silk Scarf'],
    ["a scarf that isn't red", 'Silk Scarf'],
    ['une écharpe sans laine', 'Silk Scarf'],
    [['scarves', 'not green'], 'Wool Scarf'],
  ],
  'slips of the finger': [
    ['somthing with owls', 'Silk Scarf'],
    ['wireles kettle', 'Aster Kettle'],
    ['shiping to norway?', 'We ship to Norway and Italy.'],
  ],
  'a description answers "something"': [
    ['the one with owls', 'Silk Scarf'],
    ['something to keep tulips upright', 'Otter Vase'],
    ['something to sit on', 'Oak Chair'],
    ['a kettle that whistles', 'Brook Kettle'],
    ['is the aster cordless', 'Aster Kettle'],
    ['how many liters does the aster hold', 'Aster Kettle'],
    ['anything for an otter lover', 'Otter Vase'],
  ],
  'other words and languages': [
    ['wireless kettle', 'Aster Kettle'],
    ['womens necklace', 'Silver Necklace'],
    ['any jewellery?', 'Silver Necklace'],
    ['2litre kettle', 'Aster Kettle'],
    ['neckless', 'Silver Necklace'],
    ['candles', 'Bougie parfumée'],
    ['a blue or green scarf', 'Silk Scarf'],
    ['je cherche une écharpe en soie', 'Silk Scarf'],
    ['¿tienen guantes de cuero?', 'Leather Gloves'],
    ['Haben Sie Lederhandschuhe?', 'Leather Gloves'],
    ['cerco una sciarpa rossa', 'Wool Scarf'],
    ['vocês têm colar de prata?', 'Silver Necklace'],
  ],
  'follow-ups': [
    [['red scarf', 'what about green?'], 'Silk Scarf'],
    [['kettles', 'how much is the second one'], 'Brook Kettle'],
    [['aster kettle', 'too pricey, anything cheaper?'], 'Brook Kettle'],
    [['oak chair', "I'll take it"], 'Oak Chair'],
    [['oak chair', 'what colour is it?'], 'Oak Chair'],
    [['aster kettle', 'any other kettles?'], 'Brook Kettle'],
    [['aster kettle', 'got a cheaper kettle?'], 'Brook Kettle'],
  ],
  policies: [
    ['can i send the gloves back if they itch?', 'Returns are free for 14 days.'],
    ['does the aster come with a warranty', 'All kettles have a warranty of 3 years.'],
    ['livrez-vous en Norvège ?', 'We ship to Norway and Italy.'],
    ['im in oslo, do you send to norway?', 'We ship to Norway and Italy.'],
    ['can i return it if it arrives broken', 'Returns are free for 14 days.'],
    ['how do i look after silver', 'Clean silver with a cloth.'],
    ['how long does engraving take', 'Engraving takes two weeks.'],
  ],
};

const HANDED_OVER: Record<string, string[]> = {
  'an unknown word that binds': [
    'my sister wants a cashmere scarf',
    'need a brooch to go with my scarf',
    'is the chair stackable',
    'is the kettle good for induction',
    'a kettle that sings',
    'a scarf for my dad, in tartan',
    'a cover for my kindle',
    'gloves for kids',
    'gloves for my wife',
    'womens gloves',
    'i need a scarf, she is allergic to wool',
    "a scarf that isn't itchy",
    'gloves for skiing',
    'a high chair',
    'is the scarf soft?',
    'your most rugged gloves',
    'a scarf and a brooch',
    'scarves and teapots',
  ],
  'a stray word': [
    'anything for my phone?',
    'i have a kettle, got anything to descale it',
    'lost my gold necklace, do you have one',
    'is it cordless?',
    'price of silver today',
  ],
  'an order or a complaint': [
    'hi, my scarf is unravelling',
    'the vase, it wobbles',
    'my chair creaks. is that normal?',
    'the kettle arrived broken, i want a new one',
    'i want the vase but my card was declined',
  ],
  'a bargain or advice': [
    'i want the chair, ill give you 90',
    'can i get the vase for free',
    'should i get the aster or the brook',
  ],
  'a policy that does not cover it': [
    'I live in Peru, do you ship here?',
    'is there a warranty on the chair',
    'how long does shipping take',
    'how do i clean the chair',
  ],
};

describe.each(Object.entries(ANSWERED))('%s', (_, cases) => {
  test.each(cases)('%j gets %j', async (lines, expected) => {
    expect(await answerTo(lines)).toBe(expected);
  });
});

describe.each(Object.entries(HANDED_OVER))('%s', (_, lines) => {
  test.each(lines)('%j is handed over', async (line) => {
    expect(await answerTo(line)).toBe('handover');
  });
});
