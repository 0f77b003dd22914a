import { ApiError, isListed } from '@live-chat/protocol';
import { requireWritable, siteStanding } from '../access/site-access';
import type { Context } from '../context';
import type { SiteRow } from '../db/tables/sites';

interface Visit {
  publicKey: string;
  /** The request's `Origin` header, or `app://` and an app's identifier. */
  origin: string | undefined;
  trialToken?: string;
}

interface Admission {
  site: SiteRow;
  isTrial: boolean;
}

export function domainsOf(site: SiteRow): string[] {
  return JSON.parse(site.domains) as string[];
}

/** Lets a bubble in on a listed domain or on the site's sample page, unless the site is read-only. */
export async function admitBubble(
  { db, signer, now }: Context,
  { publicKey, origin, trialToken }: Visit,
): Promise<Admission> {
  const site = await db
    .selectFrom('sites')
    .selectAll()
    .where('publicKey', '=', publicKey)
    .executeTakeFirst();
  if (!site) throw new ApiError('not_found', 'No site has this key');

  const trial = trialToken ? await signer.verify('trial', trialToken) : null;
  const isTrial = trial?.siteId === site.id;
  const isOnListedDomain =
    origin !== undefined && origin !== 'null' && isListed(origin, domainsOf(site));
  if (!isTrial && !isOnListedDomain) {
    throw new ApiError('origin_not_listed', 'This domain or app is not listed for the site');
  }
  requireWritable(await siteStanding(db, site.id, now()));
  return { site, isTrial };
}
