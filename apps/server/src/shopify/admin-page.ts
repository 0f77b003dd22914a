import {
  PLAN_CURRENCY,
  PLAN_PRICES,
  planInForce,
  type Account,
  type Locale,
} from '@live-chat/protocol';
import type { FastifyReply } from 'fastify';
import { readMe } from '../accounts/users';
import type { Context } from '../context';
import type { ShopifyShopRow } from '../db/tables/platforms';
import { html, type Html } from '../html/html';
import { pageMarkup } from '../html/page';
import type { Settings } from '../settings';
import { FORM_STYLE } from '../shop-connections/form-style';
import { HOUR_MS } from '../time';
import { appCredentials } from './app-credentials';
import { siteOfShop } from './installation';
import { SHOPIFY_STRINGS } from './strings';
import { OFFERS, PLAN_NAMES, trialDaysLeft } from './subscription';

const TITLE = 'Live Chat';
const SHOPIFY_ADMIN = 'https://admin.shopify.com';
const SHOPIFY_CDN = 'https://cdn.shopify.com';
/** The name of the block in integrations/shopify/extensions. */
const EMBED_HANDLE = 'bubble';
const FORM_LIFETIME_MS = HOUR_MS;

interface AdminView {
  shop: ShopifyShopRow;
  locale: Locale;
  /** Offered in the form of a shop that has no site. */
  email: string;
  notice?: string;
}

export function appUrlInAdmin({ settings }: Context, origin: string): string {
  return `${origin}/admin/apps/${appCredentials(settings).clientId}`;
}

function appBridge(settings: Settings): Html {
  return html`<meta name="shopify-api-key" content="${appCredentials(settings).clientId}" />
    <script src="${SHOPIFY_CDN}/shopifycloud/app-bridge.js"></script>`;
}

/** Shopify's admin shows the page in a frame. With a shop's `origin`, it loads App Bridge too. */
export function sendFramedPage(
  { settings }: Context,
  reply: FastifyReply,
  { locale, origin, content }: { locale: Locale; origin?: string; content: Html },
): FastifyReply {
  const body = html`${FORM_STYLE}
    <main class="notice">
      <h1>${TITLE}</h1>
      ${content}
    </main>`;
  const policy = [
    `frame-ancestors ${[origin, SHOPIFY_ADMIN].filter(Boolean).join(' ')}`,
    `script-src ${SHOPIFY_CDN}`,
    "object-src 'none'",
    "base-uri 'none'",
  ];
  reply.raw.removeHeader('x-frame-options');
  return reply
    .header('content-security-policy', policy.join('; '))
    .type('text/html; charset=utf-8')
    .send(
      pageMarkup({ locale, title: TITLE, head: origin ? appBridge(settings) : undefined, body }),
    );
}

/** False where something else pays for the account's plan, so that nobody pays twice. */
export function isShopsToBill(shop: ShopifyShopRow, account: Account, now: Date): boolean {
  return account.plan === 'free' || planInForce(shop, now) !== 'free';
}

export async function sendAdminPage(
  context: Context,
  reply: FastifyReply,
  view: AdminView,
): Promise<FastifyReply> {
  const { shop, locale, notice } = view;
  const { token } = await context.signer.sign('shopify', { shop: shop.shop }, FORM_LIFETIME_MS);
  const fields = html`<input type="hidden" name="token" value="${token}" />
    <input type="hidden" name="locale" value="${locale}" />`;
  const site = await siteOfShop(context, shop.shop);
  const owner = site && (await readMe(context.db, site.ownerUserId, context.now()));
  const content = html`${notice ? html`<p role="status">${notice}</p>` : []}
  ${
    owner
      ? [steps(context, view, owner.user.email), plans(context, view, owner.account, fields)]
      : connectForm(context, view, fields)
  }`;
  return sendFramedPage(context, reply, { locale, origin: shop.origin, content });
}

function connectForm(context: Context, { shop, locale, email }: AdminView, fields: Html): Html {
  const t = SHOPIFY_STRINGS[locale];
  return html`<p>${t.askForLink}</p>
    <form method="post" action="/shopify/connect">
      ${fields}
      <label>${t.email}<input type="email" name="email" value="${email}" required /></label>
      <button class="button primary">${t.sendLink}</button>
    </form>
    <a class="button" target="_top" href="${appUrlInAdmin(context, shop.origin)}"
      >${t.confirmed}</a
    >`;
}

function steps(
  { settings, publicUrl }: Context,
  { shop, locale }: AdminView,
  ownerEmail: string,
): Html {
  const t = SHOPIFY_STRINGS[locale];
  const embed = `${appCredentials(settings).clientId}/${EMBED_HANDLE}`;
  const editor = `${shop.origin}/admin/themes/current/editor?context=apps&activateAppId=${embed}`;
  return html`<p>${t.connectedTo(ownerEmail)}</p>
    <a class="button primary" target="_blank" href="${editor}">${t.showBubble}</a>
    <a class="button" target="_blank" href="${publicUrl()}/app/">${t.openInbox}</a>`;
}

function plans({ now }: Context, view: AdminView, account: Account, fields: Html): Html {
  const { shop, locale } = view;
  const t = SHOPIFY_STRINGS[locale];
  const heading = html`<h2>
    ${t.plan(account.plan === 'free' ? t.free : PLAN_NAMES[account.plan])}
  </h2>`;
  if (!isShopsToBill(shop, account, now()))
    return html`${heading}
      <p>${t.billedElsewhere}</p>`;
  const money = new Intl.NumberFormat(locale, { style: 'currency', currency: PLAN_CURRENCY });
  const trialDays = trialDaysLeft(shop, now());
  const forms = OFFERS.map(({ planId, period }) => {
    const price = t[period](money.format(Number(PLAN_PRICES[planId][period])));
    return html`<form method="post" action="/shopify/subscribe" target="_top">
      ${fields}
      <input type="hidden" name="planId" value="${planId}" />
      <button class="button" name="period" value="${period}">
        ${PLAN_NAMES[planId]} · ${price}
      </button>
    </form>`;
  });
  return html`${heading}
    <p>${t.paidPlans} ${trialDays > 0 ? t.trial(trialDays) : ''}</p>
    ${forms}`;
}
