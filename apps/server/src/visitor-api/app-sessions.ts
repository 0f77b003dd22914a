import { ApiError } from '@live-chat/protocol';
import { newVisitorSchema } from '@live-chat/protocol/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { RATE_LIMITS } from '../http/rate-limits';
import { createVisitor } from '../visitors/visitors';

const newAppVisitorSchema = newVisitorSchema.pick({ publicKey: true, language: true }).extend({
  appId: z
    .string()
    .max(253)
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'Give an identifier such as com.example.shop')
    .describe("The application id or bundle identifier, listed among the site's domains"),
});

export function appSessionRoute(app: App, context: Context): void {
  app.post(
    '/visitor/app-sessions',
    {
      config: { callers: 'anyone', rateLimit: RATE_LIMITS.visitorSession },
      schema: {
        summary: 'Become a visitor, from a listed app',
        body: newAppVisitorSchema,
        response: { 200: z.object({ visitorToken: z.string() }) },
      },
    },
    async ({ body: { appId, ...visitor }, headers, ip }) => {
      // Otherwise a page on any domain could get in by naming a listed one.
      if (headers.origin !== undefined)
        throw new ApiError('origin_not_listed', 'A web page must use POST /visitor/sessions');
      const pageUrl = `app://${appId}`;
      return { visitorToken: await createVisitor(context, { ...visitor, pageUrl }, pageUrl, ip) };
    },
  );
}
