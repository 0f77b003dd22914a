import ipaddr from 'ipaddr.js';
import type { Signer } from './signer';

/** One subscriber holds at least these first bytes of an IPv6 address. */
const SUBSCRIBER_BYTES = 8;

/**
 * Marks the visitors of a site who come from one network address, without keeping the address.
 * Null for a private one, which most likely is a proxy that every visitor shares.
 */
export function networkOf(signer: Signer, siteId: string, ip: string): string | null {
  if (!ipaddr.isValid(ip)) return null;
  const address = ipaddr.process(ip);
  if (['loopback', 'private', 'uniqueLocal'].includes(address.range())) return null;
  return signer.hash(`${siteId} ${address.toByteArray().slice(0, SUBSCRIBER_BYTES).join('.')}`);
}
