import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { isPublicAddress } from '../outbound/public-address';

const PROXY_HEADERS = ['forwarded', 'x-forwarded-for', 'x-real-ip'];

/** Whether an address names this machine, or one on a private network. */
export function isLocalAddress(url: string): boolean {
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(host) ? !isPublicAddress(host) : /(^|\.)localhost$/.test(host);
}

/** Whether a call came from such an address, and not from a proxy on someone's behalf. */
export function isLocalCall({ ip, headers }: Pick<FastifyRequest, 'ip' | 'headers'>): boolean {
  return (
    !PROXY_HEADERS.some((name) => name in headers) && ipaddr.isValid(ip) && !isPublicAddress(ip)
  );
}
