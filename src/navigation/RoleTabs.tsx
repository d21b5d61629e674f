import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';

import { useCurrentUser } from '../context/SessionContext';
import { TabBar } from './TabBar';
import { tabNamesByRole, tabs } from './tabs';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function RoleTabs(): ReactElement {
  const { role } = useCurrentUser();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabNamesByRole[role].map((name) => (
        <Tab.Screen key={name} name={name} component={tabs[name].component as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}
