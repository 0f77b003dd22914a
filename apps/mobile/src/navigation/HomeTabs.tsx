import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { SitesScreen } from '../screens/sites/SitesScreen';
import { hideIfCovered } from './covered-screens';
import { PillTabs } from './PillTabs';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={({ state }) => <PillTabs current={state.routeNames[state.index]} />}
      screenOptions={({ navigation, route }) => ({
        headerShown: false,
        sceneStyle: hideIfCovered(navigation.getState(), route.key),
      })}
    >
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Sites" component={SitesScreen} />
    </Tabs.Navigator>
  );
}
