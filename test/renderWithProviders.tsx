import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { act, render, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../src/api/types';
import { ConfirmProvider } from '../src/context/ConfirmContext';
import { DeviceProviders } from '../src/context/DeviceProviders';
import { SessionProvider } from '../src/context/SessionContext';
import { NavigationProvider } from '../src/navigation/NavigationProvider';
import { AppLockGate } from '../src/screens/Settings/AppLock/AppLockGate';
import type { FakePlatform } from './createFakePlatform';
import { createFakeServer, type Routes } from './createFakeServer';
import { createAuthSession, createUser, launchSession } from './sessionFixtures';

interface RenderOptions {
  /** Overrides for the signed-in student, or null to render signed out. */
  user?: Partial<Schemas['CurrentUser']> | null;
  routes?: Routes;
  platform?: FakePlatform;
}

/** Provides a screen's navigation context without the stack's animations and their timers. */
function TestNavigator({ children }: PropsWithChildren) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  return (
    <NavigationContent>
      <View>{descriptors[state.routes[0]!.key]!.render()}</View>
    </NavigationContent>
  );
}

const Stack = createNavigatorFactory(TestNavigator)();

async function createTestApp({ user, routes, platform }: RenderOptions) {
  const server = createFakeServer(routes);
  const session = await launchSession({ platform });
  if (user !== null) await session.sessionManager.signIn(createAuthSession(createUser(user)));

  function Providers({ children }: PropsWithChildren) {
    return (
      <DeviceProviders services={session.platform}>
        <SessionProvider sessionManager={session.sessionManager}>
          <AppLockGate>
            <ConfirmProvider>
              <NavigationProvider>
                <Stack.Navigator>
                  <Stack.Screen name="Test">{() => children}</Stack.Screen>
                </Stack.Navigator>
              </NavigationProvider>
            </ConfirmProvider>
          </AppLockGate>
        </SessionProvider>
      </DeviceProviders>
    );
  }

  return { Providers, server, ...session };
}

/** The providers render their children once the stored preferences have been read. */
const waitForPreferences = () => act(async () => {});

/** Renders `element` as a screen, in Turkish, with real providers and a fake server and device. */
export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const { Providers, ...app } = await createTestApp(options);
  render(element, { wrapper: Providers });
  await waitForPreferences();
  return app;
}

/** Renders a screen that takes `route` and `navigation` props. `navigation` holds Jest mocks. */
export async function renderScreen<Props extends { route: { params?: unknown } }>(
  Screen: (props: Props) => ReactElement | null,
  params: Props['route']['params'],
  options: RenderOptions = {},
) {
  const navigation = {
    navigate: jest.fn(),
    push: jest.fn(),
    replace: jest.fn(),
    popTo: jest.fn(),
    goBack: jest.fn(),
    setParams: jest.fn(),
  };
  const props = { route: { params }, navigation } as unknown as Props;
  return { navigation, ...(await renderWithProviders(<Screen {...props} />, options)) };
}

export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: RenderOptions = {},
) {
  const { Providers, ...app } = await createTestApp(options);
  const { result, unmount } = renderHook(useHook, { wrapper: Providers });
  await waitForPreferences();
  return { result, unmount, ...app };
}
