import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DAILY_CAPS, withinCaps } from '../../src/emailed-replies/caps';
import { resumePage } from '../../src/emailed-replies/resume';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time';
import { connectVisitor, VisitorPeer } from '../support/chat-clients';
import { LibreTranslateStandIn } from '../support/libre-translate';
import { resumeLinkIn, unsubscribeLinkIn } from '../support/saved-mail';
import { openShop } from '../support/shop';
import { startTestServer } from '../support/test-server';

const ADDRESS = 'lucia@example.com';

/** A visitor has asked something, given an address and just left. */
async function setUp({ question = 'Hello?', env = {} } = {}) {
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  const shop = await openShop(server);
  const { owner, visitor, site } = shop;
  const { conversationId } = await visitor.send(question);
  const giveAddress = (email, { token } = visitor) =>
    server.call('PATCH', '/visitor/me', { token, body: { email } });
  await giveAddress(ADDRESS);
  const leave = async () => {
    visitor.socket.close();
    await expect
      .poll(() => owner.conversation(conversationId))
      .toMatchObject({ visitor: { online: false } });
  };
  await leave();

  const mails = [];
  const watchMailer = () =>
    vi
      .spyOn(server.context.mailer, 'send')
      .mockImplementation(async (mail) => void mails.push(mail));
  const send = watchMailer();
  const reply = (text) => owner.send(text, { conversationId });
  /** Lets time pass, and waits until the server has done all that fell due. */
  const pass = async (ms) => {
    server.advanceClock(ms);
    const { db, now } = server.context;
    const due = () =>
      db
        .selectFrom('jobs')
        .select('id')
        .where('kind', '=', 'mail-replies')
        .where((eb) => eb('runAt', '<=', now().toISOString()).or('attempts', '>', 0))
        .execute();
    await expect.poll(due).toEqual([]);
  };
  const mailed = async (text = 'Yes, we do') => {
    await reply(text);
    await pass(3 * MINUTE_MS);
    return mails.at(-1);
  };
  const resume = (mail, { publicKey } = site, origin = 'https://shop.test') =>
    server.request('POST', '/visitor/resume', {
      headers: { origin },
      body: { publicKey, token: resumeLinkIn(mail.text).split('=')[1] },
    });
  return {
    ...shop,
    ...{ server, conversationId, mails, send, watchMailer },
    ...{ giveAddress, leave, reply, pass, mailed, resume },
  };
}

describe('when a reply is mailed', () => {
  it('waits out the two minutes, then sends replies close together as one mail', async () => {
    const { owner, conversationId, mails, reply, pass } = await setUp();
    await reply('First');
    await pass(30 * SECOND_MS);
    await reply('Second');
    await pass(30 * SECOND_MS);
    expect(mails).toEqual([]);
    await pass(MINUTE_MS);

    expect(mails).toMatchObject([{ to: ADDRESS, subject: 'Test shop replied to your message' }]);
    expect(mails[0].text).toMatch(/^First\n\nSecond\n[^]*To answer, use this link/);
    const marks = (await owner.messages(conversationId)).map(({ emailedAt }) => emailedAt);
    expect(marks).toEqual([null, expect.any(String), expect.any(String)]);
  });

  it('goes within seconds to a visitor long gone, and each reply goes once', async () => {
    const { mails, reply, pass } = await setUp();
    await pass(10 * MINUTE_MS);
    await reply('First');
    await pass(15 * SECOND_MS);
    expect(mails).toHaveLength(1);
    await reply('Second');
    await pass(15 * SECOND_MS);
    expect(mails).toHaveLength(1);
    await pass(2 * MINUTE_MS);

    expect(mails.map(({ text }) => text.split('\n')[0])).toEqual(['First', 'Second']);
  });

  it('does not go if the visitor has seen it', async () => {
    const { visitor, mails, reply, pass, leave } = await setUp();
    const { seq } = await reply('Yes');
    await visitor.connect();
    visitor.socket.emit('seen', { seq });
    await visitor.settle();
    await leave();
    await pass(5 * MINUTE_MS);

    expect(mails).toEqual([]);
  });

  it('does not go if the visitor has taken the address back', async () => {
    const { mails, reply, pass, giveAddress } = await setUp();
    await reply('Yes');
    await giveAddress(null);
    await pass(5 * MINUTE_MS);

    expect(mails).toEqual([]);
  });

  it('survives a restart and a mail outage', async () => {
    const { server, owner, conversationId, mails, reply, pass, watchMailer } = await setUp();
    await reply('Yes');
    await server.restart();
    const send = watchMailer().mockRejectedValueOnce(new Error('The mail server is down'));
    await pass(3 * MINUTE_MS);

    expect(send).toHaveBeenCalledTimes(2);
    expect(mails).toHaveLength(1);
    expect((await owner.messages(conversationId))[1].emailedAt).not.toBeNull();
  });

  it('keeps its Message-ID if it must go again, and the next mail has another', async () => {
    const { send, mailed } = await setUp();
    send.mockRejectedValueOnce(new Error('The connection ended before the answer'));
    await mailed('First');
    await mailed('Second');

    const [first, repeat, second] = send.mock.calls.map(([{ messageId }]) => messageId);
    expect(first).toMatch(/^<[\w-]+@[^>]+>$/);
    expect(repeat).toBe(first);
    expect(second).not.toBe(first);
  });

  it('is not tried again, or marked, if there is no such mailbox', async () => {
    const { owner, conversationId, send, mailed } = await setUp();
    send.mockRejectedValue(Object.assign(new Error(), { response: '550 5.1.1 No such user' }));
    await mailed();

    expect(send).toHaveBeenCalledTimes(1);
    expect((await owner.messages(conversationId))[1].emailedAt).toBeNull();
  });
});

