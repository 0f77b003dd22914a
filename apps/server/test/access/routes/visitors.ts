import { randomUUID } from 'node:crypto';
import { resumeLink } from '../../../src/emailed-replies/resume';
import { unsubscribeLink } from '../../../src/emailed-replies/unsubscribe';
import { everyone, pathOf, visitors, type Outcomes, type Rules } from '../rules';
import { LISTED, VISITORS_WORDS, type World } from '../world';

const OWN_CHAT: Outcomes = { ...visitors(200), visitor: 'sees' };

const email = 'lucia@example.com';

async function unsubscribe({ server, site }: World) {
  return {
    path: pathOf(await unsubscribeLink(server.context, { siteId: site.id, address: email }, 'en')),
  };
}

export const VISITOR_RULES: Rules = {
  'POST /visitor/sessions?from a listed domain': [
    everyone(200),
    ({ site: { publicKey } }) => ({
      body: { publicKey, pageUrl: 'https://shop.test/', language: 'en' },
      headers: LISTED,
    }),
  ],
  'POST /visitor/app-sessions?from a listed app': [
    everyone(200),
    ({ site: { publicKey } }) => ({ body: { publicKey, appId: 'shop.test', language: 'en' } }),
  ],
  'POST /visitor/sessions': [
    everyone(403),
    ({ site: { publicKey } }) => ({
      body: { publicKey, pageUrl: 'https://shop.test/', language: 'en' },
      headers: { origin: 'https://unlisted.test' },
    }),
  ],
  'POST /visitor/app-sessions': [
    everyone(403),
    ({ site: { publicKey } }) => ({ body: { publicKey, appId: 'com.unlisted', language: 'en' } }),
  ],
  'POST /visitor/resume': [
    everyone(404),
    ({ site: { publicKey }, tokens }) => ({
      body: { publicKey, token: tokens.otherVisitor },
      headers: LISTED,
    }),
  ],
  'POST /visitor/resume?with its link': [
    everyone(200),
    async ({ server, site: { publicKey }, tokens, conversationId: id }) => {
      await server.call('PATCH', '/visitor/me', { token: tokens.visitor, body: { email } });
      const [, token] = (await resumeLink(server.context, '', { id, email })).split('=');
      return { body: { publicKey, token }, headers: LISTED };
    },
  ],
  'GET /unsubscribe?with its link': [everyone(200), unsubscribe],
  'POST /unsubscribe?with its link': [everyone(200), unsubscribe],
  'GET /unsubscribe': [everyone(410)],
  'POST /unsubscribe': [everyone(410)],

  'GET /visitor/me': [OWN_CHAT, ({ conversationId }) => ({ secret: conversationId })],
  'PATCH /visitor/me': [
    OWN_CHAT,
    ({ conversationId }) => ({ body: { name: 'Lucía' }, secret: conversationId }),
  ],
  'GET /visitor/messages': [OWN_CHAT, () => ({ secret: VISITORS_WORDS })],
  'GET /visitor/updates': [
    OWN_CHAT,
    () => ({ path: '/visitor/updates?wait=0&after=0', secret: VISITORS_WORDS }),
  ],
  'POST /visitor/messages': [
    OWN_CHAT,
    ({ conversationId }) => ({
      body: { conversationId, clientId: randomUUID(), text: 'Hello' },
      secret: conversationId,
    }),
  ],
  // The other visitor has no conversation yet.
  'POST /visitor/seen': [{ ...visitors(204), otherVisitor: 404 }, () => ({ body: { seq: 1 } })],
  'POST /visitor/typing': [visitors(204), () => ({ body: { active: true } })],
};
