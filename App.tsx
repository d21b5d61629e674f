import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ConfirmProvider } from './src/context/ConfirmContext';
import { DeviceProviders } from './src/context/DeviceProviders';
import { SessionProvider } from './src/context/SessionContext';
import { useRestoredSession } from './src/hooks/useRestoredSession';
import { NavigationProvider } from './src/navigation/NavigationProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { SignedInOverlays } from './src/navigation/SignedInOverlays';
import { AppLockGate } from './src/screens/Settings/AppLock/AppLockGate';
import type { PlatformServices } from './src/services/platformServices';
import { fontAssets } from './src/theme/fonts';

void SplashScreen.preventAutoHideAsync();

/** Hides the native splash screen when it unmounts, for the first screen or the recovery screen. */
function Splash() {
  useEffect(() => () => SplashScreen.hide(), []);
  return null;
}

function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const sessionManager = useRestoredSession();
  if (!sessionManager || (!areFontsLoaded && !fontError)) return <Splash />;

  return (
    <SessionProvider sessionManager={sessionManager}>
      <AppLockGate>
        <ConfirmProvider>
          <NavigationProvider>
            <RootNavigator />
            <SignedInOverlays />
          </NavigationProvider>
        </ConfirmProvider>
      </AppLockGate>
    </SessionProvider>
  );
}

export function App({ services }: { services: PlatformServices }): ReactElement {
  return (
    <DeviceProviders services={services}>
      <ErrorBoundary>
        <AppContent />
      </ErrorBoundary>
    </DeviceProviders>
  );
}
