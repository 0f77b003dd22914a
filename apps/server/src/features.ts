import { apiKeyRoutes } from './api-keys/routes';
import { billingRoutes } from './billing/routes';
import { startCatalog } from './catalog/start';
import { startChannels } from './channels/start';
import { startEmailedReplies } from './emailed-replies/start';
import type { Feature } from './feature';
import { googleRoutes } from './google/routes';
import { mcpRoutes } from './mcp/routes';
import { prestashopRoutes } from './prestashop/routes';
import { shopConnectionRoutes } from './shop-connections/routes';
import { shopifyRoutes } from './shopify/routes';
import { statsRoutes } from './stats/routes';
import { teamRoutes } from './team/routes';
import { trackingRoutes } from './tracking/routes';
import { startTranslation } from './translation/start';

/** All that is built on the chat. */
export const FEATURES: readonly Feature[] = [
  googleRoutes,
  teamRoutes,
  billingRoutes,
  statsRoutes,
  trackingRoutes,
  startCatalog,
  startTranslation,
  startEmailedReplies,
  apiKeyRoutes,
  mcpRoutes,
  startChannels,
  shopConnectionRoutes,
  shopifyRoutes,
  prestashopRoutes,
];
