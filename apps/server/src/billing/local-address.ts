import ipaddr from 'ipaddr.js';
import { isPublicAddress } from '../outbound/public-address';

/** Whether an address names this machine, or one on a private network. */
export function isLocalAddress(url: string): boolean {
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(host) ? !isPublicAddress(host) : /(^|\.)localhost$/.test(host);
}
