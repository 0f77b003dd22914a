import type { Locale } from '@live-chat/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { html } from '../html/html';
import { browserLocale, sendPage } from '../html/page';
import type { App } from '../http/app';
import { RATE_LIMITS } from '../http/rate-limits';
import { DAY_MS } from '../time';
import { REPLY_MAIL_STRINGS } from './strings';

const LINK_LIFETIME_MS = 400 * DAY_MS;
const GONE = 410;

interface Subscriber {
  siteId: string;
  address: string;
}

export async function isUnsubscribed(
  { db, signer }: Context,
  { siteId, address }: Subscriber,
): Promise<boolean> {
  const row = await db
    .selectFrom('unsubscriptions')
    .select('siteId')
    .where((eb) => eb.and({ siteId, addressHash: signer.hash(address) }))
    .executeTakeFirst();
  return row !== undefined;
}

export async function unsubscribeLink(
  { signer, publicUrl }: Context,
  { siteId, address }: Subscriber,
  locale: Locale,
): Promise<string> {
  const claims = { siteId, addressHash: signer.hash(address), locale };
  const { token } = await signer.sign('unsubscribe', claims, LINK_LIFETIME_MS);
  return `${publicUrl()}/unsubscribe?token=${token}`;
}

/** Mail scanners fetch links, so GET only asks, and POST does it. */
async function answer(
  { db, signer, publicUrl }: Context,
  request: FastifyRequest<{ Querystring: { token: string } }>,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const claims = await signer.verify('unsubscribe', request.query.token);
  const locale = claims?.locale ?? browserLocale(request);
  const t = REPLY_MAIL_STRINGS[locale];
  const notice = (title: string, content = html``): FastifyReply => {
    const body = html`<main class="notice">
      <h1>${title}</h1>
      ${content}
    </main>`;
    return sendPage(reply, publicUrl(), { locale, title, body });
  };

  const site =
    claims &&
    (await db
      .selectFrom('sites')
      .select('name')
      .where('id', '=', claims.siteId)
      .executeTakeFirst());
  if (!claims || !site) {
    reply.code(GONE);
    return notice(t.invalidLink);
  }
  if (request.method !== 'POST') {
    const form = html`<form method="post" style="display: grid; margin-top: 12px">
      <button class="button primary" style="border: 0; font-family: inherit; font-size: inherit">
        ${t.unsubscribe}
      </button>
    </form>`;
    return notice(t.stopMails(site.name), form);
  }
  await db
    .insertInto('unsubscriptions')
    .values({ siteId: claims.siteId, addressHash: claims.addressHash })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return notice(t.unsubscribed, html`<p>${t.noMoreMails(site.name)}</p>`);
}

export async function unsubscribeRoutes(app: App, context: Context): Promise<void> {
  await app.register((scope, _options, done) => {
    // A browser or a mail program posts a form, which says nothing that the address does not.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, next) => next(null));
    scope.route<{ Querystring: { token: string } }>({
      method: ['GET', 'POST'],
      url: '/unsubscribe',
      config: { callers: 'anyone', rateLimit: RATE_LIMITS.emailedLink },
      schema: { hide: true, querystring: z.object({ token: z.string().default('') }) },
      handler: (request, reply) => answer(context, request, reply),
    });
    done();
  });
}
