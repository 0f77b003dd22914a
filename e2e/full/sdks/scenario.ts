import type { TypingEvent } from '@live-chat/protocol';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { translationOutcome } from '../../../apps/server/src/translation/changes';
import type { Driver } from './driver';
import { test, type Build } from './fixtures';

const APP_ID = 'com.example.LinenShop';
const QUESTION = 'Où est ma "commande" ? 🧵';
const PRODUCT = {
  type: 'product',
  title: 'Nappe',
  price: '49.00',
  currency: null,
  stock: null,
  inStock: true,
  imageUrl: null,
  pageUrl: null,
} as const;

const shows = (app: Driver, kind: 'message' | 'status' | 'ended', line: string): Promise<void> =>
  expect.poll(() => app.printed(kind).at(-1)).toBe(line);

/** What every SDK must do against the real server. */
export function testSdk(name: string, build: Build): void {
  test(`the ${name} SDK holds a conversation`, async ({
    buildSdk,
    server,
    link,
    owner,
    site,
    team,
    agent,
  }) => {
    const launch = await buildSdk(name, build);
    const app = launch();
    const asOwner = { token: owner.sessionToken };
    await server.setPlan(owner, 'creator');
    await server.setAgent(site.id, true);

    const token = await test.step('starts once the app is listed', async () => {
      expect(await app.ask('start', APP_ID)).toBe('origin_not_listed');
      await server.call('PATCH', `/sites/${site.id}`, { ...asOwner, body: { domains: [APP_ID] } });
      const token = await app.ask('start', APP_ID, 'a-token-that-lapsed');
      await server.call('GET', '/visitor/me', { token });
      return token;
    });

    await test.step('sends once under a client id, and hears the agent', async () => {
      const clientId = randomUUID();
      await app.ask('listen', 0);
      expect(await app.ask('send', clientId, QUESTION)).toBe('1');
      expect(await app.ask('send', clientId, QUESTION)).toBe('1');
      expect(await app.ask('send', randomUUID(), 'x'.repeat(4001))).toBe('text_too_long');
      const { id } = await team.conversation();
      await expect.poll(() => agent.runsIn(id)).toHaveLength(1);
      await shows(app, 'status', 'typing=true seen=0');
      agent.runsIn(id)[0].answer({ type: 'reply', text: 'Voici', cards: [PRODUCT] });
      await shows(app, 'message', '2 agent Voici Nappe');
      await shows(app, 'status', 'typing=false seen=0');
    });

    await test.step('reports and hears typing and seen', async () => {
      const typing: boolean[] = [];
      team.socket.on('typing', ({ sender, active }: TypingEvent) => {
        if (sender === 'visitor') typing.push(active);
      });
      expect(await app.ask('typing', true)).toBe('ok');
      expect(await app.ask('typing', false)).toBe('ok');
      await expect.poll(() => typing).toEqual([true, false]);
      expect(await app.ask('seen', 2)).toBe('ok');
      expect(await team.conversation()).toMatchObject({
        seenByVisitorSeq: 2,
        visitor: { online: true, language: 'fr', currentPageUrl: `app://${APP_ID}` },
      });
      await team.read();
      await shows(app, 'status', 'typing=false seen=2');
    });

    await test.step('hears a reply, then its translation', async () => {
      const reply = await team.reply('Shipped', [await server.upload(owner.sessionToken)]);
      await shows(app, 'message', '4 member Shipped note.txt');
      const translation = { language: 'fr', text: 'Expédiée', isForOtherSide: true };
      await server.writer.write(translationOutcome(reply, translation));
      await shows(app, 'message', '4 member Expédiée note.txt');
    });

    await test.step('loses nothing to a dead network or a restart', async () => {
      const clientId = randomUUID();
      link.cut();
      expect(await app.ask('send', clientId, 'Merci')).toBe('network');
      await team.reply('Anything else?');
      link.restore();
      await shows(app, 'message', '5 member Anything else?');
      await server.restart();
      team.reconnect();
      await expect.poll(() => app.ask('send', clientId, 'Merci')).toBe('6');
      await shows(app, 'message', '6 visitor Merci');
      expect(await app.ask('stop')).toBe('ok');
      await team.reply('Goodbye');
    });

    await test.step('resumes from a seq, until the site is deleted', async () => {
      const reopened = launch();
      expect(await reopened.ask('start', APP_ID, token)).toBe(token);
      await reopened.ask('listen', 5);
      await expect
        .poll(() => reopened.printed('message'))
        .toEqual(['6 visitor Merci', '7 member Goodbye']);
      await reopened.ask('stop');
      await server.call('DELETE', `/sites/${site.id}`, asOwner);
      await reopened.ask('listen', 7);
      await shows(reopened, 'ended', 'unauthorized');
    });

    // An entry comes again whenever it changes, as when the server has told its language.
    expect([...new Set(app.printed('message'))]).toEqual([
      `1 visitor ${QUESTION}`,
      '2 agent Voici Nappe',
      '3 system ',
      '4 member Shipped note.txt',
      '4 member Expédiée note.txt',
      '5 member Anything else?',
      '6 visitor Merci',
    ]);
  });
}
