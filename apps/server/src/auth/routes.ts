import type { SignInOptions } from '@live-chat/protocol';
import {
  emailStartSchema,
  emailVerifySchema,
  refreshSchema,
  signInOptionsSchema,
  tokenPairSchema,
} from '@live-chat/protocol/schemas';
import type { Context } from '../context';
import type { App } from '../http/app';
import { RATE_LIMITS } from '../http/rate-limits';
import { noContent } from '../http/responses';
import { startEmailSignIn, verifyEmailSignIn } from './email-sign-in';
import { linkPageRoute } from './link-page';
import { refreshSession, signOut } from './sessions';

export function authRoutes(app: App, context: Context): void {
  emailRoutes(app, context);
  linkPageRoute(app, context);
  sessionRoutes(app, context);
}

function emailRoutes(app: App, context: Context): void {
  app.get(
    '/auth/options',
    {
      config: { callers: 'anyone' },
      schema: {
        summary: 'How this server signs people in',
        response: { 200: signInOptionsSchema },
      },
    },
    (): SignInOptions => ({
      mailDelivery: context.settings.smtpUrl ? 'smtp' : 'terminal',
      googleClientId: context.settings.googleClientIds[0],
      sentryDsn: context.settings.sentryDsn,
    }),
  );

  app.post(
    '/auth/email/start',
    {
      config: { callers: 'anyone', rateLimit: RATE_LIMITS.signInMail },
      schema: {
        summary: 'Email a sign-in link and code',
        body: emailStartSchema,
        response: noContent,
      },
    },
    async ({ body }, reply) => {
      await startEmailSignIn(context, body.email, body.locale ?? 'en');
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/email/verify',
    {
      config: { callers: 'anyone', rateLimit: RATE_LIMITS.signInAttempt },
      schema: {
        summary: "Exchange the link's token, or the address and code, for a session",
        body: emailVerifySchema,
        response: { 200: tokenPairSchema },
      },
    },
    ({ body }) => verifyEmailSignIn(context, body),
  );
}

function sessionRoutes(app: App, context: Context): void {
  const config = { callers: 'anyone', rateLimit: RATE_LIMITS.session } as const;

  app.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Exchange a refresh token for a new pair',
        body: refreshSchema,
        response: { 200: tokenPairSchema },
      },
    },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    { config, schema: { summary: 'End a session', body: refreshSchema, response: noContent } },
    async ({ body }, reply) => {
      await signOut(context, body.refreshToken);
      return reply.code(204).send();
    },
  );
}
