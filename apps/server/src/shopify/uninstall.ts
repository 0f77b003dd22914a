import { removeSource } from '../catalog/sources';
import type { Connection } from '../catalog/source-reader';
import type { Context } from '../context';
import { unseal } from '../identity/seal';
import { domainsOfShop, type ConnectedShop } from '../shop-connections/connections';
import { deleteSite } from '../sites/delete-site';
import { readSite } from '../sites/sites';
import { siteOfShop } from './installation';
import { savePlan } from './subscription';

/** Ends the plan and forgets the tokens and the catalog. The site waits for a second install. */
export async function uninstall(context: Context, shop: string): Promise<void> {
  await savePlan(context, shop, { subscriptions: [], readAt: context.now().toISOString() });
  const site = await siteOfShop(context, shop);
  if (site && !(await hasOwnCredentials(context, site)))
    await removeSource(context, { siteId: site.siteId, kind: 'shopify' });
  await context.db
    .updateTable('shopifyShops')
    .set({ sealedTokens: null, isSetUp: 0 })
    .where('shop', '=', shop)
    .execute();
}

/** Whether the owner has connected the catalog by hand, which needs no app. */
async function hasOwnCredentials(
  { db, signer }: Context,
  { siteId, kind }: ConnectedShop,
): Promise<boolean> {
  const source = await db
    .selectFrom('sources')
    .select('connection')
    .where((eb) => eb.and({ siteId, kind }))
    .executeTakeFirst();
  const json = source?.connection && unseal(signer, source.connection);
  return !!json && Object.values((JSON.parse(json) as Connection).credentials).some(Boolean);
}

/** Erases all that came of the install. A site that has another use keeps its conversations. */
export async function eraseShop(context: Context, shop: string): Promise<void> {
  const { db } = context;
  await uninstall(context, shop);
  const site = await siteOfShop(context, shop);
  if (site && (await servesShopAlone(context, site))) await deleteSite(context, site.siteId);
  await db.deleteFrom('shopConnections').where('id', '=', shop).execute();
  await eraseUnusedOwner(context, shop);
  await db.deleteFrom('shopifyShops').where('shop', '=', shop).execute();
}

async function servesShopAlone(context: Context, site: ConnectedShop): Promise<boolean> {
  const { domains } = await readSite(context, { userId: site.ownerUserId, siteId: site.siteId });
  const shopDomains = domainsOfShop(site);
  return site.madeSite === 1 && domains.every((domain) => shopDomains.includes(domain));
}

/** The shop's address goes too, if it is signed in nowhere and its account holds nothing. */
async function eraseUnusedOwner({ db }: Context, shop: string): Promise<void> {
  const unused = db
    .selectFrom('shopifyShops')
    .innerJoin('accounts', 'accounts.id', 'shopifyShops.accountId')
    .leftJoin('sites', 'sites.accountId', 'accounts.id')
    .leftJoin('sessions', 'sessions.userId', 'ownerUserId')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.userId', '=', 'ownerUserId').on('role', '=', 'member'),
    )
    .leftJoin('apiKeys', 'apiKeys.accountId', 'accounts.id')
    .leftJoin('channels', 'channels.accountId', 'accounts.id')
    .select('ownerUserId')
    .where('shop', '=', shop)
    .where('accounts.plan', '=', 'free')
    .where('sites.id', 'is', null)
    .where('sessions.id', 'is', null)
    .where('apiKeys.id', 'is', null)
    .where('channels.id', 'is', null)
    .where('memberships.userId', 'is', null);
  await db.deleteFrom('users').where('id', 'in', unused).execute();
}
