import { z } from 'zod';
import { plainText } from '../plain-text';
import type { SourceProduct, SourceReader } from '../source-reader';
import { foldVariants, type Variant } from '../variants';
import { parseAnswer } from './shop-requests';
import { WooCommerceApi } from './woocommerce-api';

const STORE_PRODUCTS = '/wc/store/v1/products';
const REST_PRODUCTS = '/wc/v3/products';

const namesSchema = z.array(z.object({ name: z.string() })).default([]);
/** Null where no price is set. */
const amountSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((amount) =>
    amount === '' || amount === null || amount === undefined ? null : Number(amount),
  )
  .pipe(z.number().nonnegative().nullable());

const listingSchema = z.object({
  id: z.int(),
  name: z.string(),
  permalink: z.string().nullish(),
  sku: z.string().nullish(),
  short_description: z.string().nullish(),
  description: z.string().nullish(),
  images: z.array(z.object({ src: z.string() })).default([]),
  categories: namesSchema,
  tags: namesSchema,
  brands: namesSchema,
  /** The Store API calls an attribute's values terms, and REST options. */
  attributes: z
    .array(z.object({ terms: namesSchema, options: z.array(z.string()).default([]) }))
    .default([]),
});

const storeProductSchema = listingSchema.extend({
  prices: z.object({
    price: amountSchema,
    price_range: z.object({ min_amount: amountSchema }).nullish(),
    currency_code: z.string(),
    currency_minor_unit: z.int().min(0).max(8),
  }),
  is_in_stock: z.boolean(),
  is_purchasable: z.boolean().optional(),
  is_password_protected: z.boolean().optional(),
  low_stock_remaining: z.number().nullish(),
});

const restOfferSchema = z.object({
  id: z.int(),
  price: amountSchema,
  manage_stock: z.union([z.boolean(), z.literal('parent')]).optional(),
  stock_quantity: z.number().nullish(),
  stock_status: z.string(),
});

const restProductSchema = listingSchema.extend({
  ...restOfferSchema.shape,
  type: z.string().optional(),
  catalog_visibility: z.string().optional(),
  post_password: z.string().optional(),
});

export const readWooCommerce: SourceReader = async function* ({ settings }, reading) {
  const api = new WooCommerceApi(settings, reading);
  await api.findWay(api.hasKeys ? REST_PRODUCTS : STORE_PRODUCTS);
  yield* api.hasKeys ? readWithKeys(api) : readStorefront(api);
};

async function* readStorefront(api: WooCommerceApi): AsyncIterable<SourceProduct> {
  const visible = { catalog_visibility: 'catalog' };
  for await (const product of api.list(STORE_PRODUCTS, storeProductSchema, visible)) {
    const { prices } = product;
    const minorUnits = prices.price_range?.min_amount ?? prices.price;
    // A product without a price is listed at zero, but cannot be bought.
    if (minorUnits === null || (minorUnits === 0 && !product.is_purchasable)) continue;
    if (product.is_password_protected) continue;
    yield {
      ...describe(product),
      price: minorUnits / 10 ** prices.currency_minor_unit,
      currency: prices.currency_code,
      stock: product.low_stock_remaining ?? null,
      inStock: product.is_in_stock,
    };
  }
}

async function* readWithKeys(api: WooCommerceApi): AsyncIterable<SourceProduct> {
  const currency = await readCurrency(api);
  const published = { status: 'publish' };
  for await (const product of api.list(REST_PRODUCTS, restProductSchema, published)) {
    if (product.catalog_visibility === 'hidden' || product.post_password) continue;
    const variants = product.type === 'variable' ? [] : toVariants(product);
    if (product.type === 'variable') {
      const route = `${REST_PRODUCTS}/${product.id}/variations`;
      for await (const variation of api.list(route, restOfferSchema, published))
        variants.push(...toVariants(variation));
    }
    if (variants.length === 0) continue;
    const offer = foldVariants(variants);
    // Variations without a count of their own share the parent's.
    yield { ...describe(product), ...offer, stock: offer.stock ?? countOf(product), currency };
  }
}

/** A key's user may lack the right to read settings, which leaves the prices without a currency. */
async function readCurrency(api: WooCommerceApi): Promise<string | null> {
  const response = await api.get('/wc/v3/data/currencies/current');
  if ([401, 403, 404].includes(response.status)) return null;
  return parseAnswer(response, z.object({ code: z.string() })).code;
}

type RestOffer = z.infer<typeof restOfferSchema>;

function countOf(offer: RestOffer): number | null {
  return offer.manage_stock === true ? (offer.stock_quantity ?? null) : null;
}

/** None if it has no price. */
function toVariants(offer: RestOffer): Variant[] {
  const { price, stock_status: status } = offer;
  return price === null ? [] : [{ price, stock: countOf(offer), inStock: status !== 'outofstock' }];
}

function describe(
  listing: z.infer<typeof listingSchema>,
): Omit<SourceProduct, keyof Variant | 'currency'> {
  const { categories, tags, brands, attributes } = listing;
  const named = [...categories, ...tags, ...brands, ...attributes.flatMap(({ terms }) => terms)];
  const options = attributes.flatMap((attribute) => attribute.options);
  const keywords = [...named.map(({ name }) => name), ...options, listing.sku];
  return {
    externalId: String(listing.id),
    title: plainText(listing.name),
    description: plainText([listing.short_description, listing.description].join('<p>')),
    keywords: plainText(keywords.filter(Boolean).join(', ')),
    imageUrl: listing.images[0]?.src ?? null,
    pageUrl: listing.permalink ?? null,
  };
}
