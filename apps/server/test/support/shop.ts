import type { Message, Site } from '@live-chat/protocol';
import { setTimeout as sleep } from 'node:timers/promises';
import type { TestUser } from './api-client';
import { connectMember, connectVisitor, type MemberPeer, type VisitorPeer } from './chat-clients';
import type { TestServer } from './test-server';

export interface Shop {
  user: TestUser;
  site: Site;
  owner: MemberPeer;
  visitor: VisitorPeer;
}

/** A site on Studio, with its owner and one visitor connected and nothing said yet. */
export async function openShop(server: TestServer, { hasAgent = false } = {}): Promise<Shop> {
  const user = await server.signIn();
  await server.setPlan(user, 'studio');
  const site = await server.createSite(user);
  await server.setAgent(site.id, hasAgent);
  const owner = await connectMember(server, user);
  const visitor = await connectVisitor(server, site);
  await allOnline(server, site);
  return { user, site, owner, visitor };
}

/** Arrivals are recorded a moment late, which would change a conversation under a test's eyes. */
export async function allOnline({ context }: TestServer, site: Site): Promise<void> {
  const unrecorded = context.db
    .selectFrom('visitors')
    .select('id')
    .where('siteId', '=', site.id)
    .where('nodeIds', 'is', null);
  while (await unrecorded.executeTakeFirst()) await sleep(10);
}

export async function addTeammate(
  server: TestServer,
  { user, site }: Shop,
): Promise<{ mate: MemberPeer; mateUser: TestUser }> {
  const mateUser = await server.signIn();
  await server.setMember(user, mateUser, [site.id]);
  return { mate: await connectMember(server, mateUser), mateUser };
}

/** A thread as a person would tell it, such as ["visitor: hi", "→ human"]. */
export function transcript(messages: Message[]): string[] {
  return messages.map(({ sender, text, stateChange }) =>
    stateChange
      ? ['→', stateChange.to, stateChange.reason].filter(Boolean).join(' ')
      : `${sender}: ${text}`,
  );
}
