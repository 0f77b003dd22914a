import { GoogleKeys } from '../support/google-keys';
import { startTestServer, type TestServer } from '../support/test-server';
import { ACCOUNT_RULES, TEAM_RULES } from './routes/accounts';
import { CATALOG_RULES } from './routes/catalog';
import { CONVERSATION_RULES } from './routes/conversations';
import { DEVELOPER_RULES } from './routes/developer';
import { PAGE_RULES } from './routes/pages';
import { PLATFORM_RULES } from './routes/platforms';
import { SITE_RULES } from './routes/sites';
import { VISITOR_RULES } from './routes/visitors';
import type { Rules } from './rules';

export const TABLE: Record<string, Rules> = {
  accounts: ACCOUNT_RULES,
  team: TEAM_RULES,
  sites: SITE_RULES,
  conversations: CONVERSATION_RULES,
  visitors: VISITOR_RULES,
  catalog: CATALOG_RULES,
  developer: DEVELOPER_RULES,
  platforms: PLATFORM_RULES,
  pages: PAGE_RULES,
};

/** A route's further rules are told apart after a question mark. */
export const routeOf = (rule: string) => rule.replace(/\?.*/, '');

export async function startServerWithAllRoutes(): Promise<TestServer> {
  const google = await GoogleKeys.open();
  return startTestServer({
    // Every setting that adds routes belongs here.
    env: { SHOPIFY_CLIENT_ID: 'client-id', SHOPIFY_CLIENT_SECRET: 'client-secret', ...google.env },
    assets: { bubble: import.meta.dirname, website: import.meta.dirname },
  });
}
