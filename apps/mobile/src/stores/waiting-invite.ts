import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const KEY = 'waiting-invite';

interface WaitingInvite {
  server: string;
  token: string;
}

/** An invite that was opened, and that its server has not yet been asked about. */
export const useWaitingInvite = create<{ invite: WaitingInvite | null }>(() => ({ invite: null }));

/** Saved too, since the emailed link may open in another tab or after a restart. */
export function keepInvite({ server, token }: WaitingInvite): void {
  const invite = { server, token };
  useWaitingInvite.setState({ invite });
  // If this is not saved, the invite's link only has to be opened again.
  AsyncStorage.setItem(KEY, JSON.stringify(invite)).catch(() => undefined);
}

export function forgetInvite(): void {
  useWaitingInvite.setState({ invite: null });
  AsyncStorage.removeItem(KEY).catch(() => undefined);
}

/** The token that waits for a sign-in to this server, if there is one. */
export async function waitingInviteFor(server: string): Promise<string | null> {
  const saved = await AsyncStorage.getItem(KEY).catch(() => null);
  const invite = saved === null ? null : (JSON.parse(saved) as WaitingInvite);
  return invite?.server === server ? invite.token : null;
}
