import { hitSchema, idSchema, periodSchema, trafficSchema } from '@live-chat/protocol/schemas';
import { z } from 'zod';
import { requireSiteAccess } from '../access/site-access';
import type { Feature } from '../feature';
import { actorOf, USER_OR_KEY } from '../http/guard';
import { RATE_LIMITS } from '../http/rate-limits';
import { noContent } from '../http/responses';
import { admitBubble } from '../sites/admission';
import { HitCounter } from './hit-counter';
import { readTraffic } from './read-traffic';
import { TRACKING_SCRIPT } from './script';

const MAX_HIT_BYTES = 2048;

export const trackingRoutes: Feature = (app, context) => {
  const counter = new HitCounter(context);
  app.addHook('onClose', () => counter.save());

  app.get(
    '/track.js',
    { config: { callers: 'anyone' }, schema: { hide: true } },
    (_request, reply) =>
      reply
        .type('text/javascript; charset=utf-8')
        .header('cache-control', 'public, max-age=3600')
        .send(TRACKING_SCRIPT),
  );

  app.post(
    '/track',
    {
      bodyLimit: MAX_HIT_BYTES,
      config: { callers: 'anyone', rateLimit: RATE_LIMITS.tracking },
      schema: {
        summary: 'Count a page view or a named event, from a listed domain',
        body: hitSchema,
        response: noContent,
      },
    },
    async ({ body, headers }, reply) => {
      const { site } = await admitBubble(context, {
        publicKey: body.publicKey,
        origin: headers.origin,
      });
      counter.count(site.id, body);
      return reply.code(204).send();
    },
  );

  app.get(
    '/sites/:siteId/traffic',
    {
      config: { callers: USER_OR_KEY },
      schema: {
        summary: "A site's tracked page views and events, by day in UTC",
        params: z.object({ siteId: idSchema }),
        querystring: periodSchema,
        response: { 200: trafficSchema },
      },
    },
    async (request) => {
      const { siteId } = request.params;
      await requireSiteAccess(context.db, { ...actorOf(request), siteId }, context.now());
      return readTraffic(context, siteId, request.query.days);
    },
  );
};
