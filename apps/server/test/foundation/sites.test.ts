import { randomUUID } from 'node:crypto';
import type { Me, Page, SignedLink, Site } from '@live-chat/protocol';
import { bubbleTheme } from '@live-chat/protocol/bubble-theme';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { siteAccess } from '../../src/access/site-access';
import { DAY_MS, isoAfter, MINUTE_MS } from '../../src/time';
import type { TestUser } from '../support/api-client';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
let owner: TestUser;
let site: Site;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  owner = await server.signIn();
  site = await server.createSite(owner, {
    domains: ['https://www.Shop.test/path', 'www.shop.test'],
  });
});

const as = <Body = Site>(user: TestUser, method: string, path: string, body?: unknown) =>
  server.request<Body>(method, path, { token: user.sessionToken, body });
const sitesOf = async (user: TestUser) => (await as<Page<Site>>(user, 'GET', '/sites')).body.items;
const config = (origin?: string, query = `site=${site.publicKey}`) =>
  server.request('GET', `/bubble/config?${query}`, { headers: origin ? { origin } : {} });

describe('a site', () => {
  it('has its snippet and each domain once, as a lowercase host', () => {
    expect(site).toMatchObject({
      domains: ['www.shop.test'],
      snippet: `<script async src="${server.url}/bubble.js" data-site="${site.publicKey}"></script>`,
      role: 'owner',
      readOnly: false,
      installedAt: null,
    });
  });

  it('changes only in the settings given, and its people are told', async () => {
    const onChanged = vi.fn();
    server.context.events.once('access:changed', onChanged);
    const changes = { name: 'Café ☕', bubbleStyle: 'night', domains: [] };
    await as(owner, 'PATCH', `/sites/${site.id}`, {
      ...changes,
      publicKey: 'mine',
      accountId: randomUUID(),
    });

    expect((await as(owner, 'PATCH', `/sites/${site.id}`, {})).body).toEqual({
      ...site,
      ...changes,
    });
    expect(onChanged).toHaveBeenCalledWith([owner.id]);
  });

  it.each([
    { name: ' ' },
    { name: 'a\0b' },
    { color: 'red' },
    { domains: ['not a domain'] },
    { welcomeMessage: 'x'.repeat(301) },
  ])('refuses bad change %#, naming the field', async (changes) => {
    const { error } = await as(owner, 'PATCH', `/sites/${site.id}`, changes);

    expect(error).toEqual({
      code: 'invalid_input',
      message: expect.stringContaining(Object.keys(changes)[0]),
    });
    expect(await sitesOf(owner)).toEqual([site]);
  });
});

describe('the plan', () => {
  it.each([
    ['free', 1],
    ['creator', 10],
  ] as const)('%s holds %i sites, however many are asked for at once', async (plan, limit) => {
    await server.setPlan(owner, plan);
    const answers = await Promise.all(
      Array.from({ length: 14 }, () => as(owner, 'POST', '/sites', { name: 'Another' })),
    );

    expect(await sitesOf(owner)).toHaveLength(limit);
    expect(answers.filter(({ error }) => error?.code === 'plan_limit')).toHaveLength(15 - limit);
  });

  it('must be paid for the agent to be switched on', async () => {
    const switchOn = () => as(owner, 'PATCH', `/sites/${site.id}`, { agentEnabled: true });
    expect((await switchOn()).error?.code).toBe('agent_not_in_plan');
    await server.setPlan(owner, 'creator');
    expect((await switchOn()).body.agentEnabled).toBe(true);
  });

  it('leaves the oldest site live when it ends, and hides the bubbles of the rest', async () => {
    await server.setPlan(owner, 'creator');
    const newer = await server.createSite(owner);
    await server.setPlan(owner, 'creator', {
      planPeriodEnd: isoAfter(server.context.now(), -DAY_MS),
    });

    expect(await sitesOf(owner)).toEqual([
      site,
      { ...newer, readOnly: true, agentStanding: 'agent_not_in_plan' },
    ]);
    expect((await as<Me>(owner, 'GET', '/me')).body.account.plan).toBe('free');
    expect((await as(owner, 'PATCH', `/sites/${newer.id}`, { name: 'x' })).error?.code).toBe(
      'site_read_only',
    );
    expect((await config('https://shop.test', `site=${newer.publicKey}`)).error?.code).toBe(
      'site_read_only',
    );
  });
});

