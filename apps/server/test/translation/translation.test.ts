import { expect, it, onTestFinished } from 'vitest';
import { connectVisitor } from '../support/chat-clients';
import { LibreTranslateStandIn } from '../support/libre-translate';
import { addTeammate, openShop } from '../support/shop';
import { startTestServer } from '../support/test-server';

const SPANISH = 'Hola, necesito ayuda con mi pedido';

async function setUp({ hasEngine = true } = {}) {
  const engine = await LibreTranslateStandIn.start();
  const env = hasEngine ? { TRANSLATE_URL: engine.url, TRANSLATE_API_KEY: 'key' } : {};
  const server = await startTestServer({ env });
  onTestFinished(async () => {
    await server.close();
    engine.close();
  });
  return { engine, server, ...(await openShop(server)) };
}

/** The message as it was last announced. */
const latest = (peer, { id }) => peer.received('message:update').findLast((m) => m.id === id);
const translationsOf = (peer, message) => expect.poll(() => latest(peer, message)?.translations);
const setLocale = (server, user, locale) =>
  server.call('PATCH', '/me', { token: user.sessionToken, body: { locale } });

it('translates both ways, and keeps the language through a short "ok"', async () => {
  const { engine, owner, visitor } = await setUp();
  const question = await visitor.send(SPANISH);
  await translationsOf(owner, question).toEqual({ en: `es→en ${SPANISH}` });
  const ok = await visitor.send('ok');
  const reply = await owner.send('What is the order number?', {
    conversationId: ok.conversationId,
  });

  await translationsOf(visitor, reply).toEqual({ es: 'en→es What is the order number?' });
  expect(latest(owner, question)).toMatchObject({
    text: SPANISH,
    sourceLang: 'es',
    textTranslated: `es→en ${SPANISH}`,
  });
  expect(latest(visitor, reply).textTranslated).toBe('en→es What is the order number?');
  expect((await visitor.state()).visitor.language).toBe('es');
  expect(engine.calls[0]).toMatchObject({ format: 'text', api_key: 'key' });
});

it('translates once for each language that the team reads', async () => {
  const shop = await setUp();
  const { engine, server, owner, visitor } = shop;
  for (const locale of ['fr', 'fr', 'es']) {
    await setLocale(server, (await addTeammate(server, shop)).mateUser, locale);
  }
  const question = await visitor.send(SPANISH);
  await translationsOf(owner, question).toEqual({ en: `es→en ${SPANISH}`, fr: `es→fr ${SPANISH}` });
  await owner.messages(question.conversationId);
  await translationsOf(owner, await visitor.send('gracias')).toHaveProperty('fr');

  expect(engine.calls.filter(({ q }) => q === SPANISH)).toHaveLength(2);
  expect(latest(owner, question).textTranslated).toBe(`es→en ${SPANISH}`);
});

it('leaves alone what needs no translation', async () => {
  const { engine, owner, visitor } = await setUp();
  const { conversationId } = await visitor.send('Do you have this in blue?');
  await owner.send('Yes, we have it in stock', { conversationId });
  await translationsOf(owner, await visitor.send(SPANISH)).toHaveProperty('en');
  await visitor.send('👍 https://shop.test/a 12345');
  const reply = await owner.send('Claro, ahora mismo reviso tu pedido', { conversationId });

  await translationsOf(owner, reply).toEqual({ en: 'es→en Claro, ahora mismo reviso tu pedido' });
  expect(engine.calls.map(({ source, target }) => source + target)).toEqual(['esen', 'esen']);
});

it('acknowledges and delivers while the engine is still at work', async () => {
  const { engine, owner, visitor } = await setUp();
  const release = engine.hold();
  const question = await visitor.send(SPANISH);
  await expect.poll(() => engine.calls).toHaveLength(1);

  expect(await owner.messages(question.conversationId)).toMatchObject([{ text: SPANISH }]);
  release();
  await translationsOf(owner, question).toHaveProperty('en');
});

it('notes a failure on a machine with no engine', async () => {
  const { owner, visitor } = await setUp({ hasEngine: false });
  await translationsOf(owner, await visitor.send(SPANISH)).toEqual({ en: null });
});

it.each([400, 403, 500, '', 'bad \0'])(
  'notes the answer %j as a failure, and tries again when the thread is read',
  async (answer) => {
    const { engine, owner, visitor } = await setUp();
    engine.answer = () => answer;
    const question = await visitor.send(SPANISH);
    await translationsOf(owner, question).toEqual({ en: null });
    engine.answer = () => 'I need help';
    await owner.messages(question.conversationId);

    await translationsOf(owner, question).toEqual({ en: 'I need help' });
  },
);

it('tries again when an app opens the thread', async () => {
  const { engine, server, owner, visitor } = await setUp();
  engine.answer = () => 500;
  const question = await visitor.send(SPANISH);
  await translationsOf(owner, question).toEqual({ en: null });
  engine.answer = () => 'I need help';
  await server.call('GET', '/visitor/updates', { token: visitor.token });

  await translationsOf(owner, question).toEqual({ en: 'I need help' });
});

it('makes up what a restart cut short', async () => {
  const { engine, server, owner, visitor } = await setUp();
  const release = engine.hold();
  const { conversationId } = await visitor.send(SPANISH);
  await expect.poll(() => engine.calls).toHaveLength(1);
  await server.restart();
  release();

  await expect
    .poll(() => owner.messages(conversationId))
    .toMatchObject([{ translations: { en: `es→en ${SPANISH}` } }]);
});

it('translates history for a reader who has changed language', async () => {
  const { server, user, owner, visitor } = await setUp();
  const question = await visitor.send('Do you have this in blue?');
  await owner.messages(question.conversationId);
  await setLocale(server, user, 'it');
  await owner.messages(question.conversationId);

  await translationsOf(owner, question).toEqual({ it: 'en→it Do you have this in blue?' });
});

it('bounds a flood, which holds up neither another visitor nor another site', async () => {
  const { engine, server, site, owner, visitor } = await setUp();
  const other = await openShop(server);
  const release = engine.hold();
  const flood = await Promise.all(Array.from({ length: 80 }, () => visitor.send(SPANISH)));
  const failures = () => flood.filter((line) => latest(owner, line)?.translations.en === null);
  await expect.poll(failures).toHaveLength(80 - 50 - 3);
  const lines = ['Quiero comprar una camisa azul', '¿Cuánto cuesta el envío a Madrid?'];
  const neighbour = await (await connectVisitor(server, site)).send(lines[0]);
  const stranger = await other.visitor.send(lines[1]);
  await translationsOf(owner, neighbour).toEqual({});
  await translationsOf(other.owner, stranger).toEqual({});
  release();

  await translationsOf(other.owner, stranger).toHaveProperty('en');
  await translationsOf(owner, neighbour).toHaveProperty('en');
  expect(engine.calls.slice(0, 12).map(({ q }) => q)).toEqual(expect.arrayContaining(lines));
});
