import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { PlatformServices } from '../services/platformServices';
import { PlatformProvider } from './PlatformContext';
import { PreferencesProvider } from './PreferencesContext';
import { ThemeProvider } from './ThemeContext';
import { ToastProvider } from './ToastContext';

interface DeviceProvidersProps {
  services: PlatformServices;
  children: ReactNode;
}

/** The providers that stay mounted when the active account changes. */
export function DeviceProviders({ services, children }: DeviceProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformProvider services={services}>
            <PreferencesProvider>
              <ThemeProvider>
                <ToastProvider>{children}</ToastProvider>
              </ThemeProvider>
            </PreferencesProvider>
          </PlatformProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
