import * as SecureStore from 'expo-secure-store';
import type { Session, SessionVault } from './session';

const KEY = 'session';

// A refresh may finish just after the screen locks.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionVault: SessionVault = {
  async read() {
    const stored = await SecureStore.getItemAsync(KEY, options);
    return stored === null ? null : (JSON.parse(stored) as Session);
  },
  write: (session) =>
    session
      ? SecureStore.setItemAsync(KEY, JSON.stringify(session), options)
      : SecureStore.deleteItemAsync(KEY, options),
  // A phone runs one copy of the app.
  lock: (task) => task(),
  watch: () => undefined,
};
