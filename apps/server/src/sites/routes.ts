import { bubbleConfigSchema, bubbleTheme } from '@live-chat/protocol/bubble-theme';
import {
  idSchema,
  newSiteSchema,
  newVisitorSchema,
  onePage,
  pageSchema,
  signedLinkSchema,
  siteChangesSchema,
  siteSchema,
} from '@live-chat/protocol/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { actorOf, USER_OR_KEY } from '../http/guard';
import { RATE_LIMITS } from '../http/rate-limits';
import { noContent } from '../http/responses';
import { admitBubble } from './admission';
import { deleteSite, siteErasureJob } from './delete-site';
import {
  changeSite,
  createSite,
  listSites,
  markInstalled,
  readSite,
  requireSiteOwner,
} from './sites';
import { createTrialLink, trialPageRoute } from './trial';

const config = { callers: USER_OR_KEY };
const params = z.object({ siteId: idSchema });
const response = { 200: siteSchema };

export function siteRoutes(app: App, context: Context): void {
  // A deletion may be waiting from before this start.
  siteErasureJob(context);

  app.get(
    '/sites',
    {
      config,
      schema: {
        summary: 'Every site that the caller may see',
        response: { 200: pageSchema(siteSchema) },
      },
    },
    async (request) => onePage(await listSites(context, actorOf(request))),
  );

  app.post(
    '/sites',
    { config, schema: { summary: 'Create a site', body: newSiteSchema, response } },
    (request) => createSite(context, actorOf(request).userId, request.body),
  );

  app.get(
    '/sites/:siteId',
    { config, schema: { summary: 'One site', params, response } },
    (request) => readSite(context, { ...actorOf(request), ...request.params }),
  );

  app.patch(
    '/sites/:siteId',
    {
      config,
      schema: { summary: 'Change a site, as its owner', params, body: siteChangesSchema, response },
    },
    (request) => changeSite(context, { ...actorOf(request), ...request.params }, request.body),
  );

  app.delete(
    '/sites/:siteId',
    {
      config,
      schema: {
        summary: 'Delete a site with all its data and files, as its owner',
        params,
        response: noContent,
      },
    },
    async (request, reply) => {
      const { siteId } = request.params;
      await requireSiteOwner(context.db, { ...actorOf(request), siteId }, context.now());
      await deleteSite(context, siteId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/sites/:siteId/trial-link',
    {
      config,
      schema: {
        summary: "A link to a sample shop with the site's bubble",
        params,
        response: { 200: signedLinkSchema },
      },
    },
    (request) => createTrialLink(context, { ...actorOf(request), ...request.params }),
  );

  trialPageRoute(app, context);
  bubbleConfigRoute(app, context);
}

function bubbleConfigRoute(app: App, context: Context): void {
  const { publicKey, trialToken } = newVisitorSchema.shape;
  app.get(
    '/bubble/config',
    {
      config: { callers: 'anyone', rateLimit: RATE_LIMITS.bubbleConfig },
      schema: {
        summary: 'How the bubble looks, for a page on a listed domain',
        querystring: z.object({ site: publicKey, trial: trialToken }),
        response: { 200: bubbleConfigSchema },
      },
    },
    async ({ query, headers }) => {
      const visit = { publicKey: query.site, origin: headers.origin, trialToken: query.trial };
      const { site, isTrial } = await admitBubble(context, visit);
      if (!isTrial && site.installedAt === null) await markInstalled(context, site.id);
      return {
        siteName: site.name,
        welcomeMessage: site.welcomeMessage,
        theme: bubbleTheme(site.bubbleStyle, site.color),
      };
    },
  );
}
