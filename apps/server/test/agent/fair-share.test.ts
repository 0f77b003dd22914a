import { afterAll, expect, test } from 'vitest';
import { FAIR_SHARES } from '../../src/agent/fair-share';
import { networkOf } from '../../src/identity/network';
import { DAY_MS } from '../../src/time';
import { VisitorPeer } from '../support/chat-clients';
import { openShop } from '../support/shop';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({
  agent: { answer: () => Promise.resolve({ type: 'reply', text: 'Hello' }) },
  agentTiming: { gatherMs: 0 },
  env: { RATE_LIMITS: 'on', TRUSTED_PROXIES: '127.0.0.1' },
});
afterAll(() => server.close());

/** The address is only claimed in a header, as the proxy in front of a server would. */
async function visitorFrom(address: string, { publicKey }: { publicKey: string }) {
  const origin = 'https://shop.test';
  const { visitorToken } = await server.call('POST', '/visitor/sessions', {
    headers: { origin, 'x-forwarded-for': address },
    body: { publicKey, pageUrl: origin, language: 'en' },
  });
  return new VisitorPeer(server, visitorToken).connect();
}

/** Writes again after each answer, until the agent hands over. */
async function repliesDrawnBy(visitor: VisitorPeer, atMost = Infinity): Promise<number> {
  let replies = 0;
  while (replies < atMost) {
    const { seq } = await visitor.send('hi');
    const next = () => visitor.received('message:new').find((entry) => entry.seq === seq + 1);
    await expect.poll(next, { interval: 2 }).toBeDefined();
    if (next()?.sender !== 'agent') break;
    replies++;
  }
  return replies;
}

test(
  'a flood gets a bounded share, however many visitors it poses as',
  { timeout: 120_000 },
  async () => {
    const { site } = await openShop(server, { hasAgent: true });
    const drawn = [];
    for (let session = 0; session < 4; session++) {
      drawn.push(await repliesDrawnBy(await visitorFrom('203.0.113.7', site)));
    }
    expect(drawn).toEqual([40, 40, 20, 0]);

    expect(await repliesDrawnBy(await visitorFrom('203.0.113.8', site), 1)).toBe(1);
    const otherShop = await openShop(server, { hasAgent: true });
    expect(await repliesDrawnBy(await visitorFrom('203.0.113.7', otherShop.site), 1)).toBe(1);
    server.advanceClock(FAIR_SHARES.network.withinMs + DAY_MS);
    expect(await repliesDrawnBy(await visitorFrom('203.0.113.7', site), 1)).toBe(1);
  },
);

test("a subscriber's IPv6 addresses are one network, and a proxy's address is none", () => {
  const of = (address: string) => networkOf(server.context.signer, 'site', address);
  expect(of('2001:db8:1:2::1')).toBe(of('2001:db8:1:2:ffff::9'));
  expect(of('2001:db8:1:2::1')).not.toBe(of('2001:db8:1:3::1'));
  expect(of('::ffff:203.0.113.7')).toBe(of('203.0.113.7'));
  expect(['127.0.0.1', '10.0.0.2'].map(of)).toEqual([null, null]);
});
