import formBody from '@fastify/formbody';
import { ApiError, ERROR_STATUS, LOCALES, nearestLocale } from '@live-chat/protocol';
import { emailSchema, purchaseSchema } from '@live-chat/protocol/schemas';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { readMe } from '../accounts/users';
import { SourceError } from '../catalog/source-error';
import type { Context } from '../context';
import type { ShopifyShopRow } from '../db/tables/platforms';
import { html } from '../html/html';
import { browserLocale } from '../html/page';
import type { App } from '../http/app';
import { toApiError } from '../http/errors';
import { RATE_LIMITS } from '../http/rate-limits';
import { OutboundError } from '../outbound/guarded-fetch';
import { askToConfirm } from '../shop-connections/confirmation';
import { adminApi, type AdminApi } from './admin-api';
import { appUrlInAdmin, isShopsToBill, sendAdminPage, sendFramedPage } from './admin-page';
import { verifyIdToken } from './app-credentials';
import { openApp } from './install';
import { readInstallation, shopDetails, siteOfShop } from './installation';
import { SHOPIFY_STRINGS } from './strings';
import { proposeSubscription, trialDaysLeft } from './subscription';
import { findShop, installedAccess } from './tokens';

const config = { callers: 'anyone', rateLimit: RATE_LIMITS.platformInstall } as const;
const visitSchema = z.object({ id_token: z.string().default(''), locale: z.string().optional() });
const formSchema = z.object({ token: z.string(), locale: z.enum(LOCALES) });

const notFromAdmin = (): ApiError =>
  new ApiError('unauthorized', "Open the app from the shop's admin");

async function requireShop(context: Context, shop: string | undefined): Promise<ShopifyShopRow> {
  const row = shop && (await findShop(context, shop));
  if (!row) throw notFromAdmin();
  return row;
}

async function shopOfForm(
  context: Context,
  token: string,
): Promise<{ shop: ShopifyShopRow; api: AdminApi }> {
  const shop = await requireShop(context, (await context.signer.verify('shopify', token))?.shop);
  return { shop, api: adminApi(context.settings, installedAccess(context, shop)) };
}

/** A merchant reads these failures, so they are pages and not JSON. */
function sendFailurePage(context: Context, error: unknown, reply: FastifyReply): FastifyReply {
  const isShopifys = error instanceof SourceError || error instanceof OutboundError;
  if (isShopifys) reply.log.warn({ err: error }, 'Shopify did not answer as it should');
  const code = isShopifys ? 'unavailable' : toApiError(error, reply.log).code;
  const locale = browserLocale(reply.request);
  const t = SHOPIFY_STRINGS[locale];
  const content = html`<p role="alert">${code === 'unauthorized' ? t.openFromAdmin : t.failed}</p>`;
  return sendFramedPage(context, reply.code(ERROR_STATUS[code]), { locale, content });
}

/** The app's page in a shop's admin, and its two forms. Give it a scope of its own. */
export async function adminRoutes(app: App, context: Context): Promise<void> {
  await app.register(formBody);
  app.setErrorHandler((error, _request, reply) => sendFailurePage(context, error, reply));
  pageRoute(app, context);
  connectRoute(app, context);
  subscribeRoute(app, context);
}

function pageRoute(app: App, context: Context): void {
  app.get(
    '/shopify',
    { config, schema: { hide: true, querystring: visitSchema } },
    async (request, reply) => {
      const { id_token: idToken, locale: language } = request.query;
      const visit = await verifyIdToken(context, idToken);
      if (!visit) throw notFromAdmin();
      const locale = language ? nearestLocale(language) : browserLocale(request);
      const { email } = (await openApp(context, visit)).shop;
      const shop = await requireShop(context, visit.shop);
      return sendAdminPage(context, reply, { shop, locale, email });
    },
  );
}

function connectRoute(app: App, context: Context): void {
  app.post(
    '/shopify/connect',
    {
      config: { ...config, rateLimit: RATE_LIMITS.signInMail },
      schema: { hide: true, body: formSchema.extend({ email: z.string().max(1000) }) },
    },
    async ({ body }, reply) => {
      const { locale } = body;
      const t = SHOPIFY_STRINGS[locale];
      const { shop, api } = await shopOfForm(context, body.token);
      const view = { shop, locale, email: body.email };
      if (await siteOfShop(context, shop.shop)) return sendAdminPage(context, reply, view);
      const { data: email } = emailSchema.safeParse(body.email);
      if (!email) {
        reply.code(ERROR_STATUS.invalid_input);
        return sendAdminPage(context, reply, { ...view, notice: t.badEmail });
      }
      const details = shopDetails(shop, await readInstallation(context, api));
      await askToConfirm(context, details, { email, locale });
      return sendAdminPage(context, reply, { ...view, notice: t.linkSent(email) });
    },
  );
}

function subscribeRoute(app: App, context: Context): void {
  const { db, now, settings } = context;
  app.post(
    '/shopify/subscribe',
    { config, schema: { hide: true, body: formSchema.extend(purchaseSchema.shape) } },
    async ({ body }, reply) => {
      const { shop, api } = await shopOfForm(context, body.token);
      const returnUrl = appUrlInAdmin(context, shop.origin);
      const site = await siteOfShop(context, shop.shop);
      const owner = site && (await readMe(db, site.ownerUserId, now()));
      if (!owner || !isShopsToBill(shop, owner.account, now()))
        return reply.redirect(returnUrl, 303);
      const { plan } = (await readInstallation(context, api)).shop;
      // Anyone can open a development store, so its free charges need the operator's consent.
      const test = plan.partnerDevelopment && settings.testPurchases === true;
      const terms = { returnUrl, test, trialDays: trialDaysLeft(shop, now()) };
      const confirmationUrl = await proposeSubscription(api, body, terms);
      if (confirmationUrl) return reply.redirect(confirmationUrl, 303);
      const { locale } = body;
      const t = SHOPIFY_STRINGS[locale];
      const content = html`<p role="alert">${t.chargeRefused}</p>
        <a class="button" href="${returnUrl}">${t.back}</a>`;
      return sendFramedPage(context, reply.code(ERROR_STATUS.conflict), { locale, content });
    },
  );
}
