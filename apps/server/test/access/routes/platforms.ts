import { randomUUID } from 'node:crypto';
import { everyone, type Rules } from '../rules';

const wrongForm = { token: 'wrong', locale: 'en' };

/** These answer to a signature or an emailed link, for which no bearer token stands in. */
export const PLATFORM_RULES: Rules = {
  'GET /connect': [everyone(404), () => ({ path: '/connect?token=wrong' })],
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
  'POST /prestashop/connections': [
    everyone(200),
    ({ server }) => ({
      body: {
        email: `${randomUUID()}@example.com`,
        language: 'en',
        name: 'Shop',
        feedUrl: server.url,
      },
    }),
  ],
  'GET /prestashop/connections/:id': [
    everyone(404),
    () => ({ path: `/prestashop/connections/${'0'.repeat(48)}` }),
  ],
};
