const withoutWww = (host: string): string => host.replace(/^www\./, '');

/** The lowercase host in whatever the owner pasted, or null if it holds none. */
export function hostOf(address: string): string | null {
  const typed = address.trim();
  if (/\s/.test(typed)) return null;
  try {
    const { hostname } = new URL(typed.includes('://') ? typed : `https://${typed}`);
    const host = hostname.toLowerCase().replace(/\.$/, '');
    return /^[\p{L}\d_-]+(\.[\p{L}\d_-]+)*$|^\[[\da-f:]+\]$/u.test(host) ? host : null;
  } catch {
    return null;
  }
}

/** A domain covers itself and its `www.` twin, on any port, and no other subdomain. */
export function isListed(address: string, domains: readonly string[]): boolean {
  const host = hostOf(address);
  return host !== null && domains.some((domain) => withoutWww(domain) === withoutWww(host));
}
