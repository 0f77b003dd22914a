import { parseServerAddress } from './server-address';

export interface IncomingLink {
  kind: 'sign-in' | 'invite';
  server: string;
  token: string;
}

/** Reads `livechat://sign-in?token=…&server=…`, the same for `invite`, and Expo Go's `/--/` form. */
export function parseIncomingLink(url: string | null): IncomingLink | null {
  const [, path, query] = /\/(sign-in|invite)\/?\?([^#]*)/.exec(url ?? '') ?? [];
  const params = new URLSearchParams(query ?? '');
  const token = params.get('token');
  const server = parseServerAddress(params.get('server') ?? '');
  return token && server ? { kind: path === 'invite' ? 'invite' : 'sign-in', server, token } : null;
}
