import formBody from '@fastify/formbody';
import {
  googleAttemptSchema,
  googleOutcomeSchema,
  googleProofSchema,
  googleStartSchema,
} from '@live-chat/protocol/schemas';
import { z } from 'zod';
import type { Feature } from '../feature';
import type { App } from '../http/app';
import { RATE_LIMITS } from '../http/rate-limits';
import { createIdTokenReader } from './id-tokens';
import { CALLBACK_PATH, finishGoogleSignIn, startGoogleSignIn } from './sign-in';

const config = { callers: 'anyone', rateLimit: RATE_LIMITS.signInAttempt } as const;

const RETURN_ADDRESSES = { website: '/app/sign-in', app: 'livechat://google' };

/** There is no token when the user has declined. */
const callbackSchema = z.object({
  state: googleStartSchema.shape.returnTo,
  id_token: googleProofSchema.shape.idToken.optional(),
});

export const googleRoutes: Feature = async (app, context) => {
  const [webClientId] = context.settings.googleClientIds;
  if (!webClientId) return;
  const readIdToken = createIdTokenReader(context);

  app.post(
    '/auth/google/start',
    {
      config,
      schema: {
        summary: 'Begin a Google sign-in: a page to open, and a ticket to keep',
        body: googleStartSchema,
        response: { 200: googleAttemptSchema },
      },
    },
    ({ body }) => startGoogleSignIn(context, webClientId, body),
  );

  app.post(
    '/auth/google',
    {
      config,
      schema: {
        summary: "Exchange Google's ID token and the ticket for a session, or a confirming email",
        body: googleProofSchema,
        response: { 200: googleOutcomeSchema },
      },
    },
    ({ body }) => finishGoogleSignIn(context, readIdToken, body),
  );

  await app.register(callbackRoute);
};

/** Google sends a web client to web addresses only, so the phone's token passes through here too. */
async function callbackRoute(app: App): Promise<void> {
  await app.register(formBody);
  app.post(
    CALLBACK_PATH,
    { config, schema: { hide: true, body: callbackSchema } },
    ({ body: { state, id_token: idToken = '' } }, reply) =>
      reply.redirect(`${RETURN_ADDRESSES[state]}#google=${idToken}`, 303),
  );
}
