import { create } from 'zustand';
import { revokeTokens } from '../api/auth';
import { sessionKeeper } from '../api/http';
import { isActive } from '../api/session';
import type { IncomingLink } from '../config/incoming-link';
import { openInvite } from '../navigation/actions';
import { chooseServer, useChosenServer } from './chosen-server';
import { displacedBy, redeem, signIn, type Newcomer } from './sign-in';
import { noteSpentLink, wasSpentHere } from './spent-link';
import { keepInvite } from './waiting-invite';

export type LinkStep =
  | { name: 'other-server'; link: IncomingLink }
  | { name: 'working' }
  | { name: 'other-user'; newcomer: Newcomer; currentEmail: string }
  | { name: 'failed'; error: unknown; retry: () => void };

/** How far an opened link has got. Null when there is none. */
export const useLinkStep = create<{ step: LinkStep | null }>(() => ({ step: null }));

const isSignedIn = (): boolean => isActive(sessionKeeper.store.getState().session);

/** Anyone can write a link, so a server is not contacted on a link's word alone. */
export function receiveLink(link: IncomingLink): void {
  const known = sessionKeeper.store.getState().session?.server ?? useChosenServer.getState().server;
  if (link.server === known) followLink(link);
  else useLinkStep.setState({ step: { name: 'other-server', link } });
}

export function followLink(link: IncomingLink): void {
  if (link.kind === 'invite') followInvite(link);
  else followSignIn(link);
}

/** With nobody signed in, the invite opens after the sign-in. */
function followInvite(link: IncomingLink): void {
  keepInvite(link);
  chooseServer(link.server);
  useLinkStep.setState({ step: null });
  if (isSignedIn()) openInvite(link.token);
}

function followSignIn({ server, token }: IncomingLink): void {
  advance(async () => {
    if (isSignedIn() && (await wasSpentHere(token))) return null;
    const newcomer = await redeem(server, { token });
    await noteSpentLink(token);
    const current = displacedBy(newcomer);
    if (current) return { name: 'other-user', newcomer, currentEmail: current.me.user.email };
    await signIn(newcomer);
    return null;
  });
}

export function switchTo(newcomer: Newcomer): void {
  advance(() => signIn(newcomer).then(() => null));
}

export function dismissLink(): void {
  const { step } = useLinkStep.getState();
  if (step?.name === 'other-user') revokeTokens(step.newcomer.session);
  useLinkStep.setState({ step: null });
}

function advance(work: () => Promise<LinkStep | null>): void {
  useLinkStep.setState({ step: { name: 'working' } });
  void work()
    .catch((error: unknown): LinkStep => ({ name: 'failed', error, retry: () => advance(work) }))
    .then((step) => useLinkStep.setState({ step }));
}
