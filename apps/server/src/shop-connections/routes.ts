import formBody from '@fastify/formbody';
import { ApiError, ERROR_STATUS } from '@live-chat/protocol';
import type { FastifyReply } from 'fastify';
import { linkTokenSchema } from '../auth/link-page';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { html } from '../html/html';
import { browserLocale, sendNotice } from '../html/page';
import type { App } from '../http/app';
import { RATE_LIMITS } from '../http/rate-limits';
import { confirmRequest, findRequest } from './confirmation';
import { domainsOfShop } from './connections';
import { FORM_STYLE } from './form-style';
import { CONNECTION_STRINGS } from './strings';

const config = { callers: 'anyone', rateLimit: RATE_LIMITS.signInAttempt } as const;

const isPlanFull = (error: unknown): boolean =>
  error instanceof ApiError && ['plan_limit', 'site_read_only'].includes(error.code);

async function sendConfirmPage(
  context: Context,
  reply: FastifyReply,
  { token, hasNoRoom = false }: { token: string; hasNoRoom?: boolean },
): Promise<FastifyReply> {
  const locale = browserLocale(reply.request);
  const t = CONNECTION_STRINGS[locale];
  const request = await findRequest(context, token);
  if (!request) {
    const body = html`<p>${t.askAgain}</p>`;
    reply.code(ERROR_STATUS.not_found);
    return sendNotice(reply, context.publicUrl(), { locale, title: t.expired, body });
  }
  const title = t.title(domainsOfShop(request)[0] ?? '');
  const body = html`${FORM_STYLE}
    ${hasNoRoom ? html`<p role="alert">${t.noRoom}</p>` : html`<p>${t.onlyIfYours}</p>`}
    <form method="post" action="/connect">
      <button class="button primary" name="token" value="${token}">${t.connect}</button>
    </form>
    <a class="button" href="/auth/link?token=${token}">${t.signInOnly}</a>`;
  return sendNotice(reply, context.publicUrl(), { locale, title, body });
}

/** The page behind the emailed link. Mail scanners fetch links, so only its button acts. */
export const shopConnectionRoutes: Feature = async (parent, context) => {
  await parent.register(async (app: App) => {
    await app.register(formBody);

    app.get(
      '/connect',
      { config, schema: { hide: true, querystring: linkTokenSchema } },
      ({ query }, reply) => sendConfirmPage(context, reply, query),
    );

    app.post(
      '/connect',
      { config, schema: { hide: true, body: linkTokenSchema } },
      async ({ body: { token } }, reply) => {
        try {
          await confirmRequest(context, token);
        } catch (error) {
          if (!isPlanFull(error)) throw error;
          reply.code(ERROR_STATUS.plan_limit);
          return sendConfirmPage(context, reply, { token, hasNoRoom: true });
        }
        return reply.redirect(`/app/sign-in#token=${token}`, 303);
      },
    );
  });
};
