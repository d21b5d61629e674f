import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import type { Role } from '../api/types';

export interface ScreenConfig {
  /** Takes `ScreenProps<Name>`. */
  component: (props: never) => ReactNode;
  options?: StackNavigationOptions;
}

/** A feature's stack screens. Each exists only in the navigators of its `roles`. */
export type FeatureScreens<ParamList> = Record<keyof ParamList, ScreenConfig & { roles: Role[] }>;

export const ALL_ROLES: Role[] = ['student', 'teacher', 'parent', 'admin'];
