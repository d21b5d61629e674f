import type { ComponentType } from 'react';

import type { Role } from '../api/types';
import type { IconName } from '../components/Icon';
import { usePendingReviewCount } from '../hooks/useReviewQueue';
import { useUnreadMessageCount } from '../hooks/useUnreadMessageCount';
import { InstitutionScreen } from '../screens/Admin/InstitutionScreen';
import { PinsScreen } from '../screens/Admin/PinsScreen';
import { TeachersScreen } from '../screens/Admin/TeachersScreen';
import { MaterialsScreen } from '../screens/Materials/MaterialsScreen';
import { ThreadListScreen } from '../screens/Messages/ThreadListScreen';
import { ParentHomeScreen } from '../screens/Parent/ParentHomeScreen';
import { DevelopmentRoomScreen } from '../screens/Student/DevelopmentRoomScreen';
import { PlanScreen } from '../screens/Student/PlanScreen';
import { ShowcaseScreen } from '../screens/Student/ShowcaseScreen';
import { ReviewQueueScreen } from '../screens/Teacher/ReviewQueueScreen';
import { TeacherHomeScreen } from '../screens/Teacher/TeacherHomeScreen';
import type { TabName, TabScreenProps } from './types';

interface TabConfig<Name extends TabName> {
  component: ComponentType<TabScreenProps<Name>>;
  icon: IconName;
  selectedIcon: IconName;
  useBadgeCount?: () => number;
}

export const tabs: { [Name in TabName]: TabConfig<Name> } = {
  Showcase: { component: ShowcaseScreen, icon: 'home-outline', selectedIcon: 'home' },
  Plan: { component: PlanScreen, icon: 'book-outline', selectedIcon: 'book' },
  DevelopmentRoom: { component: DevelopmentRoomScreen, icon: 'leaf-outline', selectedIcon: 'leaf' },
  TeacherHome: { component: TeacherHomeScreen, icon: 'school-outline', selectedIcon: 'school' },
  ReviewQueue: {
    component: ReviewQueueScreen,
    icon: 'headset-outline',
    selectedIcon: 'headset',
    useBadgeCount: usePendingReviewCount,
  },
  ParentHome: { component: ParentHomeScreen, icon: 'people-outline', selectedIcon: 'people' },
  Institution: { component: InstitutionScreen, icon: 'business-outline', selectedIcon: 'business' },
  Teachers: { component: TeachersScreen, icon: 'people-outline', selectedIcon: 'people' },
  Pins: { component: PinsScreen, icon: 'key-outline', selectedIcon: 'key' },
  Materials: { component: MaterialsScreen, icon: 'library-outline', selectedIcon: 'library' },
  ThreadList: {
    component: ThreadListScreen,
    icon: 'chatbubble-ellipses-outline',
    selectedIcon: 'chatbubble-ellipses',
    useBadgeCount: useUnreadMessageCount,
  },
};

export const tabNamesByRole: Record<Role, TabName[]> = {
  student: ['Showcase', 'Plan', 'DevelopmentRoom', 'Materials', 'ThreadList'],
  teacher: ['TeacherHome', 'ReviewQueue', 'Materials', 'ThreadList'],
  parent: ['ParentHome', 'Materials', 'ThreadList'],
  admin: ['Institution', 'Teachers', 'Pins'],
};
