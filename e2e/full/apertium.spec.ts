import { LOCALES } from '@live-chat/protocol';
import { translate } from '../../apps/server/src/translation/translate';
import { provideTranslator } from '../../scripts/support/translator';
import { expectTranslated } from '../language/visits';
import { expect, test } from '../support/fixtures';

// One worker, so that it is installed once. An empty folder setting means Apertium's own.
test.describe.configure({ mode: 'default' });
test.use({ serverOptions: { env: { TRANSLATION_DIR: '' } } });
test.beforeAll(provideTranslator);

const translator =
  ({ context }, signal = new AbortController().signal) =>
  (text, from, to) =>
    translate(context, { text, from, to }, signal);

test('acceptance 5: a Spanish message shows in English, translated by Apertium', async ({
  app,
  bubble,
  shop,
}) => {
  const question = 'Hola, quiero comprar una camisa roja';
  await bubble.openAt(shop.url);
  await bubble.send(question);
  await app.openConversation(/Hola|Hello/);
  await expectTranslated(app, question, /want to buy a red shirt/);

  await app.reply('We have 2 red shirts for $1,234.50 at https://shop.test/red/shirt');
  await expect(
    bubble.message('Tenemos 2 camisas rojas para $1,234.50 en https://shop.test/red/shirt'),
  ).toBeVisible();
});

test('Apertium translates among five languages, and keeps links, addresses and numbers', async ({
  server,
}) => {
  const shirts = { en: 'shirt', es: 'camisa', fr: 'chemise', it: 'camicia', pt: 'camisa' };
  const kept = [
    'https://shop.test/casa/red?a=1',
    'casa.red@shop.test',
    '1.234,50',
    '[^$/\\*@<>] 😀',
  ];
  const run = translator(server);
  for (const [from, word] of Object.entries(shirts)) {
    for (const to of LOCALES.filter((locale) => locale !== from)) {
      const result = await run(`${word} \uffff ${kept.join('\n')}`, from, to);
      if (to === 'de') expect(result).toBeNull();
      else
        for (const part of [shirts[to], ...kept])
          expect(result.toLowerCase(), from + to).toContain(part);
    }
  }
});

test('a shutdown ends a translation that is under way', async ({ server }) => {
  const shutdown = new AbortController();
  const result = translator(server, shutdown.signal)('The red shirt. '.repeat(250), 'en', 'fr');
  shutdown.abort();
  await expect(result).rejects.toThrow(/aborted/);
});
