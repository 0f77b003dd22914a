import { resolve } from 'node:path';
import { z } from 'zod';

const publicUrlSchema = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'Give an address such as https://chat.shop.com',
  })
  .transform((address) => new URL(address))
  .refine((url) => url.href === `${url.origin}/`, 'Give an address without a path')
  .transform((url) => url.origin);

const webAddress = z.url({ protocol: /^https?$/, error: 'Give an http:// or https:// address' });
const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const flag = z.stringbool('Give true or false');

const s3Schema = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'Give an address such as https://KEY:SECRET@host/bucket',
  })
  .transform((address) => new URL(address))
  .refine((url) => url.username && url.password, 'Put KEY:SECRET@ before the host')
  .transform((url) => ({
    bucketUrl: url.origin + url.pathname.replace(/\/$/, ''),
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
    region: url.searchParams.get('region') ?? undefined,
  }));
export type S3Settings = z.infer<typeof s3Schema>;

const environmentSchema = z.object({
  PORT: z.coerce.number('Give a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: publicUrlSchema.optional(),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Give a postgres:// address')
    .optional(),
  S3_URL: s3Schema.optional(),
  SITE_UPLOAD_MB: z.coerce.number('Give a number of megabytes').positive().default(5000),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'Give an smtp:// or smtps:// address' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'Give an email address').optional(),
  SECRET: z.string().min(32, 'Give at least 32 random characters').optional(),
  TRUSTED_PROXIES: listSchema
    .pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Give IP addresses or ranges')),
    )
    .default([]),
  ALLOW_PRIVATE_URLS: flag.default(false),
  TEST_PURCHASES: flag.optional(),
  MODEL_URL: webAddress.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  TRANSLATE_URL: webAddress.optional(),
  TRANSLATE_API_KEY: z.string().optional(),
  TRANSLATION_DIR: z.string().optional(),
  SHOPIFY_CLIENT_ID: z.string().optional(),
  SHOPIFY_CLIENT_SECRET: z.string().optional(),
  GOOGLE_CLIENT_IDS: listSchema
    .pipe(z.array(z.string().endsWith('.apps.googleusercontent.com', 'Give Google client ids')))
    .default([]),
  GOOGLE_KEYS_URL: webAddress.default('https://www.googleapis.com/oauth2/v3/certs'),
  // Anyone may read it, so the old form with a secret after the key is refused.
  SENTRY_DSN: webAddress
    .regex(/^https?:\/\/\w+@.+\/\d+$/, 'Give a DSN such as https://KEY@host/1')
    .optional(),
  RATE_LIMITS: z.enum(['on', 'off']).default('on'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),
});

const settingsSchema = environmentSchema.transform((env) => ({
  port: env.PORT,
  host: env.HOST,
  publicUrl: env.PUBLIC_URL,
  dataDir: resolve(env.DATA_DIR),
  databaseUrl: env.DATABASE_URL,
  s3: env.S3_URL,
  siteUploadBytes: env.SITE_UPLOAD_MB * 2 ** 20,
  smtpUrl: env.SMTP_URL,
  mailFrom: env.MAIL_FROM,
  secret: env.SECRET,
  trustedProxies: env.TRUSTED_PROXIES,
  allowPrivateUrls: env.ALLOW_PRIVATE_URLS,
  testPurchases: env.TEST_PURCHASES,
  modelUrl: env.MODEL_URL,
  modelName: env.MODEL_NAME,
  modelApiKey: env.MODEL_API_KEY,
  translateUrl: env.TRANSLATE_URL,
  translateApiKey: env.TRANSLATE_API_KEY,
  translationDir: env.TRANSLATION_DIR,
  shopifyClientId: env.SHOPIFY_CLIENT_ID,
  shopifyClientSecret: env.SHOPIFY_CLIENT_SECRET,
  googleClientIds: env.GOOGLE_CLIENT_IDS,
  googleKeysUrl: env.GOOGLE_KEYS_URL,
  sentryDsn: env.SENTRY_DSN,
  rateLimits: env.RATE_LIMITS === 'on',
  logLevel: env.LOG_LEVEL,
}));

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each bad setting, and never its value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const filled = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(filled));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(['Some settings are not valid.', ...faults].join('\n'));
}
