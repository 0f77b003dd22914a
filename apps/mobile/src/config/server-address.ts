import { Platform } from 'react-native';

/** The website talks to the server that served it; a phone may be pointed at any. */
export const CAN_CHOOSE_SERVER = Platform.OS !== 'web';

/** The base URL in what someone typed, or null if it holds none. HTTPS unless it says otherwise. */
export function parseServerAddress(address: string): string | null {
  const typed = address.trim();
  // An address with a user name in it reads as one host and leads to another.
  if (/[\s@]/.test(typed)) return null;
  try {
    const { origin, pathname } = new URL(typed.includes('://') ? typed : `https://${typed}`);
    // People paste the website's address too.
    return /^https?:/.test(origin) ? origin + pathname.replace(/(\/app)?\/*$/, '') : null;
  } catch {
    return null;
  }
}

/** In development the website is served by Metro, which is not the server. */
export const DEFAULT_SERVER =
  CAN_CHOOSE_SERVER || __DEV__
    ? parseServerAddress(process.env.EXPO_PUBLIC_SERVER_URL ?? '')
    : location.origin;

/** What iOS counts as local: an IP address, a name with no dot, or one that ends in `.local`. */
const LOCAL_HOST = /^([\d.]+|[^.]+|.+\.local)$/;

/** Whether the phone's system keeps a release build from calling this server at all. */
export function needsHttps(server: string): boolean {
  if (__DEV__ || Platform.OS === 'web' || !server.startsWith('http:')) return false;
  return Platform.OS === 'android' || !LOCAL_HOST.test(new URL(server).hostname);
}
