import { z } from 'zod';
import type { Context } from '../context';
import { html } from '../html/html';
import { browserLocale, sendNotice } from '../html/page';
import type { App } from '../http/app';
import { SIGN_IN_STRINGS } from './strings';

export const linkTokenSchema = z.object({ token: z.string().regex(/^[\w-]{1,200}$/) });

/** Mail scanners fetch links, so this page only hands the token on and spends nothing. */
export function linkPageRoute(app: App, { publicUrl }: Context): void {
  app.get(
    '/auth/link',
    {
      config: { callers: 'anyone' },
      schema: { hide: true, querystring: linkTokenSchema },
    },
    (request, reply) => {
      const { token } = request.query;
      const locale = browserLocale(request);
      const t = SIGN_IN_STRINGS[locale];
      const appLink = `livechat://sign-in?token=${token}&server=${encodeURIComponent(publicUrl())}`;
      const body = html`<p>${t.chooseWhere}</p>
        <a class="button primary" href="/app/sign-in#token=${token}">${t.continueInBrowser}</a>
        <a class="button" href="${appLink}">${t.openApp}</a>`;
      return sendNotice(reply, publicUrl(), { locale, title: t.title, body });
    },
  );
}
