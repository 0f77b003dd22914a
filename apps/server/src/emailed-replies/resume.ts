import { ApiError, isListed, type Visitor } from '@live-chat/protocol';
import { resumeSchema } from '@live-chat/protocol/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { RATE_LIMITS } from '../http/rate-limits';
import { signVisitorToken } from '../identity/callers';
import { admitBubble } from '../sites/admission';
import { DAY_MS } from '../time';

export const RESUME_DAYS = 7;

/** A site lists its apps' identifiers, such as com.shop.app, among its domains. */
const isAppId = (domain: string): boolean => /^(com|org|net|io)\./.test(domain);

/**
 * The visitor's last page if it is on a listed domain, or else the first domain's home page.
 * The visitor reports that page, so its query, which could ask the shop to redirect, is dropped.
 * A visitor in an app has no page.
 */
export function resumePage(pageUrl: string, domains: readonly string[]): string | undefined {
  const { protocol, origin, pathname } = new URL(pageUrl);
  if (!/^https?:$/.test(protocol)) return undefined;
  if (isListed(origin, domains)) return origin + pathname;
  const home = domains.find((domain) => !isAppId(domain));
  return home && `https://${home}/`;
}

/** Browsers send a fragment to no server, so the token stays out of the shop's logs. */
export async function resumeLink(
  { signer }: Context,
  page: string,
  { id: visitorId, email }: Pick<Visitor, 'id'> & { email: string },
): Promise<string> {
  const claims = { visitorId, addressHash: signer.hash(email) };
  const { token } = await signer.sign('resume', claims, RESUME_DAYS * DAY_MS);
  return `${page}#live-chat-resume=${token}`;
}

/** Correcting a mistyped address takes back the links that went to it. */
async function visitorBehind(
  { db, signer }: Context,
  siteId: string,
  token: string,
): Promise<string> {
  const claims = await signer.verify('resume', token);
  const visitor =
    claims &&
    (await db
      .selectFrom('visitors')
      .select('email')
      .where((eb) => eb.and({ id: claims.visitorId, siteId }))
      .executeTakeFirst());
  if (!claims || !visitor?.email || signer.hash(visitor.email) !== claims.addressHash) {
    throw new ApiError('not_found', 'This link is no longer valid');
  }
  return claims.visitorId;
}

export function resumeRoute(app: App, context: Context): void {
  app.post(
    '/visitor/resume',
    {
      config: { callers: 'anyone', rateLimit: RATE_LIMITS.emailedLink },
      schema: {
        summary: "Exchange the token in an emailed reply's link for that visitor's",
        body: resumeSchema,
        response: { 200: z.object({ visitorToken: z.string() }) },
      },
    },
    async ({ body: { publicKey, token }, headers: { origin } }) => {
      const { site } = await admitBubble(context, { publicKey, origin });
      const visitorId = await visitorBehind(context, site.id, token);
      return { visitorToken: await signVisitorToken(context, { visitorId, siteId: site.id }) };
    },
  );
}
