import type { EmailVerifyInput, TokenPair } from '@live-chat/protocol';
import { identify, revokeTokens, verifyEmail } from '../api/auth';
import { sessionKeeper } from '../api/http';
import { identityOf, isActive, type ActiveSession } from '../api/session';
import { openInvite, openSites } from '../navigation/actions';
import { chooseServer } from './chosen-server';
import { waitingInviteFor } from './waiting-invite';

/** Someone whom a server has recognised, and who is not yet the app's user. */
export interface Newcomer {
  session: ActiveSession;
  hasSites: boolean;
}

/** A link or code works once, so its tokens are held for a retry until we know whose they are. */
let redeemed: { attempt: string; tokens: TokenPair } | null = null;

export async function redeem(server: string, proof: EmailVerifyInput): Promise<Newcomer> {
  const attempt = JSON.stringify([server, proof]);
  if (redeemed?.attempt !== attempt)
    redeemed = { attempt, tokens: await verifyEmail(server, proof) };
  const newcomer = await newcomerWith(server, redeemed.tokens);
  redeemed = null;
  return newcomer;
}

export async function newcomerWith(server: string, tokens: TokenPair): Promise<Newcomer> {
  const { me, hasSites } = await identify(server, tokens);
  return { session: { server, me, tokens }, hasSites };
}

/** The signed-in user whom this newcomer would replace, if there is one. */
export function displacedBy({ session }: Newcomer): ActiveSession | null {
  const current = sessionKeeper.store.getState().session;
  return isActive(current) && identityOf(current) !== identityOf(session) ? current : null;
}

export async function signIn(newcomer: Newcomer): Promise<void> {
  const inviteToken = await waitingInviteFor(newcomer.session.server);
  if (displacedBy(newcomer)) await signOut();
  await replaceSession(newcomer.session);
  chooseServer(newcomer.session.server);
  if (inviteToken !== null) openInvite(inviteToken);
  else if (!newcomer.hasSites) openSites();
}

/** Each tab wipes the user's data when it sees the session go. */
export function signOut(): Promise<void> {
  return replaceSession(null);
}

async function replaceSession(next: ActiveSession | null): Promise<void> {
  const previous = await sessionKeeper.replace(next);
  if (isActive(previous)) revokeTokens(previous);
}
