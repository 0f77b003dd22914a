import { isListed, LIMITS } from '@live-chat/protocol';
import { connectSource } from '../catalog/sources';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { ShopConnectionRow } from '../db/tables/platforms';
import { transact } from '../db/transaction';
import { seal, unseal } from '../identity/seal';
import { addDomains } from '../sites/add-domains';
import { createSite, listSites } from '../sites/sites';

/** What a platform says about one of its shops. */
export interface ShopDetails extends Pick<ShopConnectionRow, 'id' | 'kind' | 'name'> {
  /** The one that people know it by comes first. */
  domains: string[];
  catalogUrl: string;
}

export interface ConnectedShop extends ShopConnectionRow {
  siteId: string;
  publicKey: string;
  accountId: string;
  ownerUserId: string;
}

export const domainsOfShop = ({ domains }: ShopConnectionRow): string[] =>
  JSON.parse(domains) as string[];

export function findConnectedShop(
  db: Db,
  { id, kind }: Pick<ShopConnectionRow, 'id' | 'kind'>,
): Promise<ConnectedShop | undefined> {
  return db
    .selectFrom('shopConnections')
    .innerJoin('sites', 'sites.id', 'shopConnections.siteId')
    .innerJoin('accounts', 'accounts.id', 'sites.accountId')
    .selectAll('shopConnections')
    .select(['sites.id as siteId', 'publicKey', 'accountId', 'ownerUserId'])
    .where('shopConnections.id', '=', id)
    .where('kind', '=', kind)
    .executeTakeFirst();
}

/** Replaces the shop's earlier request. A shop that has its site keeps it. */
export async function saveRequest(
  { db, signer }: Context,
  { id, kind, name, domains, catalogUrl }: ShopDetails,
  signInHash: string,
): Promise<void> {
  const request = {
    name: Array.from(name).slice(0, LIMITS.name).join(''),
    domains: JSON.stringify(domains),
    sealedCatalogUrl: seal(signer, catalogUrl),
    signInHash,
  };
  await db
    .insertInto('shopConnections')
    .values({ ...request, id, kind, madeSite: 0 })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(request).where('shopConnections.siteId', 'is', null),
    )
    .execute();
}

/** Gives the shop the user's site that lists its domain, or else a new one, with its catalog. */
export async function joinAccount(
  context: Context,
  request: ShopConnectionRow,
  userId: string,
): Promise<void> {
  const { id, kind, name } = request;
  const domains = domainsOfShop(request);
  const known = (await listSites(context, { userId })).find(
    (site) => site.role === 'owner' && domains.some((domain) => isListed(domain, site.domains)),
  );
  if (known) await addDomains(context, { userId, siteId: known.id }, domains);
  const { id: siteId } = known ?? (await createSite(context, userId, { name, domains }));
  await transact(context.db, async (tx) => {
    await tx
      .deleteFrom('shopConnections')
      .where((eb) => eb.and({ siteId, kind }))
      .execute();
    await tx
      .updateTable('shopConnections')
      .set({ siteId, signInHash: null, madeSite: known ? 0 : 1 })
      .where('id', '=', id)
      .execute();
  });
  await connectCatalog(context, { ...request, siteId });
}

export async function connectCatalog(
  context: Context,
  { siteId, kind, sealedCatalogUrl }: ShopConnectionRow & { siteId: string },
): Promise<void> {
  const url = unseal(context.signer, sealedCatalogUrl);
  if (url) await connectSource(context, { siteId, kind, url, credentials: {} });
}