describe('access', () => {
  it("treats another account's site as not there", async () => {
    const stranger = await server.signIn();
    const path = `/sites/${site.id}`;
    const answers = [
      await as(stranger, 'GET', path),
      await as(stranger, 'PATCH', path, { name: 'Mine' }),
      await as(stranger, 'POST', `${path}/trial-link`),
    ];

    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404]);
    expect(await sitesOf(owner)).toEqual([site]);
  });

  it('shows a member the assigned sites beside their own, and lets them change none', async () => {
    await server.setPlan(owner, 'studio');
    const unassigned = await server.createSite(owner);
    const member = await server.signIn();
    const own = await server.createSite(member);
    await server.setMember(owner, member, [site.id]);

    expect(await sitesOf(member)).toEqual([
      { ...site, role: 'member', agentStanding: 'agent_off' },
      own,
    ]);
    expect((await as(member, 'GET', `/sites/${unassigned.id}`)).status).toBe(404);
    expect((await as(member, 'PATCH', `/sites/${site.id}`, { name: 'x' })).error?.code).toBe(
      'forbidden',
    );
  });

  it('gives the seats of the plan to those who joined first', async () => {
    const members = await Promise.all([1, 2, 3, 4, 5].map(() => server.signIn()));
    for (const member of members) await server.setMember(owner, member, [site.id]);
    const seated = async () => {
      const grants = await siteAccess(server.context.db, { siteId: site.id }, server.context.now());
      return new Set(grants.map(({ userId }) => userId));
    };

    expect(await seated()).toEqual(new Set([owner.id]));
    await server.setPlan(owner, 'studio');
    expect(await seated()).toEqual(new Set([owner, ...members.slice(0, 4)].map(({ id }) => id)));
  });
});

describe('the bubble', () => {
  it.each(['https://shop.test', 'http://www.shop.test:8080'])(
    'loads on %s, and counts as installed',
    async (origin) => {
      expect((await config(origin)).body).toEqual({
        siteName: site.name,
        welcomeMessage: '',
        theme: bubbleTheme(site.bubbleStyle, site.color),
      });
      expect((await sitesOf(owner))[0].installedAt).not.toBeNull();
    },
  );

  it.each([
    'https://blog.shop.test',
    'https://shop.test.example',
    'https://myshop.test',
    'null',
    undefined,
  ])('is refused on %s, in words that the page can read', async (origin) => {
    const { error, headers } = await config(origin);

    expect(error?.code).toBe('origin_not_listed');
    expect(headers.get('access-control-allow-origin')).toBe('*');
    expect(await sitesOf(owner)).toEqual([site]);
  });

  it('loads on the sample shop for half an hour, for that site alone', async () => {
    await as(owner, 'PATCH', `/sites/${site.id}`, { name: '<b>Pots</b>' });
    const other = await server.createSite(await server.signIn());
    const { url } = (await as<SignedLink>(owner, 'POST', `/sites/${site.id}/trial-link`)).body;
    const page = await server.call<string>('GET', url);
    const trial = /data-trial="(.+?)"/.exec(page)?.[1];
    const statusFor = async ({ publicKey }: Site) =>
      (await config(undefined, `site=${publicKey}&trial=${trial}`)).status;

    expect(page).toContain('&lt;b&gt;Pots&lt;/b&gt;');
    expect(page).not.toContain('<b>');
    expect([await statusFor(site), await statusFor(other)]).toEqual([200, 403]);
    expect((await sitesOf(owner))[0].installedAt).toBeNull();
    server.advanceClock(30 * MINUTE_MS);
    expect(await statusFor(site)).toBe(403);
    expect(await server.request('GET', url)).toMatchObject({
      status: 410,
      body: expect.stringContaining('expired'),
    });
  });
});
