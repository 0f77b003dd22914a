import { StackActions, type NavigationAction } from '@react-navigation/native';
import { navigationRef, type AccountPage, type TabRoutes } from './routes';

/** A notification can be tapped before the navigator is ready. */
let waiting: NavigationAction[] = [];

export function runWaitingNavigation(): void {
  if (!navigationRef.isReady()) return;
  for (const action of waiting.splice(0)) navigationRef.dispatch(action);
}

function dispatchAll(...actions: NavigationAction[]): void {
  waiting = actions;
  runWaitingNavigation();
}

/** Shows a tab, with at most one screen over it, so that Back always leads to its list. */
function show(tab: keyof TabRoutes, ...detail: NavigationAction[]): void {
  const isOnTab = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === tab;
  const toTab = isOnTab ? [] : [StackActions.popTo('Home', { screen: tab })];
  dispatchAll(...toTab, ...detail);
}

/** A parameter of the route on top. */
export function openRouteParam(name: 'conversationId' | 'siteId'): string | null {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const params: Partial<Record<string, string>> | undefined = route?.params;
  return params?.[name] ?? null;
}

export function openConversation(conversationId: string): void {
  if (openRouteParam('conversationId') === conversationId) return;
  show('Inbox', StackActions.push('Conversation', { conversationId }));
}

export function closeConversation(): void {
  show('Inbox');
}

export function openSites(): void {
  show('Sites');
}

export function openNewSite(): void {
  show('Sites', StackActions.push('NewSite'));
}

/** A site's page, which begins with its snippet. */
export function openInstall(siteId: string): void {
  if (openRouteParam('siteId') === siteId && navigationRef.getCurrentRoute()?.name === 'Site')
    return;
  show('Sites', StackActions.push('Site', { siteId }));
}

export function openBubbleSettings(siteId: string): void {
  show('Sites', StackActions.push('Bubble', { siteId }));
}

export function openAgent(siteId: string): void {
  show('Sites', StackActions.push('Agent', { siteId }));
}

export function openInvite(token: string): void {
  show('Inbox', StackActions.push('Invite', { token }));
}

export function openAccountPage(page: AccountPage): void {
  dispatchAll(StackActions.popTo('Home'), StackActions.push(page));
}

export function closeAccountPage(): void {
  dispatchAll(StackActions.popTo('Home'));
}
