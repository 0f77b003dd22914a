import type { SourceKind, Subscription } from '@live-chat/protocol';

/** A shop that has joined a site, or waits for the emailed link with which it will. */
export interface ShopConnectionRow {
  /** A Shopify shop's own domain, or a secret that a PrestaShop module holds. */
  id: string;
  kind: Extract<SourceKind, 'shopify' | 'prestashop_feed'>;
  name: string;
  /** A JSON array of the hosts that the shop has named. */
  domains: string;
  sealedCatalogUrl: string;
  /** The sign-in whose link confirms the connection, until it has. */
  signInHash: string | null;
  siteId: string | null;
  /** 0 if the account had the site already. */
  madeSite: 0 | 1;
}

/** Its plan is the one that the shop pays for. */
export interface ShopifyShopRow extends Subscription {
  /** Such as "linen.myshopify.com". */
  shop: string;
  origin: string;
  /** Null once the app is uninstalled. */
  sealedTokens: string | null;
  /** Until then, one caller alone may ask Shopify for new tokens. */
  renewingUntil: string;
  /** 0 until the first visit after an install has done its work. */
  isSetUp: 0 | 1;
  /** The account that gets the plan. It keeps it if the shop's site is deleted. */
  accountId: string | null;
  planReadAt: string;
  /** Null until the first subscription. */
  trialEndsAt: string | null;
}

export interface PlatformTables {
  shopConnections: ShopConnectionRow;
  shopifyShops: ShopifyShopRow;
  /** The deliveries already accepted. */
  shopifyWebhooks: { id: string; receivedAt: string };
}
