import { createStackNavigator, type StackScreenProps } from '@react-navigation/stack';
import { Suspense, type ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Spinner } from '../components/Spinner';
import { useIsWide } from '../hooks/useIsWide';
import { ConversationPane } from '../screens/conversation/ConversationPane';
import {
  AgentScreen,
  BubbleScreen,
  DeveloperScreen,
  InviteScreen,
  NewSiteScreen,
  PlanScreen,
  SettingsScreen,
  SiteScreen,
  StatsScreen,
  TeamScreen,
} from '../screens/lazy';
import { closeConversation } from './actions';
import { DETACH_COVERED_SCREENS, hideIfCovered } from './covered-screens';
import { HomeTabs } from './HomeTabs';
import type { StackRoutes } from './routes';
import { SplitView } from './SplitView';

const Stack = createStackNavigator<StackRoutes>();

export function MainStack(): ReactElement {
  const isWide = useIsWide();
  return (
    <Stack.Navigator
      // The same routes at any width, so that addresses and history do not depend on it.
      layout={({ state, descriptors, children }) => (
        <>{isWide ? <SplitView routes={state.routes} descriptors={descriptors} /> : children}</>
      )}
      screenLayout={({ children }) => (
        <ErrorBoundary>
          <Suspense fallback={<Spinner />}>{children}</Suspense>
        </ErrorBoundary>
      )}
      screenOptions={({ navigation, route }) => ({
        headerShown: false,
        detachPreviousScreen: DETACH_COVERED_SCREENS ? undefined : false,
        // Without a bounded height on the web, a list draws all of its rows.
        cardStyle: [{ flex: 1 }, hideIfCovered(navigation.getState(), route.key)],
      })}
    >
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="Conversation" component={ConversationRoute} />
      <Stack.Screen name="NewSite">{() => <NewSiteScreen />}</Stack.Screen>
      <Stack.Screen name="Site">
        {({ route: { params } }) => <SiteScreen key={params.siteId} siteId={params.siteId} />}
      </Stack.Screen>
      <Stack.Screen name="Bubble">
        {({ route: { params } }) => <BubbleScreen key={params.siteId} {...params} />}
      </Stack.Screen>
      <Stack.Screen name="Agent">
        {({ route: { params } }) => <AgentScreen key={params.siteId} {...params} />}
      </Stack.Screen>
      <Stack.Screen name="Invite">
        {({ route: { params } }) => <InviteScreen key={params.token} {...params} />}
      </Stack.Screen>
      <Stack.Screen name="Team">{() => <TeamScreen />}</Stack.Screen>
      <Stack.Screen name="Stats">{() => <StatsScreen />}</Stack.Screen>
      <Stack.Screen name="Developer">{() => <DeveloperScreen />}</Stack.Screen>
      <Stack.Screen name="Plan">{() => <PlanScreen />}</Stack.Screen>
      <Stack.Screen name="Settings">{() => <SettingsScreen />}</Stack.Screen>
    </Stack.Navigator>
  );
}

function ConversationRoute({ route }: StackScreenProps<StackRoutes, 'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  const onBack = useIsWide() ? undefined : closeConversation;
  return <ConversationPane key={conversationId} conversationId={conversationId} onBack={onBack} />;
}
