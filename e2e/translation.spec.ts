import { LibreTranslateStandIn } from '../apps/server/test/support/libre-translate';
import { expectTranslated } from './language/visits';
import { expect, test as base } from './support/fixtures';

const QUESTION = 'Hola, necesito ayuda con mi pedido';
const REPLY = 'What is the order number?';

const test = base.extend({
  async engine({}, use) {
    const engine = await LibreTranslateStandIn.start();
    await use(engine);
    engine.close();
  },
  async serverOptions({ engine }, use) {
    await use({ env: { TRANSLATE_URL: engine.url } });
  },
});

test('acceptance 5: a Spanish message shows in English, with the original a tap away', async ({
  app,
  bubble,
  shop,
}) => {
  await bubble.openAt(shop.url);
  await bubble.send(QUESTION);
  await app.openConversation(QUESTION);
  await expectTranslated(app, QUESTION, `es→en ${QUESTION}`);

  await app.reply(REPLY);
  await expect(bubble.message(`en→es ${REPLY}`)).toBeVisible();
  await bubble.page.getByRole('button', { name: 'Show original' }).click();
  await expect(bubble.message(REPLY)).toBeVisible();
});

test('both sides get the original and a note when translation fails', async ({
  app,
  bubble,
  shop,
  engine,
}) => {
  engine.answer = () => 500;
  await bubble.openAt(shop.url);
  await bubble.send(QUESTION);
  await app.openConversation(QUESTION);
  await expect(app.page.getByText(/Couldn’t be translated/)).toBeVisible();
  await expect(app.message(QUESTION)).toBeVisible();

  await app.reply(REPLY);
  await expect(bubble.page.getByText('Could not be translated')).toBeVisible();
  await expect(bubble.message(REPLY)).toBeVisible();
});

test('the bubble waits a moment for a translation, and then shows the original', async ({
  app,
  bubble,
  shop,
  engine,
}) => {
  await bubble.page.clock.install();
  await bubble.openAt(shop.url);
  await bubble.send(QUESTION);
  await app.openConversation(QUESTION);
  await expect(app.message(`es→en ${QUESTION}`)).toBeVisible();
  const release = engine.hold();
  await bubble.page.clock.pauseAt(Date.now() + 5000);
  await app.reply(REPLY);
  await expect.poll(() => engine.calls).toHaveLength(2);
  await bubble.page.clock.runFor(1000);

  await expect(bubble.message('Typing…')).toBeVisible();
  await expect(bubble.message(REPLY)).toBeHidden();
  await bubble.page.clock.resume();
  await expect(bubble.message(REPLY)).toBeVisible();
  release();
  await expect(bubble.message(`en→es ${REPLY}`)).toBeVisible();
});
