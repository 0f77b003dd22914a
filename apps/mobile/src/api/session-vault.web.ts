import { createStore, get, set } from 'idb-keyval';
import type { Session, SessionVault } from './session';

const NAME = 'live-chat-session';

// Not localStorage, where a tab can still read the old value after another has released the lock.
const database = createStore(NAME, NAME);
const otherTabs = new BroadcastChannel(NAME);

export const sessionVault: SessionVault = {
  read: async () => (await get<Session | null>(NAME, database)) ?? null,
  async write(session) {
    await set(NAME, session, database);
    otherTabs.postMessage('changed');
  },
  // Browsers offer locks on HTTPS and localhost only.
  lock: async (task) => (isSecureContext ? await navigator.locks.request(NAME, task) : task()),
  watch: (onChange) => otherTabs.addEventListener('message', onChange),
};
