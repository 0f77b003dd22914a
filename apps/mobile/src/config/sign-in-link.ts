import { parseServerAddress } from './server-address';

export interface SignInLink {
  server: string;
  token: string;
}

/** Reads `livechat://sign-in?token=…&server=…`, and the `/--/sign-in` form of Expo Go. */
export function parseSignInLink(url: string | null): SignInLink | null {
  const query = url && /\/sign-in\/?\?([^#]*)/.exec(url)?.[1];
  if (!query) return null;
  const params = new URLSearchParams(query);
  const token = params.get('token');
  const server = parseServerAddress(params.get('server') ?? '');
  return token && server ? { server, token } : null;
}
