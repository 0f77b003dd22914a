import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useDeviceLocaleReport } from '../hooks/usePreferences';
import { useVisitorAlerts } from '../notifications/useVisitorAlerts';
import { useTheme } from '../theme';
import { runWaitingNavigation } from './actions';
import { linking } from './linking';
import { MainStack } from './MainStack';
import { navigationRef } from './routes';
import { SidebarFrame } from './SidebarFrame';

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
      <SidebarFrame>
        <MainStack />
      </SidebarFrame>
    </NavigationContainer>
  );
}

/** A component of its own, so that what it watches does not redraw the navigators. */
function BackgroundWork(): null {
  useDeviceLocaleReport();
  useVisitorAlerts();
  return null;
}
