import type { Me, UserChanges } from '@live-chat/protocol';
import { http, sessionKeeper } from './http';

/** The app's language and theme follow the stored profile, so they change with it. */
export async function savePreferences(changes: UserChanges): Promise<void> {
  await sessionKeeper.updateProfile((await http.patch<Me>('/me', changes)).data);
}
