import { isRefusal } from '@live-chat/protocol';
import { z } from 'zod';
import type { Context } from '../context';
import {
  domainsOfShop,
  findConnectedShop,
  type ConnectedShop,
  type ShopDetails,
} from '../shop-connections/connections';
import { addDomains } from '../sites/add-domains';
import type { AdminApi } from './admin-api';
import { savePlan, subscriptionSchema } from './subscription';

/** The app embed reads it as `app.metafields.live_chat.bubble`. */
const BUBBLE_FIELD = { namespace: 'live_chat', key: 'bubble' };

const INSTALLATION = {
  query: /* GraphQL */ `
    query Installation($namespace: String!, $key: String!) {
      shop {
        name
        email
        myshopifyDomain
        primaryDomain {
          host
        }
        plan {
          partnerDevelopment
        }
      }
      currentAppInstallation {
        id
        metafield(namespace: $namespace, key: $key) {
          value
        }
        activeSubscriptions {
          name
          status
          createdAt
          trialDays
          currentPeriodEnd
        }
      }
    }
  `,
  data: z.object({
    shop: z.object({
      name: z.string(),
      email: z.string(),
      myshopifyDomain: z.string(),
      primaryDomain: z.object({ host: z.string() }),
      plan: z.object({ partnerDevelopment: z.boolean() }),
    }),
    currentAppInstallation: z.object({
      id: z.string(),
      metafield: z.object({ value: z.string() }).nullable(),
      activeSubscriptions: z.array(subscriptionSchema),
    }),
  }),
};

const SET_BUBBLE = {
  query: /* GraphQL */ `
    mutation SetBubble($field: MetafieldsSetInput!) {
      metafieldsSet(metafields: [$field]) {
        userErrors {
          code
        }
      }
    }
  `,
  data: z.object({ metafieldsSet: z.object({ userErrors: z.tuple([]) }) }),
};

/** The shop and its app as Shopify has them now. */
export type Installation = z.infer<typeof INSTALLATION.data> & { readAt: string };

export async function readInstallation({ now }: Context, api: AdminApi): Promise<Installation> {
  const readAt = now().toISOString();
  return { ...(await api(INSTALLATION, BUBBLE_FIELD)), readAt };
}

const domainsIn = ({ shop }: Installation): string[] => [
  ...new Set([shop.primaryDomain.host, shop.myshopifyDomain]),
];

export function shopDetails(
  { shop, origin }: { shop: string; origin: string },
  installation: Installation,
): ShopDetails {
  const { name } = installation.shop;
  return { id: shop, kind: 'shopify', name, domains: domainsIn(installation), catalogUrl: origin };
}

export const siteOfShop = ({ db }: Context, shop: string): Promise<ConnectedShop | undefined> =>
  findConnectedShop(db, { id: shop, kind: 'shopify' });

/** Brings the plan, the app embed and the site's domains in line with an installation. */
export async function followInstallation(
  context: Context,
  { shop, api }: { shop: string; api: AdminApi },
  installation: Installation,
): Promise<void> {
  const { id: ownerId, metafield, activeSubscriptions } = installation.currentAppInstallation;
  const site = await siteOfShop(context, shop);
  await savePlan(context, shop, {
    subscriptions: activeSubscriptions,
    readAt: installation.readAt,
    accountId: site?.accountId,
  });
  if (!site) return;
  const value = JSON.stringify({ server: context.publicUrl(), site: site.publicKey });
  if (metafield?.value !== value)
    await api(SET_BUBBLE, { field: { ...BUBBLE_FIELD, ownerId, type: 'json', value } });
  await followDomains(context, site, domainsIn(installation));
}

/** Adds each domain once, so that one which the owner has removed stays removed. */
async function followDomains(
  context: Context,
  site: ConnectedShop,
  domains: string[],
): Promise<void> {
  const known = domainsOfShop(site);
  const added = domains.filter((domain) => !known.includes(domain));
  if (added.length === 0) return;
  try {
    await addDomains(context, { userId: site.ownerUserId, siteId: site.siteId }, added);
  } catch (error) {
    // A site that is read-only or full gets them at a later check.
    if (isRefusal(error)) return;
    throw error;
  }
  await context.db
    .updateTable('shopConnections')
    .set({ domains: JSON.stringify([...added, ...known]) })
    .where('id', '=', site.id)
    .execute();
}