describe('the mail', () => {
  it('is in the visitor’s language, with the original below', async () => {
    const engine = await LibreTranslateStandIn.start();
    onTestFinished(() => engine.close());
    const env = { TRANSLATE_URL: engine.url };
    const { visitor, mailed } = await setUp({ question: 'Necesito ayuda con mi pedido', env });
    await expect.poll(() => visitor.state()).toMatchObject({ visitor: { language: 'es' } });
    const { subject, text } = await mailed('It ships today');

    expect(subject).toBe('Test shop ha respondido a tu mensaje');
    expect(text).toMatch(/^en→es It ships today\nTraducción automática. Original: It ships today/);
  });

  it('keeps people’s text as text', async () => {
    const { html } = await (await setUp()).mailed('<img src=x> & more');
    expect(html).toContain('>&lt;img src=x&gt; &amp; more<');
  });
});

describe('the resume link', () => {
  it.each([
    ['https://www.shop.test/shirts?next=//evil.test#/a', 'https://www.shop.test/shirts'],
    ['http://user:pw@shop.test:8080/', 'http://shop.test:8080/'],
    ['https://evil.test/', 'https://shop.test/'],
    ['https://shop.test@evil.test/', 'https://shop.test/'],
    ['https://evil.test\\@shop.test/', 'https://shop.test/'],
    ['https://shop.test.evil.test/', 'https://shop.test/'],
    ['app://com.shop.app', undefined],
  ])('for a visitor on %s leads to %s', (pageUrl, page) => {
    expect(resumePage(pageUrl, ['com.shop.app', 'shop.test'])).toBe(page);
  });

  it('reopens the thread, on its own site and a listed domain only, until it expires', async () => {
    const { server, user, site, mailed, resume } = await setUp();
    const otherSite = await server.createSite(user);
    const mail = await mailed();
    const { items } = await new VisitorPeer(
      server,
      (await resume(mail)).body.visitorToken,
    ).messages();

    expect(items.map(({ text }) => text)).toEqual(['Hello?', 'Yes, we do']);
    expect((await resume(mail, otherSite)).error.code).toBe('not_found');
    expect((await resume(mail, site, 'https://evil.test')).error.code).toBe('origin_not_listed');
    const token = resumeLinkIn(mail.text).split('=')[1];
    expect((await server.request('GET', '/visitor/messages', { token })).status).toBe(401);
    server.advanceClock(7 * DAY_MS);
    expect((await resume(mail)).error.code).toBe('not_found');
  });

  it('is taken back when the visitor corrects the address', async () => {
    const { mailed, resume, giveAddress } = await setUp();
    const mail = await mailed();
    await giveAddress('lucia@example.org');

    expect((await resume(mail)).error.code).toBe('not_found');
  });

  it('is the only way in: typing the same address reveals nothing', async () => {
    const { server, site, mailed, giveAddress } = await setUp();
    await mailed();
    const stranger = await connectVisitor(server, site);
    await giveAddress(ADDRESS, stranger);
    await stranger.send('It is me again');

    expect((await stranger.messages()).items).toMatchObject([{ text: 'It is me again' }]);
  });
});

describe('unsubscribing', () => {
  it('takes a POST, as a mail program sends it, and not a scanner’s GET', async () => {
    const { mails, mailed } = await setUp();
    const mail = await mailed();
    const link = unsubscribeLinkIn(mail.text);
    expect(mail.headers['List-Unsubscribe']).toBe(`<${link}>`);
    expect(await (await fetch(link)).text()).toContain('Stop emails from the chat of Test shop?');
    await mailed();
    expect(mails).toHaveLength(2);

    const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
    expect((await fetch(link, { method: 'POST', body })).status).toBe(200);
    expect((await fetch(link, { method: 'POST', body })).status).toBe(200);
    await mailed();
    expect(mails).toHaveLength(2);
    expect((await fetch(link.slice(0, -5), { method: 'POST', body })).status).toBe(410);
  });
});

describe('the caps', () => {
  it('hold a reply back once a mailbox has had its share, from any site, until there is room', async () => {
    const { server, user, mails, mailed, pass } = await setUp();
    const { id: siteId } = await server.createSite(user);
    for (let n = 0; n < DAILY_CAPS.mailbox; n += 1) {
      await withinCaps(server.context, { siteId, address: `lucia+${n}@example.com` }, vi.fn());
    }
    await mailed();
    expect(mails).toEqual([]);
    await pass(DAY_MS + HOUR_MS);

    expect(mails).toHaveLength(1);
  });

  it('are not passed by a site’s mails that are sent at once', async () => {
    const { server, site } = await setUp();
    const send = vi.fn();
    const mail = (n) =>
      withinCaps(server.context, { siteId: site.id, address: `${n}@a.test` }, send);
    for (let n = 0; n < DAILY_CAPS.site - 5; n += 1) await mail(n);
    await Promise.all(Array.from({ length: 20 }, (_, n) => mail(n)));

    expect(send.mock.calls.length).toBeGreaterThanOrEqual(DAILY_CAPS.site - 5);
    expect(send.mock.calls.length).toBeLessThanOrEqual(DAILY_CAPS.site);
  });
});
