import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { ApiError } from '@live-chat/protocol';
import Fastify, {
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { loggerOptions, type Log, type LogStream } from '../log';
import type { Settings } from '../settings';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';
import { sendError } from './errors';
import { guardRoutes } from './guard';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  Log,
  ZodTypeProvider
>;

/** Room for a 10 MB upload on a slow mobile link. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;
const DRAIN_MS = 5 * SECOND_MS;
const IDLE_CHECK_MS = 50;

export function createApp(settings: Settings, logStream?: LogStream): App {
  const app = Fastify({
    logger: loggerOptions(settings, logStream),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is nothing at this address');
  });
  return app;
}

/** What applies to every route, and so comes before the first. */
export async function installPlugins(app: App, context: Context): Promise<void> {
  await app.register(helmet, {
    // A page that needs more sets its own policy.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // Shops load the bubble and its pictures from their own origins.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // TLS ends at the operator's proxy, which knows the hosts that it covers.
    strictTransportSecurity: false,
  });
  // Any origin may call, since credentials are bearer tokens and no browser adds those by itself.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PATCH', 'DELETE'],
    maxAge: DAY_MS / SECOND_MS,
    strictPreflight: false,
  });
  if (context.settings.rateLimits) {
    await app.register(rateLimit, {
      global: false,
      errorResponseBuilder: (_request, { ttl }) =>
        new ApiError('rate_limited', 'Too many attempts. Wait a little and try again.', ttl),
    });
  }
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Live chat API', version: '1' },
      components: { securitySchemes: { user: bearer, key: bearer, visitor: bearer } },
    },
    transform: jsonSchemaTransform,
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  guardRoutes(app, context);
}

/** Lets calls in progress finish, for a while. Browsers would keep their connections for minutes. */
export async function closeApp(app: App): Promise<void> {
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  try {
    await app.close();
  } finally {
    clearInterval(closeIdle);
    clearTimeout(deadline);
  }
}
