import type { SignedLink } from '@live-chat/protocol';
import { z } from 'zod';
import { requireSiteAccess, requireWritable } from '../access/site-access';
import type { Context } from '../context';
import type { SiteRow } from '../db/tables/sites';
import { html } from '../html/html';
import { browserLocale, sendNotice, sendPage } from '../html/page';
import type { App } from '../http/app';
import type { Actor } from '../http/guard';
import { MINUTE_MS } from '../time';
import { sampleShop } from './sample-shop';
import { SAMPLE_SHOP_STRINGS } from './strings';

const TRIAL_LIFETIME_MS = 30 * MINUTE_MS;
const GONE = 410;

export async function createTrialLink(
  { db, signer, now, publicUrl }: Context,
  { siteId, ...actor }: Actor & { siteId: string },
): Promise<SignedLink> {
  requireWritable(await requireSiteAccess(db, { ...actor, siteId }, now()));
  const { token, expiresAt } = await signer.sign('trial', { siteId }, TRIAL_LIFETIME_MS);
  return { url: `${publicUrl()}/sample-shop?trial=${token}`, expiresAt };
}

async function siteOnTrial({ db, signer }: Context, token: string): Promise<SiteRow | undefined> {
  const claims = await signer.verify('trial', token);
  if (!claims) return undefined;
  return db.selectFrom('sites').selectAll().where('id', '=', claims.siteId).executeTakeFirst();
}

export function trialPageRoute(app: App, context: Context): void {
  app.get(
    '/sample-shop',
    {
      config: { callers: 'anyone' },
      schema: { hide: true, querystring: z.object({ trial: z.string() }) },
    },
    async (request, reply) => {
      const { trial } = request.query;
      const publicUrl = context.publicUrl();
      const locale = browserLocale(request);
      const t = SAMPLE_SHOP_STRINGS[locale];
      const site = await siteOnTrial(context, trial);
      if (!site) {
        const body = html`<p>${t.getNewLink}</p>`;
        return sendNotice(reply.code(GONE), publicUrl, { locale, title: t.expired, body });
      }
      const body = html`${sampleShop(site.name, locale)}
        <script
          async
          src="${publicUrl}/bubble.js"
          data-site="${site.publicKey}"
          data-trial="${trial}"
        ></script>`;
      return sendPage(reply, publicUrl, { locale, title: site.name, body });
    },
  );
}
