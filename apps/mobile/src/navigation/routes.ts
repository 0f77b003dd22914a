import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = { Inbox: undefined; Sites: undefined };

/** The pages that the sidebar leads to. */
export type AccountPage = 'Team' | 'Stats' | 'Developer' | 'Plan' | 'Settings';

/** `Home` is always at the bottom. A wide window shows it beside the route on top. */
export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Conversation: { conversationId: string };
  NewSite: undefined;
  Site: { siteId: string };
  Bubble: { siteId: string };
  Agent: { siteId: string };
  Invite: { token: string };
} & Record<AccountPage, undefined>;

export const navigationRef = createNavigationContainerRef<StackRoutes>();
