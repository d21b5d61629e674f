import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';

import type { Role } from '../api/types';
import { useSession } from '../context/SessionContext';
import { featureScreens } from './features';
import { authScreens } from './features/auth';
import { RoleTabs } from './RoleTabs';
import type { FeatureScreens, ScreenConfig } from './screenConfig';

const Stack = createStackNavigator();

const screenOptions: StackNavigationOptions = {
  headerShown: false,
  // Bounds each card to the window, so that a screen scrolls its own content.
  cardStyle: { flex: 1 },
};

function listRoleScreens(role: Role): [string, ScreenConfig][] {
  const screens: FeatureScreens<Record<string, unknown>> = featureScreens;
  const roleScreens = Object.entries(screens).filter(([, { roles }]) => roles.includes(role));
  return [['Tabs', { component: RoleTabs }], ...roleScreens];
}

/** The sign-in screens, or the active role's tabs with its stack screens above them. */
export function RootNavigator(): ReactElement {
  const { user, isAddingAccount } = useSession();
  const screens =
    user && !isAddingAccount ? listRoleScreens(user.role) : Object.entries(authScreens);

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {screens.map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
