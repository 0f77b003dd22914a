import type { Channel, CreatedApiKey, Invite, Site } from '@live-chat/protocol';
import { onTestFinished } from 'vitest';
import type { TestUser } from '../support/api-client';
import { createKey } from '../support/api-keys';
import { connectVisitor } from '../support/chat-clients';
import type { TestServer } from '../support/test-server';

export const PERSONAS = [
  'owner',
  'assigned',
  'unassigned',
  'stranger',
  'visitor',
  'otherVisitor',
  'nobody',
  'key',
  'strangersKey',
  /** Made by the assigned member, in the account that they own. */
  'membersKey',
] as const;
export type Persona = (typeof PERSONAS)[number];

export const VISITORS_WORDS = 'My order number is 4417';

/** One account's site and what hangs off it, with everyone who might ask for them. */
export interface World {
  server: TestServer;
  tokens: Record<Persona, string | undefined>;
  owner: TestUser;
  assigned: TestUser;
  unassigned: TestUser;
  site: Site;
  conversationId: string;
  /** A file that the visitor sent. */
  fileKey: string;
  key: CreatedApiKey;
  asOwner<Body>(method: string, path: string, body?: unknown): Promise<Body>;
}

export async function buildWorld(server: TestServer): Promise<World> {
  const [owner, assigned, unassigned, stranger] = await Promise.all([
    server.signIn(),
    server.signIn(),
    server.signIn(),
    server.signIn(),
  ]);
  await server.setPlan(owner, 'studio');
  const site = await server.createSite(owner);
  await server.setMember(owner, assigned, [site.id]);
  await server.setMember(owner, unassigned, [(await server.createSite(owner)).id]);

  const [visitor, otherVisitor] = await Promise.all([
    connectVisitor(server, site),
    connectVisitor(server, site),
  ]);
  onTestFinished(() => [visitor, otherVisitor].forEach(({ socket }) => socket.close()));
  const { key: fileKey } = await server.upload(visitor.token);
  const { conversationId } = await visitor.send(VISITORS_WORDS, {
    attachments: [{ key: fileKey }],
  });
  const key = await createKey(server, owner);

  return {
    server,
    owner,
    assigned,
    unassigned,
    site,
    conversationId,
    fileKey,
    key,
    tokens: {
      owner: owner.sessionToken,
      assigned: assigned.sessionToken,
      unassigned: unassigned.sessionToken,
      stranger: stranger.sessionToken,
      visitor: visitor.token,
      otherVisitor: otherVisitor.token,
      nobody: undefined,
      key: key.secret,
      strangersKey: (await createKey(server, stranger)).secret,
      membersKey: (await createKey(server, assigned)).secret,
    },
    asOwner: (method, path, body) => server.call(method, path, { token: owner.sessionToken, body }),
  };
}

/** Its URL is this server's own, which the default settings refuse to call. */
export const addChannel = ({ asOwner, server }: World): Promise<Channel> =>
  asOwner('POST', '/channels', { name: 'Private channel', url: server.url });

export const LISTED = { origin: 'https://shop.test' };

export const addInvite = ({ asOwner }: World): Promise<Invite> =>
  asOwner('POST', '/invites', { siteIds: [] });
