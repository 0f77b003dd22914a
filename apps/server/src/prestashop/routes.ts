import { ApiError, nearestLocale } from '@live-chat/protocol';
import {
  domainSchema,
  emailSchema,
  textSchema,
  webAddressSchema,
} from '@live-chat/protocol/schemas';
import { z } from 'zod';
import type { Feature } from '../feature';
import { RATE_LIMITS } from '../http/rate-limits';
import { randomToken } from '../identity/secret';
import { askToConfirm } from '../shop-connections/confirmation';

const kind = 'prestashop_feed';
const config = { callers: 'anyone', rateLimit: RATE_LIMITS.platformInstall } as const;

const connectionSchema = z.object({ id: z.string().regex(/^[\da-f]{48}$/) });

const requestSchema = z.object({
  /** That of a request to replace, so that no older link connects a shop that is not told. */
  id: connectionSchema.shape.id.nullish(),
  email: emailSchema,
  language: z.string().max(35),
  name: textSchema.trim().min(1).max(255),
  feedUrl: webAddressSchema.refine((address) => {
    const url = URL.parse(address);
    return !url?.username && !url?.password;
  }, 'Give an address without a user name or password'),
});

export const prestashopRoutes: Feature = (app, context) => {
  app.get(
    '/downloads/prestashop.zip',
    { config, schema: { summary: 'The PrestaShop module, set up for this server' } },
    async (_request, reply) => {
      const { zipModule } = await import('./module-zip');
      const zip = await zipModule(context.publicUrl());
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="livechatwidget.zip"')
        .send(zip);
    },
  );

  app.post(
    '/prestashop/connections',
    {
      config: { ...config, rateLimit: RATE_LIMITS.signInMail },
      bodyLimit: 8192,
      schema: {
        summary: 'Email the link that connects a PrestaShop shop to an account',
        body: requestSchema,
        response: { 200: connectionSchema },
      },
    },
    async ({ body }) => {
      const { email, language, name, feedUrl } = body;
      const id = body.id ?? randomToken(24);
      // Taken from the feed's address, so that nobody can put their products under another's name.
      const domains = [domainSchema.parse(new URL(feedUrl).origin)];
      const owner = { email, locale: nearestLocale(language) };
      await askToConfirm(context, { id, kind, name, domains, catalogUrl: feedUrl }, owner);
      return { id };
    },
  );

  app.get(
    '/prestashop/connections/:id',
    {
      config,
      schema: {
        summary: "The key of a PrestaShop shop's site, which is null until the owner confirms",
        params: connectionSchema,
        response: { 200: z.object({ publicKey: z.string().nullable() }) },
      },
    },
    async ({ params: { id } }) => {
      const connection = await context.db
        .selectFrom('shopConnections')
        .leftJoin('sites', 'sites.id', 'shopConnections.siteId')
        .select('publicKey')
        .where('shopConnections.id', '=', id)
        .executeTakeFirst();
      if (!connection) throw new ApiError('not_found', 'There is no such connection');
      return connection;
    },
  );
};
