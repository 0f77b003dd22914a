import type { Stats } from '@live-chat/protocol';
import { sql, type Kysely } from 'kysely';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { stats as migrate } from '../../src/db/migrations/004-stats';
import { lastDays } from '../../src/stats/calendar';
import { DAY_MS, HOUR_MS } from '../../src/time';
import { connectVisitor } from '../support/chat-clients';
import { addTeammate, openShop, type Shop } from '../support/shop';
import { startTestServer, type TestServer } from '../support/test-server';

describe('the calendar', () => {
  it.each([
    ['Asia/Kathmandu', '2027-01-06', '2027-01-05T18:15'],
    ['Pacific/Kiritimati', '2027-01-07', '2027-01-06T10:00'],
    ['Pacific/Pago_Pago', '2027-01-06', '2027-01-06T11:00'],
  ])('finds where today began in %s', (timeZone, date, start) => {
    expect(lastDays(1, timeZone, new Date('2027-01-06T12:00Z'))).toEqual([
      { date, start: Date.parse(`${start}Z`) },
    ]);
  });

  it('gives a day without a midnight its 23 hours', () => {
    const [before, short, after] = lastDays(3, 'America/Santiago', new Date('2024-09-09T15:00Z'));
    expect([short.start - before.start, after.start - short.start]).toEqual([DAY_MS, 23 * HOUR_MS]);
  });
});

describe('GET /stats', () => {
  let server: TestServer;
  let shop: Shop;
  beforeEach(async () => {
    server = await startTestServer();
    shop = await openShop(server);
  });
  afterEach(() => server.close());

  const read = (query = '') => shop.owner.get<Stats>(`/stats?${query}`);
  const messagesByDay = async (query: string) =>
    (await read(query)).days.map((day) => day.messages);

  /** Sets the server's clock to an hour in UTC, on the day that lies `daysAgo` before today. */
  function travel(daysAgo: number, hour: number) {
    const moment = today - daysAgo * DAY_MS + hour * HOUR_MS;
    server.advanceClock(moment - server.context.now().getTime());
  }
  // In the past, so that no token expires.
  const today = (Math.floor(Date.now() / DAY_MS) - 1) * DAY_MS;

  async function chatOverTenDays() {
    travel(9, 12);
    await shop.visitor.send('Long ago');
    travel(2, 18.1);
    await shop.visitor.send('Just before midnight in Nepal');
    travel(2, 18.3);
    const { conversationId } = await shop.visitor.send('Just after');
    await shop.owner.send('Hello', { conversationId });
    travel(0, 12);
    await server.setAgent(shop.site.id, true);
    await (await connectVisitor(server, shop.site)).send('I want a human');
  }

  it("counts each day in the reader's time zone", async () => {
    await chatOverTenDays();
    expect(await messagesByDay('days=7')).toEqual([0, 0, 0, 0, 3, 0, 1]);
    expect(await messagesByDay('days=7&timeZone=Asia/Kathmandu')).toEqual([0, 0, 0, 0, 1, 2, 1]);
    expect((await read()).totals).toMatchObject({ conversations: 1, messages: 4, handovers: 1 });
    const month = await read('days=30');
    expect(month.days).toHaveLength(30);
    expect(month.totals).toEqual({ conversations: 2, messages: 5, agentReplies: 0, handovers: 1 });
  });

  it('counts the same history when an older database is upgraded, and goes on from there', async () => {
    await chatOverTenDays();
    const query = 'days=30&timeZone=Asia/Kathmandu';
    const counted = await read(query);
    await server.context.db.transaction().execute(async (tx) => {
      for (const table of ['activityTotals', 'activityReadings', 'hitCounts']) {
        await tx.schema.dropTable(table).execute();
      }
      await tx.schema.alterTable('users').dropColumn('chosenLocale').execute();
      await migrate(tx as Kysely<unknown>, sql`text`);
    });
    expect(await read(query)).toEqual(counted);
    await shop.visitor.send('One more');
    expect((await read(query)).days.at(-1)?.messages).toBe(2);
  });

  it('counts a resent message once, and loses none to a clock that goes back', async () => {
    travel(0, 12);
    const { clientId } = await shop.visitor.send('Hi');
    await shop.visitor.send('Hi', { clientId });
    travel(0, 11);
    await Promise.all(['a', 'b', 'c'].map((text) => shop.visitor.send(text)));
    travel(0, 13);
    expect(await messagesByDay('')).toEqual([0, 0, 0, 0, 0, 0, 4]);
  });

  it('shows a member only the assigned sites, and no quota', async () => {
    const { mate } = await addTeammate(server, shop);
    const other = await server.createSite(shop.user);
    await shop.visitor.send('Assigned');
    await (await connectVisitor(server, other)).send('Not assigned');
    await server.setPlan(shop.user, 'studio', { agentRepliesUsed: 12 });

    expect(await read()).toMatchObject({
      totals: { messages: 2 },
      quota: { used: 12, limit: 5000 },
    });
    expect((await read(`siteId=${other.id}`)).totals.messages).toBe(1);
    expect(await mate.get('/stats')).toMatchObject({ totals: { messages: 1 }, quota: null });
    await expect(mate.get(`/stats?siteId=${other.id}`)).rejects.toThrow('404');
  });

  it.each(['days=8', 'timeZone=Mars/Olympus'])('refuses %s', async (query) => {
    await expect(read(query)).rejects.toThrow('400');
  });
});
