import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import {
  authenticate,
  type Caller,
  type CallerKind,
  type UserCaller,
  type VisitorCaller,
} from '../identity/callers';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A route that does not say stops the server from starting. */
    callers?: 'anyone' | readonly CallerKind[];
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Holds every route that is added from here on to its `callers`. */
export function guardRoutes(app: FastifyInstance, context: Context): void {
  app.decorateRequest('caller', null);

  app.addHook('onRoute', (route) => {
    const callers = route.config?.callers;
    if (!callers) throw new Error(`The route ${route.url} must say who may call it`);
    if (callers !== 'anyone')
      route.schema = { ...route.schema, security: callers.map((kind) => ({ [kind]: [] })) };
  });

  app.addHook('onRequest', async (request) => {
    const { callers = [] } = request.routeOptions.config;
    if (request.is404 || callers === 'anyone') return;
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = await authenticate(context, token, callers);
  });
}

export function callerOf({ caller }: FastifyRequest): Caller {
  if (!caller) throw new Error('This route is open to anyone, so it has no caller');
  return caller;
}

export function userOf({ caller }: FastifyRequest): UserCaller {
  if (caller?.kind !== 'user') throw new Error('This route is not for users alone');
  return caller;
}

export const USER_OR_KEY = ['user', 'key'] as const;

/** Whom a call acts for. An API key acts as its account's owner, in that account alone. */
export interface Actor {
  userId: string;
  accountId?: string;
}

export function actorOf(request: FastifyRequest): Actor {
  const { caller } = request;
  if (caller?.kind === 'key') return { userId: caller.userId, accountId: caller.accountId };
  return { userId: userOf(request).userId };
}

export function visitorOf({ caller }: FastifyRequest): VisitorCaller {
  if (caller?.kind !== 'visitor') throw new Error('This route is not for visitors alone');
  return caller;
}
