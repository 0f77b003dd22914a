import { randomUUID } from 'node:crypto';
import { everyone, visitors, type Outcomes, type Rules } from '../rules';
import { VISITORS_WORDS } from '../world';

const OWN_CHAT: Outcomes = { ...visitors(200), visitor: 'sees' };

export const VISITOR_RULES: Rules = {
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
      headers: { origin: 'https://shop.test' },
    }),
  ],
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
