import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { CAN_CHOOSE_SERVER, DEFAULT_SERVER } from '../config/server-address';

const KEY = 'chosen-server';

/** The server that the user last chose to sign in to. It outlasts a sign-out. */
export const useChosenServer = create<{ server: string | null }>(() => ({
  server: DEFAULT_SERVER,
}));

export async function loadChosenServer(): Promise<void> {
  const server = CAN_CHOOSE_SERVER ? await AsyncStorage.getItem(KEY) : null;
  if (server !== null) useChosenServer.setState({ server });
}

export function chooseServer(server: string): void {
  if (server === useChosenServer.getState().server) return;
  useChosenServer.setState({ server });
  // If this is not saved, the user is only asked for the address again.
  AsyncStorage.setItem(KEY, server).catch(() => undefined);
}
