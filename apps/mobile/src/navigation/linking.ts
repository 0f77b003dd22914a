import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { WEBSITE_PATH } from '../config/website-path';
import type { StackRoutes } from './routes';

const SITE_ROUTES = ['NewSite', 'Site', 'Bubble', 'Agent'];

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['livechat://'],
  config: {
    path: Platform.OS === 'web' ? WEBSITE_PATH : undefined,
    initialRouteName: 'Home',
    screens: {
      Home: { screens: { Inbox: 'inbox', Sites: 'sites' } },
      Conversation: 'inbox/:conversationId',
      NewSite: 'sites/new',
      Site: 'sites/:siteId',
      Bubble: 'sites/:siteId/bubble',
      Agent: 'sites/:siteId/agent',
      Invite: 'invite/:token',
      Team: 'team',
      Stats: 'stats',
      Developer: 'developer',
      Plan: 'plan',
      Settings: 'settings',
    },
  },

  /** Puts the Sites tab, and not the first tab, under a site's page. */
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const [home, detail] = state?.routes ?? [];
    if (!home || !detail || !SITE_ROUTES.includes(detail.name)) return state;
    const routes = [{ name: 'Home', state: { routes: [{ name: 'Sites' }] } }, detail];
    return { index: 1, routes };
  },
};
