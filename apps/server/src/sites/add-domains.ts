import { ApiError, isListed, LIMITS } from '@live-chat/protocol';
import { requireWritable } from '../access/site-access';
import type { Context } from '../context';
import { transact } from '../db/transaction';
import { domainsOf } from './admission';
import { announceSiteChange, requireSiteOwner, type SiteOfActor } from './sites';

/** Lists those that the site lacks. It holds the site's lock, since calls come several at once. */
export function addDomains(context: Context, target: SiteOfActor, wanted: string[]): Promise<void> {
  return transact(context.db, async (tx) => {
    requireWritable(await requireSiteOwner(tx, target, context.now()));
    const listed = domainsOf(
      await tx
        .selectFrom('sites')
        .selectAll()
        .where('id', '=', target.siteId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(),
    );
    const domains = [...listed, ...wanted.filter((domain) => !isListed(domain, listed))];
    if (domains.length === listed.length) return;
    if (domains.length > LIMITS.domainsPerSite)
      throw new ApiError('conflict', `A site lists ${LIMITS.domainsPerSite} domains at most`);
    await tx
      .updateTable('sites')
      .set({ domains: JSON.stringify(domains) })
      .where('id', '=', target.siteId)
      .execute();
    await announceSiteChange(context, tx, target.siteId);
  });
}
