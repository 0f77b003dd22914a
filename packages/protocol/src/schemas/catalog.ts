import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  counterSchema,
  idSchema,
  pageSizeSchema,
  textSchema,
  timestampSchema,
  webAddressSchema,
} from './common';

/** A site has at most one source of each kind: connecting or uploading again replaces it. */
const SOURCE_KINDS = ['shopify', 'woocommerce', 'prestashop_feed', 'website', 'file'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

/** Why a sync failed or a file was refused. A comment says what comes with it as the detail. */
const SOURCE_ERROR_CODES = [
  'private_address',
  'unreachable',
  'timeout',
  'answer_too_large',
  /** The HTTP status. */
  'bad_status',
  'access_denied',
  'not_a_catalog',
  'incomplete',
  'too_many_products',
  'crawl_forbidden',
  'no_pages',
  'credentials_lost',
  'sync_failed',
  'file_too_large',
  'file_too_many_rows',
  'file_unreadable',
  /** The line. */
  'file_open_quote',
  /** The columns found. */
  'file_no_title_column',
  /** The columns found. */
  'file_no_price_column',
  /** The columns in question. */
  'file_ambiguous_columns',
  /** The first lines that were skipped, if any were. */
  'file_no_products',
] as const;
export type SourceErrorCode = (typeof SOURCE_ERROR_CODES)[number];

export const sourceSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  kind: z.enum(SOURCE_KINDS),
  /** Never holds a secret: `url` is without its query. A file has `fileName`, the others `url`. */
  config: z.object({ url: z.string().optional(), fileName: z.string().optional() }),
  status: z.enum(['pending', 'syncing', 'ready', 'error']),
  productCount: counterSchema,
  pageCount: counterSchema,
  /** When the catalog in use was read. */
  lastSyncAt: timestampSchema.nullable(),
  /** In English. Apps word it from `errorCode` and `errorDetail`. */
  error: z.string().nullable(),
  errorCode: z.enum(SOURCE_ERROR_CODES).nullable(),
  errorDetail: z.string().nullable(),
});
export type CatalogSource = z.infer<typeof sourceSchema>;

/** People leave out the scheme. */
const sourceUrlSchema = textSchema
  .trim()
  .max(LIMITS.url)
  .regex(/^\S*$/, 'Enter an address such as shop.com')
  .overwrite((address) => (address.includes('://') ? address : `https://${address}`))
  .pipe(webAddressSchema);

const credentialSchema = z
  .string()
  .trim()
  .max(500)
  .regex(/^[!-~]*$/, 'Paste the key alone, without spaces')
  .optional();

export const newSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('website'), url: sourceUrlSchema }),
  z.object({ kind: z.literal('prestashop_feed'), url: sourceUrlSchema }),
  z
    .object({
      kind: z.literal('woocommerce'),
      url: sourceUrlSchema,
      consumerKey: credentialSchema,
      consumerSecret: credentialSchema,
    })
    .refine(({ consumerKey, consumerSecret }) => !consumerKey === !consumerSecret, {
      path: ['consumerSecret'],
      error: 'Give both the key and the secret, or neither',
    }),
  z
    .object({
      kind: z.literal('shopify'),
      url: sourceUrlSchema,
      token: credentialSchema,
      clientId: credentialSchema,
      clientSecret: credentialSchema,
    })
    .refine(({ token, clientId, clientSecret }) => !!token || (!!clientId && !!clientSecret), {
      path: ['token'],
      error: 'Give an access token, or a client id and secret',
    }),
]);
export type NewSource = z.input<typeof newSourceSchema>;

const SKIP_CODES = [
  'no_title',
  'no_price',
  'bad_price',
  'ambiguous_price',
  'bad_stock',
  'bad_date',
  'extra_cells',
  'duplicate',
  'no_parent',
  'not_published',
] as const;
export type SkipCode = (typeof SKIP_CODES)[number];

const skippedRowSchema = z.object({
  line: counterSchema,
  /** In English. Apps word it from `code` and `value`. */
  reason: z.string(),
  code: z.enum(SKIP_CODES),
  /** The cell at fault, for `bad_price`, `ambiguous_price`, `bad_stock` and `bad_date`. */
  value: z.string().nullable(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

export const fileImportSchema = z.object({
  source: sourceSchema,
  /** The first 1,000. */
  skipped: z.array(skippedRowSchema),
  skippedCount: counterSchema,
});
export type FileImport = z.infer<typeof fileImportSchema>;

export const productSchema = z.object({
  /** Stays the same from one sync to the next. */
  id: z.string(),
  siteId: idSchema,
  sourceId: idSchema,
  externalId: z.string(),
  title: z.string(),
  /** Plain text. */
  description: z.string(),
  /** Categories, tags, brand and options such as colours. */
  keywords: z.string(),
  /** A decimal such as "49.00": today's price of the cheapest variant. */
  price: z.string(),
  /** Null where the source names none. */
  currency: z.string().nullable(),
  /** Null where the shop keeps no count. */
  stock: z.int().nullable(),
  inStock: z.boolean(),
  imageUrl: z.string().nullable(),
  pageUrl: z.string().nullable(),
});
export type Product = z.infer<typeof productSchema>;

export const productQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^[\da-f-]{36}:\d{1,9}$/)
    .optional(),
  limit: pageSizeSchema,
});
