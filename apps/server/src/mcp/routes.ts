import { ApiError } from '@live-chat/protocol';
import type { FastifyRequest } from 'fastify';
import type { Feature } from '../feature';
import { actorOf } from '../http/guard';
import { RATE_LIMITS } from '../http/rate-limits';

/** The request as the library takes it. Fastify has already read the body. */
function webRequest({ method, headers }: FastifyRequest, url: string): Request {
  const entries = Object.entries(headers).map(([name, value]): [string, string] => [
    name,
    String(value),
  ]);
  return new Request(url, { method, headers: entries });
}

export const mcpRoutes: Feature = (app, context) => {
  app.route({
    method: ['POST', 'GET', 'DELETE'],
    url: '/mcp',
    config: { callers: ['key'], rateLimit: RATE_LIMITS.mcp },
    schema: { hide: true },
    async handler(request) {
      const publicUrl = context.publicUrl();
      const { origin = publicUrl } = request.headers;
      if (origin !== publicUrl)
        throw new ApiError('forbidden', "Other sites' pages may not call the MCP server");
      const { handlerFor } = await import('./handler');
      return handlerFor(context, actorOf(request)).fetch(webRequest(request, `${publicUrl}/mcp`), {
        parsedBody: request.body,
      });
    },
  });
};
