import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Role } from '../api/types';
import { useScreenCoverageProps } from '../components/overlayStack';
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

/** A component of its own, so that opening an overlay does not render the navigator again. */
function ScreenLayer({ children }: PropsWithChildren): ReactElement {
  return (
    <View collapsable={false} style={styles.layer} {...useScreenCoverageProps()}>
      {children}
    </View>
  );
}

/** The sign-in screens, or the active role's tabs with its stack screens above them. */
export function RootNavigator(): ReactElement {
  const { user, isAddingAccount } = useSession();
  const screens =
    user && !isAddingAccount ? listRoleScreens(user.role) : Object.entries(authScreens);

  return (
    <ScreenLayer>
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
    </ScreenLayer>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
