import { isListed } from '@live-chat/protocol';
import { siteChangesSchema } from '@live-chat/protocol/schemas';
import { requireWritable } from '../access/site-access';
import type { Context } from '../context';
import { transact } from '../db/transaction';
import type { Actor } from '../http/guard';
import { domainsOf } from '../sites/admission';
import { announceSiteChange, requireSiteOwner } from '../sites/sites';

/** Under the site's lock, since a coding tool adds several domains at once. */
export function addDomain(
  context: Context,
  target: Actor & { siteId: string },
  domain: string,
): Promise<void> {
  return transact(context.db, async (tx) => {
    requireWritable(await requireSiteOwner(tx, target, context.now()));
    const listed = domainsOf(
      await tx
        .selectFrom('sites')
        .selectAll()
        .where('id', '=', target.siteId)
        .forUpdate()
        .executeTakeFirstOrThrow(),
    );
    if (isListed(domain, listed)) return;
    const { domains } = siteChangesSchema.parse({ domains: [...listed, domain] });
    await tx
      .updateTable('sites')
      .set({ domains: JSON.stringify(domains) })
      .where('id', '=', target.siteId)
      .execute();
    await announceSiteChange(context, tx, target.siteId);
  });
}
