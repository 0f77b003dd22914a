import { ApiError } from '@live-chat/protocol';
import {
  accountSchema,
  offerSchema,
  onePage,
  pageSchema,
  purchaseSchema,
} from '@live-chat/protocol/schemas';
import type { FastifyRequest } from 'fastify';
import { readMe } from '../accounts/users';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { userOf } from '../http/guard';
import { isLocalAddress, isLocalCall } from './local-address';
import { listOffers, purchase, restorePurchase } from './purchases';
import { announceSpentQuota } from './quota-notice';
import { planNoticeJob } from './set-plan';

const config = { callers: ['user'] } as const;
const response = { 200: accountSchema };

/**
 * They take no money, so the public gets none unless the operator says so. The call is checked
 * too, because a server that the public can reach may have been given no `PUBLIC_URL`.
 */
function allowsTestPurchases({ settings, publicUrl }: Context, request: FastifyRequest): boolean {
  return settings.testPurchases ?? (isLocalAddress(publicUrl()) && isLocalCall(request));
}

/** Returns the caller's user id. */
function requireBuyer(context: Context, request: FastifyRequest): string {
  if (!allowsTestPurchases(context, request))
    throw new ApiError('forbidden', 'Test purchases are switched off on this server');
  return userOf(request).userId;
}

export const billingRoutes: Feature = (app, context, writer) => {
  const { db, now } = context;
  // Notices may be waiting from before this start, or come from the command line.
  planNoticeJob(context);
  announceSpentQuota(context, writer);

  app.get(
    '/billing/offers',
    {
      config,
      schema: {
        summary: 'The plans on sale, which is none where test purchases are off',
        response: { 200: pageSchema(offerSchema) },
      },
    },
    (request) => onePage(allowsTestPurchases(context, request) ? listOffers() : []),
  );

  app.post(
    '/billing/purchase',
    {
      config,
      schema: { summary: 'Make a test purchase, for no money', body: purchaseSchema, response },
    },
    async (request) => {
      const userId = requireBuyer(context, request);
      await purchase(context, userId, request.body);
      return (await readMe(db, userId, now())).account;
    },
  );

  app.post(
    '/billing/restore',
    {
      config,
      schema: { summary: 'Grant the latest test purchase again, if it still runs', response },
    },
    async (request) => {
      const userId = requireBuyer(context, request);
      await restorePurchase(context, userId);
      return (await readMe(db, userId, now())).account;
    },
  );
};
