import {
  createDrawerNavigator,
  useDrawerStatus,
  type DrawerScreenProps,
} from '@react-navigation/drawer';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { useDeviceLocaleReport } from '../hooks/usePreferences';
import { SidebarContext, type SidebarControl } from '../hooks/useSidebar';
import { useVisitorAlerts } from '../notifications/useVisitorAlerts';
import { useTheme } from '../theme';
import { runWaitingNavigation } from './actions';
import { linking } from './linking';
import { MainStack } from './MainStack';
import { navigationRef, type DrawerRoutes } from './routes';
import { Sidebar } from './Sidebar';

const Drawer = createDrawerNavigator<DrawerRoutes>();

export function SignedInApp(): ReactElement {
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { canvas, border } = colors;
    return { ...base, colors: { ...base.colors, background: canvas, card: canvas, border } };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={runWaitingNavigation}
    >
      <BackgroundWork />
      <SidebarNavigator />
    </NavigationContainer>
  );
}

/** A component of its own, so that what it watches does not redraw the navigators. */
function BackgroundWork(): null {
  useDeviceLocaleReport();
  useVisitorAlerts();
  return null;
}

/** The sidebar slides over a narrow window, and docks in a wide one. */
function SidebarNavigator(): ReactElement {
  const { colors, size } = useTheme();
  const isWide = useIsWide();
  const hasRoom = useWindowDimensions().width >= size.wide + size.sidebar;
  const [choice, setChoice] = useState<boolean | null>(null);
  const isOpen = choice ?? hasRoom;
  const dock = useMemo(() => ({ isOpen, toggle: () => setChoice(!isOpen) }), [isOpen]);

  const isDocked = isWide && isOpen;
  // The drawer asks for its content at every navigation.
  const sidebar = useMemo(() => <Sidebar isDocked={isDocked} />, [isDocked]);

  return (
    <Drawer.Navigator
      drawerContent={() => sidebar}
      screenOptions={{
        headerShown: false,
        // A swipe from the edge means Back.
        swipeEnabled: false,
        drawerType: isWide ? 'permanent' : 'front',
        drawerStyle: { width: size.sidebar, display: isWide && !isOpen ? 'none' : 'flex' },
        overlayStyle: { backgroundColor: colors.scrim },
      }}
    >
      <Drawer.Screen name="Main">
        {({ navigation }: DrawerScreenProps<DrawerRoutes>) => (
          <Main navigation={navigation} dock={isWide ? dock : null} />
        )}
      </Drawer.Screen>
    </Drawer.Navigator>
  );
}

interface MainProps extends Pick<DrawerScreenProps<DrawerRoutes>, 'navigation'> {
  dock: SidebarControl | null;
}

function Main({ navigation, dock }: MainProps): ReactElement {
  const isOpen = useDrawerStatus() === 'open';
  const overlay = useMemo(
    () => ({ isOpen, toggle: () => navigation.toggleDrawer() }),
    [isOpen, navigation],
  );
  return (
    <SidebarContext value={dock ?? overlay}>
      <MainStack />
    </SidebarContext>
  );
}
