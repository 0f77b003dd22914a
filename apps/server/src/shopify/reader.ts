import { z } from 'zod';
import { plainText } from '../catalog/plain-text';
import { SourceError } from '../catalog/source-error';
import type { SourceProduct, SourceReader, SourceReading } from '../catalog/source-reader';
import { foldVariants, type Variant } from '../catalog/variants';
import type { Context } from '../context';
import { adminApi, type AdminApi, type ShopAccess } from './admin-api';
import { installedAccess, ownAppAccess } from './tokens';

const pageInfoSchema = z.object({ hasNextPage: z.boolean(), endCursor: z.string().nullable() });

const variantsSchema = z.object({
  pageInfo: pageInfoSchema,
  nodes: z.array(
    z.object({
      price: z.string().min(1).transform(Number).pipe(z.number().nonnegative()),
      availableForSale: z.boolean(),
      inventoryQuantity: z.int().nullable(),
      inventoryItem: z.object({ tracked: z.boolean() }),
    }),
  ),
});

const imageSchema = z.object({ image: z.object({ url: z.string() }).nullable() });

const productSchema = z.object({
  id: z.string(),
  title: z.string(),
  handle: z.string(),
  descriptionHtml: z.string(),
  vendor: z.string(),
  productType: z.string(),
  tags: z.array(z.string()),
  status: z.string(),
  publishedAt: z.string().nullable(),
  onlineStoreUrl: z.string().nullable(),
  hasOnlyDefaultVariant: z.boolean(),
  options: z.array(z.object({ values: z.array(z.string()) })),
  featuredMedia: z.object({ preview: imageSchema.nullable() }).nullable(),
  variants: variantsSchema,
});
type ShopifyProduct = z.infer<typeof productSchema>;

const shopSchema = z.object({
  currencyCode: z.string(),
  primaryDomain: z.object({ url: z.string() }),
});

const VARIANTS = /* GraphQL */ `
  fragment Variants on ProductVariantConnection {
    pageInfo {
      hasNextPage
      endCursor
    }
    nodes {
      price
      availableForSale
      inventoryQuantity
      inventoryItem {
        tracked
      }
    }
  }
`;

// The page sizes keep a query under the 1,000 points that one may cost.
const PRODUCTS = {
  query: /* GraphQL */ `
    query Products($after: String) {
      shop {
        currencyCode
        primaryDomain {
          url
        }
      }
      products(first: 25, after: $after, sortKey: ID, query: "status:active") {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          id
          title
          handle
          descriptionHtml
          vendor
          productType
          tags
          status
          publishedAt
          onlineStoreUrl
          hasOnlyDefaultVariant
          options {
            values
          }
          featuredMedia {
            preview {
              image {
                url
              }
            }
          }
          variants(first: 10) {
            ...Variants
          }
        }
      }
    }
    ${VARIANTS}
  `,
  data: z.object({
    shop: shopSchema,
    products: z.object({ pageInfo: pageInfoSchema, nodes: z.array(productSchema) }),
  }),
};

const MORE_VARIANTS = {
  query: /* GraphQL */ `
    query MoreVariants($id: ID!, $after: String) {
      product(id: $id) {
        variants(first: 250, after: $after) {
          ...Variants
        }
      }
    }
    ${VARIANTS}
  `,
  data: z.object({ product: z.object({ variants: variantsSchema }).nullable() }),
};

/** The cursor of the next page, or null after the last. */
function nextCursor(page: z.infer<typeof pageInfoSchema>, current: string | null): string | null {
  if (!page.hasNextPage) return null;
  if (page.endCursor === null || page.endCursor === current) throw new SourceError('incomplete');
  return page.endCursor;
}

/** None if the product was deleted meanwhile. */
async function readVariants(api: AdminApi, { id, variants }: ShopifyProduct): Promise<Variant[]> {
  const nodes = [...variants.nodes];
  for (let after = nextCursor(variants.pageInfo, null); after !== null;) {
    const { product } = await api(MORE_VARIANTS, { id, after });
    if (!product) return [];
    nodes.push(...product.variants.nodes);
    after = nextCursor(product.variants.pageInfo, after);
  }
  return nodes.map(({ price, availableForSale, inventoryQuantity, inventoryItem }) => {
    const isOnBackorder = availableForSale && (inventoryQuantity ?? 0) <= 0;
    const stock = inventoryItem.tracked && !isOnBackorder ? inventoryQuantity : null;
    return { price, stock, inStock: availableForSale };
  });
}

function toProduct(
  product: ShopifyProduct,
  variants: Variant[],
  shop: z.infer<typeof shopSchema>,
): SourceProduct {
  const { productType, vendor, tags, options, hasOnlyDefaultVariant, handle } = product;
  const choices = hasOnlyDefaultVariant ? [] : options.flatMap(({ values }) => values);
  return {
    ...foldVariants(variants),
    externalId: product.id,
    title: product.title,
    description: plainText(product.descriptionHtml),
    keywords: [productType, vendor, ...choices, ...tags].filter(Boolean).join(', '),
    currency: shop.currencyCode,
    imageUrl: product.featuredMedia?.preview?.image?.url ?? null,
    // A shop behind a password names no address.
    pageUrl: product.onlineStoreUrl ?? `${shop.primaryDomain.url}/products/${handle}`,
  };
}

async function accessFor(context: Context, reading: SourceReading): Promise<ShopAccess> {
  const { origin } = new URL(reading.url);
  const { token, clientId, clientSecret } = reading.credentials;
  if (token) return { origin, token: () => Promise.resolve(token) };
  if (clientId && clientSecret) return ownAppAccess(context, origin, { clientId, clientSecret });
  const installed = await context.db
    .selectFrom('shopConnections')
    .innerJoin('shopifyShops', 'shopifyShops.shop', 'shopConnections.id')
    .select(['shop', 'origin'])
    .where('siteId', '=', reading.siteId)
    .executeTakeFirst();
  if (!installed) throw new SourceError('access_denied');
  return installedAccess(context, installed);
}

/** Reads the products that are on sale in the online store. */
export const readShopify: SourceReader = async function* (context, reading) {
  const api = adminApi(context.settings, await accessFor(context, reading), reading.signal);
  let after: string | null = null;
  do {
    const { shop, products }: z.infer<typeof PRODUCTS.data> = await api(PRODUCTS, { after });
    for (const product of products.nodes) {
      const { status, publishedAt } = product;
      if (status !== 'ACTIVE' || !publishedAt || new Date(publishedAt) > context.now()) continue;
      const variants = await readVariants(api, product);
      if (variants.length > 0) yield toProduct(product, variants, shop);
    }
    after = nextCursor(products.pageInfo, after);
  } while (after !== null);
};
