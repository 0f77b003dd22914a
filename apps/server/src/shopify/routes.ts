import type { Feature } from '../feature';
import type { App } from '../http/app';
import { adminRoutes } from './admin-routes';
import { shopTaskQueue } from './jobs';
import { webhookRoute } from './webhooks';

export const shopifyRoutes: Feature = async (parent, context) => {
  const { shopifyClientId, shopifyClientSecret } = context.settings;
  if (!shopifyClientId || !shopifyClientSecret) return;
  // Tasks may be waiting from before this start.
  shopTaskQueue(context);
  await parent.register((app: App) => adminRoutes(app, context));
  await parent.register((app: App, _options, done) => {
    webhookRoute(app, context);
    done();
  });
};
