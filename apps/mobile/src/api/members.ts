import type { Invite, InvitePreview, Membership } from '@live-chat/protocol';
import { http } from './http';
import { fetchList } from './lists';

export interface Team {
  /** Of the user's own account, the owner first. */
  members: Membership[];
  invites: Invite[];
  /** The user's places in other people's accounts. */
  joined: Membership[];
}

export async function fetchTeam(): Promise<Team> {
  const [members, invites, memberships] = await Promise.all([
    fetchList<Membership>('/members'),
    fetchList<Invite>('/invites'),
    fetchList<Membership>('/memberships'),
  ]);
  return { members, invites, joined: memberships.filter(({ role }) => role === 'member') };
}

export async function assignSites({
  userId,
  siteIds,
}: Pick<Membership, 'userId' | 'siteIds'>): Promise<void> {
  await http.patch(`/members/${userId}`, { siteIds });
}

export async function removeMember(userId: string): Promise<void> {
  await http.delete(`/members/${userId}`);
}

export async function createInvite(siteIds: string[]): Promise<Invite> {
  return (await http.post<Invite>('/invites', { siteIds })).data;
}

export async function revokeInvite(inviteId: string): Promise<void> {
  await http.delete(`/invites/${inviteId}`);
}

export async function previewInvite(token: string): Promise<InvitePreview> {
  return (await http.post<InvitePreview>('/invites/preview', { token })).data;
}

export async function acceptInvite(token: string): Promise<void> {
  await http.post('/invites/accept', { token });
}
