import {
  accountSchema,
  offerSchema,
  pageSchema,
  purchaseSchema,
} from '@live-chat/protocol/schemas';
import { readMe } from '../accounts/users';
import type { Feature } from '../feature';
import { userOf } from '../http/guard';
import { listOffers, purchase, restorePurchase } from './purchases';
import { announceSpentQuota } from './quota-notice';
import { planNoticeJob } from './set-plan';

const config = { callers: ['user'] } as const;
const response = { 200: accountSchema };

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
    () => ({ items: listOffers(context), nextCursor: null }),
  );

  app.post(
    '/billing/purchase',
    {
      config,
      schema: { summary: 'Make a test purchase, for no money', body: purchaseSchema, response },
    },
    async (request) => {
      const { userId } = userOf(request);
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
      const { userId } = userOf(request);
      await restorePurchase(context, userId);
      return (await readMe(db, userId, now())).account;
    },
  );
};
