import { randomUUID } from 'node:crypto';
import { connectLink } from '../../support/merchant';
import { everyone, pathOf, type Rules } from '../rules';
import type { World } from '../world';

const wrongForm = { token: 'wrong', locale: 'en' };

/** Its feed is at this server's own address, which the default settings refuse to call. */
const shopRequest = ({ server }: World) => ({
  email: `${randomUUID()}@example.com`,
  language: 'en',
  name: 'Shop',
  feedUrl: server.url,
});

async function requestLink(world: World) {
  const { server } = world;
  const body = shopRequest(world);
  const { id } = await server.call<{ id: string }>('POST', '/prestashop/connections', { body });
  return { id, link: await connectLink(server, body.email) };
}

/** These answer to a signature or an emailed link, for which no bearer token stands in. */
export const PLATFORM_RULES: Rules = {
  'GET /connect': [everyone(404), () => ({ path: '/connect?token=wrong' })],
  'GET /connect?with its link': [
    everyone(200),
    async (world) => ({ path: pathOf((await requestLink(world)).link.href) }),
  ],
  'POST /connect?with its link': [
    everyone(303),
    async (world) => ({ body: Object.fromEntries((await requestLink(world)).link.searchParams) }),
  ],
  // It leads on to the sign-in page, which refuses the token.
  'POST /connect': [everyone(303), () => ({ body: wrongForm })],
  'GET /shopify': [everyone(401)],
  'POST /shopify/connect': [
    everyone(401),
    ({ owner: { email } }) => ({ body: { ...wrongForm, email } }),
  ],
  'POST /shopify/subscribe': [
    everyone(401),
    () => ({ body: { ...wrongForm, planId: 'studio', period: 'monthly' } }),
  ],
  'POST /shopify/webhooks': [everyone(401), () => ({ body: {} })],
  'GET /downloads/prestashop.zip': [everyone(200)],
  'POST /prestashop/connections': [everyone(200), (world) => ({ body: shopRequest(world) })],
  'GET /prestashop/connections/:id?before its link is confirmed': [
    everyone(200),
    async (world) => ({
      path: `/prestashop/connections/${(await requestLink(world)).id}`,
      secret: world.site.publicKey,
    }),
  ],
  'GET /prestashop/connections/:id': [
    everyone(404),
    () => ({ path: `/prestashop/connections/${'0'.repeat(48)}` }),
  ],
};
