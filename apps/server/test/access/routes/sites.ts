import type { SignedLink, Site } from '@live-chat/protocol';
import { everyone, pathOf, siteOwner, siteTeam, type Rules } from '../rules';
import { LISTED } from '../world';

export const SITE_RULES: Rules = {
  'GET /sites': [siteTeam('sees', 200), ({ site }) => ({ secret: site.id })],
  'POST /sites': [
    // Free holds one site, and each user has taken it before their key asks.
    { ...siteTeam('sees', 200), assigned: 200, strangersKey: 402, membersKey: 402 },
    ({ owner }) => ({ body: { name: 'Another' }, secret: owner.accountId }),
  ],
  'GET /sites/:siteId': [siteTeam(200), ({ site }) => ({ path: `/sites/${site.id}` })],
  'PATCH /sites/:siteId': [
    siteOwner(200),
    ({ site }) => ({ path: `/sites/${site.id}`, body: { name: 'Renamed' } }),
  ],
  'DELETE /sites/:siteId': [
    siteOwner(204),
    async ({ asOwner, server, owner, assigned }) => {
      const { id } = await asOwner<Site>('POST', '/sites', { name: 'Spare' });
      await server.setMember(owner, assigned, [id]);
      return { path: `/sites/${id}` };
    },
  ],
  'POST /sites/:siteId/trial-link': [
    siteTeam(200),
    ({ site }) => ({ path: `/sites/${site.id}/trial-link` }),
  ],
  'GET /sample-shop': [everyone(410), () => ({ path: '/sample-shop?trial=wrong' })],
  'GET /sample-shop?with its link': [
    everyone('sees'),
    async ({ asOwner, site }) => {
      const { url } = await asOwner<SignedLink>('POST', `/sites/${site.id}/trial-link`);
      return { path: pathOf(url), secret: site.publicKey };
    },
  ],
  'GET /sample-shop?with a visitor token': [
    everyone(410),
    ({ tokens }) => ({ path: `/sample-shop?trial=${tokens.visitor}` }),
  ],
  'GET /bubble/config?from a listed domain': [
    everyone(200),
    ({ site }) => ({
      path: `/bubble/config?site=${site.publicKey}`,
      headers: LISTED,
      secret: site.accountId,
    }),
  ],
  'GET /bubble/config': [
    everyone(403),
    ({ site }) => ({
      path: `/bubble/config?site=${site.publicKey}`,
      headers: { origin: 'https://unlisted.test' },
    }),
  ],

  'GET /stats': [siteTeam('sees', 200), () => ({ secret: '"conversations":1' })],
  'GET /stats?siteId': [siteTeam(200), ({ site }) => ({ path: `/stats?siteId=${site.id}` })],
  'GET /sites/:siteId/traffic': [
    siteTeam(200),
    ({ site }) => ({ path: `/sites/${site.id}/traffic` }),
  ],
  'GET /track.js': [everyone(200)],
  'POST /track?from a listed domain': [
    everyone(204),
    ({ site: { publicKey } }) => ({
      body: { publicKey, kind: 'page', name: '/' },
      headers: LISTED,
    }),
  ],
  'POST /track': [
    everyone(403),
    ({ site: { publicKey } }) => ({
      body: { publicKey, kind: 'page', name: '/' },
      headers: { origin: 'https://unlisted.test' },
    }),
  ],
};
