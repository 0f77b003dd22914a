import { inviteTokenSchema } from '@live-chat/protocol/schemas';
import { SIGN_IN_STRINGS } from '../auth/strings';
import type { Context } from '../context';
import { html } from '../html/html';
import { browserLocale, sendNotice } from '../html/page';
import type { App } from '../http/app';
import { RATE_LIMITS } from '../http/rate-limits';
import { findOpenInvite } from './invites';
import { INVITE_STRINGS } from './strings';

/** Chat apps fetch the links that are pasted into them, so this page spends and names nothing. */
export function invitePageRoute(app: App, context: Context): void {
  app.get(
    '/invite/:token',
    {
      config: { callers: 'anyone', rateLimit: RATE_LIMITS.invite },
      schema: { hide: true, params: inviteTokenSchema },
    },
    async (request, reply) => {
      const { token } = request.params;
      const server = context.publicUrl();
      const locale = browserLocale(request);
      const t = INVITE_STRINGS[locale];

      if (!(await findOpenInvite(context, context.db, token))) {
        const body = html`<p>${t.askAgain}</p>`;
        return sendNotice(reply.code(410), server, { locale, title: t.invalid, body });
      }

      const { continueInBrowser, openApp } = SIGN_IN_STRINGS[locale];
      const appLink = `livechat://invite?token=${token}&server=${encodeURIComponent(server)}`;
      const body = html`<p>${t.chooseWhere}</p>
        <a class="button primary" href="/app/invite/${token}">${continueInBrowser}</a>
        <a class="button" href="${appLink}">${openApp}</a>`;
      return sendNotice(reply, server, { locale, title: t.title, body });
    },
  );
}
