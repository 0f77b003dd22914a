import { randomUUID } from 'node:crypto';
import type { SignedLink } from '@live-chat/protocol';
import { everyone, keys, pathOf, siteTeam, users, visitors, type Rule, type Rules } from '../rules';
import { VISITORS_WORDS } from '../world';

const action = (name: string): Rule => [
  siteTeam(200),
  async ({ server, site, conversationId }) => {
    await server.setAgent(site.id, true);
    return { path: `/conversations/${conversationId}/${name}` };
  },
];

export const CONVERSATION_RULES: Rules = {
  'GET /conversations': [siteTeam('sees', 200), () => ({ secret: VISITORS_WORDS })],
  'GET /conversations?siteId': [
    siteTeam('sees'),
    ({ site }) => ({ path: `/conversations?siteId=${site.id}`, secret: VISITORS_WORDS }),
  ],
  'GET /conversations/counts': [siteTeam('sees', 200), ({ site }) => ({ secret: site.id })],
  'GET /conversations/:id': [
    siteTeam('sees'),
    ({ conversationId }) => ({ path: `/conversations/${conversationId}`, secret: VISITORS_WORDS }),
  ],
  'GET /conversations/:id/messages': [
    siteTeam('sees'),
    ({ conversationId: id }) => ({ path: `/conversations/${id}/messages`, secret: VISITORS_WORDS }),
  ],
  'POST /conversations/:id/messages': [
    siteTeam(200),
    ({ conversationId }) => ({
      path: `/conversations/${conversationId}/messages`,
      body: { clientId: randomUUID(), text: 'Hello' },
    }),
  ],
  'POST /conversations/:id/take-over': action('take-over'),
  'POST /conversations/:id/return-to-agent': action('return-to-agent'),
  'POST /conversations/:id/close': action('close'),

  'POST /uploads': [
    visitors(200, keys(200, users(200))),
    () => {
      const body = new FormData();
      body.set('file', new File(['hello'], 'note.txt'));
      return { body };
    },
  ],
  'GET /uploads/:key': [
    { ...siteTeam(200), visitor: 200, otherVisitor: 404 },
    ({ fileKey }) => ({ path: `/uploads/${fileKey}` }),
  ],
  'GET /download?with its link': [
    everyone('sees'),
    async ({ asOwner, fileKey }) => {
      const { url } = await asOwner<SignedLink>('GET', `/uploads/${fileKey}`);
      return { path: pathOf(url), secret: 'hello' };
    },
  ],
  'GET /download': [everyone(404), ({ fileKey }) => ({ path: `/download?token=${fileKey}` })],
};
