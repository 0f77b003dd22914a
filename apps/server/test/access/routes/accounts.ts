import { randomUUID } from 'node:crypto';
import { everyone, ownerAlone, users, type Rules } from '../rules';
import { addInvite } from '../world';

const wrongRefresh = () => ({ body: { refreshToken: 'wrong' } });

export const ACCOUNT_RULES: Rules = {
  'GET /auth/options': [everyone(200)],
  'POST /auth/email/start': [
    everyone(204),
    () => ({ body: { email: `${randomUUID()}@example.com` } }),
  ],
  'GET /auth/link': [everyone(200), () => ({ path: '/auth/link?token=any' })],
  'POST /auth/email/verify': [everyone(400), () => ({ body: { token: 'wrong' } })],
  'POST /auth/email/verify?with its link': [
    everyone(200),
    async ({ server }) => {
      const email = `${randomUUID()}@example.com`;
      await server.call('POST', '/auth/email/start', { body: { email } });
      return { body: { token: (await server.signInMail(email)).token } };
    },
  ],
  'POST /auth/google/start': [everyone(200), () => ({ body: { returnTo: 'app' } })],
  'POST /auth/google/callback': [everyone(303), () => ({ body: { state: 'website' } })],
  'POST /auth/google': [everyone(400), () => ({ body: { idToken: 'wrong', ticket: 'wrong' } })],
  'POST /auth/refresh': [everyone(401), wrongRefresh],
  'POST /auth/refresh?with a session token': [
    everyone(401),
    ({ owner }) => ({ body: { refreshToken: owner.sessionToken } }),
  ],
  'POST /auth/refresh?with its token': [
    everyone(200),
    ({ owner: { refreshToken } }) => ({ body: { refreshToken } }),
  ],
  'POST /auth/sign-out': [everyone(204), wrongRefresh],
  'GET /me': [ownerAlone('sees', 200), ({ owner }) => ({ secret: owner.accountId })],
  'PATCH /me': [
    ownerAlone('sees', 200),
    ({ owner }) => ({ body: { theme: 'dark' }, secret: owner.email }),
  ],

  'GET /billing/offers': [users(200)],
  'POST /billing/purchase': [
    ownerAlone('sees', 200),
    ({ owner }) => ({ body: { planId: 'studio', period: 'monthly' }, secret: owner.accountId }),
  ],
  'POST /billing/restore': [
    ownerAlone('sees'),
    async ({ asOwner, owner }) => {
      await asOwner('POST', '/billing/purchase', { planId: 'studio', period: 'monthly' });
      return { secret: owner.accountId };
    },
  ],
};

export const TEAM_RULES: Rules = {
  'GET /members': [ownerAlone('sees', 200), ({ owner }) => ({ secret: owner.accountId })],
  'GET /memberships': [
    { ...users(200), assigned: 'sees' },
    ({ assigned }) => ({ secret: assigned.email }),
  ],
  'PATCH /members/:userId': [
    // A user who names themselves is asking about the team that they own.
    { ...ownerAlone(200), unassigned: 403 },
    ({ unassigned, site }) => ({ path: `/members/${unassigned.id}`, body: { siteIds: [site.id] } }),
  ],
  'DELETE /members/:userId': [
    { ...ownerAlone(204), unassigned: 403 },
    async ({ server, owner, unassigned }) => {
      await server.setMember(owner, unassigned, []);
      return { path: `/members/${unassigned.id}` };
    },
  ],
  'GET /invites': [
    ownerAlone('sees', 200),
    async (world) => ({ secret: (await addInvite(world)).id }),
  ],
  'POST /invites': [ownerAlone(200), ({ site }) => ({ body: { siteIds: [site.id] } })],
  'DELETE /invites/:inviteId': [
    ownerAlone(204),
    async (world) => ({ path: `/invites/${(await addInvite(world)).id}` }),
  ],
  'GET /invite/:token': [
    everyone(200),
    async (world) => ({
      path: `/invite/${(await addInvite(world)).token}`,
      secret: world.owner.email,
    }),
  ],
  'POST /invites/preview': [
    users(200),
    async (world) => ({ body: { token: (await addInvite(world)).token } }),
  ],
  'POST /invites/accept': [users(410), () => ({ body: { token: 'wrong' } })],
  'POST /invites/accept?with its link': [
    { ...users(200), owner: 409 },
    async (world) => ({ body: { token: (await addInvite(world)).token } }),
  ],
};
