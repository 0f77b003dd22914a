import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Suspense, useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/query-client';
import { isActive } from './api/session';
import { ErrorBoundary } from './components/ErrorBoundary';
import { GestureRoot } from './components/GestureRoot';
import { KeyboardProvider } from './components/keyboard';
import { Spinner } from './components/Spinner';
import { watchForCrashes } from './crash-reports';
import { useSession } from './hooks/useSession';
import { MeContext } from './hooks/useSignedInUser';
import { useStartup } from './hooks/useStartup';
import { TeamClientContext } from './hooks/useTeamClient';
import { useLocale } from './i18n';
import { SignedInApp } from './navigation/SignedInApp';
import { loadFormScreens, SignInScreen } from './screens/lazy';
import { LinkScreen } from './screens/sign-in/LinkScreen';
import { useLinkStep } from './stores/link-sign-in';
import { useRunningClient } from './stores/running-client';
import { useTheme } from './theme';
import { useLexend } from './theme/useLexend';

export function App(): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();
  const hasFonts = useLexend();
  const isReady = useStartup() && hasFonts;

  useEffect(() => void setBackgroundColorAsync(colors.canvas), [colors]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);

  useEffect(() => {
    if (!isReady) return;
    hideSplash();
    // Ahead of need, so that they open offline. If this fails, opening one tries again.
    loadFormScreens().catch(() => undefined);
  }, [isReady]);

  useEffect(() => (isReady ? watchForCrashes() : undefined), [isReady]);

  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.canvas }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary>
              <Suspense fallback={<Spinner />}>{isReady && <CurrentScreen />}</Suspense>
            </ErrorBoundary>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
      <StatusBar style="auto" />
    </GestureRoot>
  );
}

function CurrentScreen(): ReactElement | null {
  const session = useSession();
  const { step } = useLinkStep();
  const { client } = useRunningClient();

  if (step) return <LinkScreen step={step} />;
  if (!isActive(session)) return <SignInScreen />;
  if (!client) return null;
  return (
    <MeContext value={session.me}>
      <TeamClientContext value={client}>
        <SignedInApp />
      </TeamClientContext>
    </MeContext>
  );
}
